import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons, pressElement } from '@tests/pressElement';
import { App } from '@/App';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import {
  chooseEventType,
  enterText,
  openEditor,
  openFader,
  selectModule,
  typeText,
} from './editorSteps';

test('acceptance 4: selecting Retro on Essential shows a lock prompt and keeps the theme', async () => {
  const { getSaved, getDraft } = await openEditor();
  await pressButtons('Default theme');
  await pressElement('radio', 'Retro');
  expect(await screen.findByText('Retro theme: part of the PRO plan')).toBeOnTheScreen();
  expect(getSaved().controller.themeId).toBe('default');
  expect(getDraft()).toBeUndefined();
});

test('two windows edit one draft, and neither overwrites the other', async () => {
  const { services, getDraft, unmount } = await openEditor();
  unmount();
  const routes = [{ name: 'Editor', params: { controllerId: OPENED_CONTROLLER_ID } }];
  render(
    <View>
      <App services={services} windowId="first" initialState={{ routes }} />
      <App services={services} windowId="second" initialState={{ routes }} />
    </View>
  );
  const [firstWindowButton] = await screen.findAllByRole('button', { name: 'Add Pad' });
  const [, secondWindowButton] = screen.getAllByRole('button', { name: 'Add Knob' });
  await act(async () => {
    fireEvent.press(firstWindowButton);
    fireEvent.press(secondWindowButton);
  });
  expect(getDraft().pages[0].modules.map(({ kind }) => kind)).toEqual(['fader', 'pad', 'knob']);
});

test('a controller with items above the plan is play-only', async () => {
  await openEditor({ theme: 'retro' });
  expect(await screen.findByText('This controller is play-only')).toBeOnTheScreen();
});

test('the bytes follow the typed number', async () => {
  await openFader();
  await typeText('Number', '74');
  expect(screen.getByLabelText('Sends B0 4A 00')).toBeOnTheScreen();
});

test('Save commits the typed number', async () => {
  const { getSaved } = await openFader();
  await typeText('Number', '74');
  await pressButtons('Save');
  expect(getSaved().pages[0].modules[0].events[0].number).toBe(74);
});

test.each([
  ['Control Change', 'Min', '127', 'Max must be greater than min.'],
  ['Control Change', 'Channel', '17', 'Choose a channel from 1 to 16.'],
  ['SysEx', 'Bytes in hex', 'F0 43 1 4 F7', /two digits/],
  ['SysEx', 'Bytes in hex', 'F0 7D 80 F7', /80 is too high/],
  ['OSC', 'Address', 'cutoff', /address/],
])(
  '%s with %s "%s" has a message at the field, and a later edit is kept',
  async (typeName, label, text, message) => {
    const { getFader } = await openFader();
    await chooseEventType(typeName);
    await typeText(label, text);
    await typeText('Label', 'Cutoff');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(getFader().label).toBe('Cutoff');
  }
);

test('an empty page name has a message at the field, and the page keeps its name', async () => {
  const { getDraft } = await openEditor();
  await screen.findByLabelText('Page name');
  await typeText('Page name', '');
  await enterText('Base channel', '3');
  expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
  expect(getDraft()).toMatchObject({ baseChannel: 3, pages: [{ name: 'Main' }] });
});

test('an image that cannot be decoded has a message, and the panel keeps its texture', async () => {
  const { services, getDraft } = await openEditor({ plan: 'pro' });
  await pressButtons('Add Panel');
  await pressButtons(/^Texture: /);
  await pressElement('radio', 'Wood');
  services.images.setNextPickedImage('undecodable');
  await pressButtons('Choose an image');
  expect(screen.getByRole('alert', { name: /could not be read/ })).toBeOnTheScreen();
  expect(getDraft().pages[0].modules[0].texture).toBe('wood');
});

test('an image that replaces a texture starts out darkened', async () => {
  const { services, getDraft } = await openEditor({ plan: 'pro' });
  await pressButtons('Add Panel');
  await pressButtons(/^Texture: /);
  await pressElement('radio', 'Wood');
  services.images.setNextPickedImage({ base64: '/9j/' });
  await pressButtons('Choose an image');
  expect(getDraft().pages[0].modules[0].effect).toEqual({ blur: 0, tint: 70 });
});

test('Save commits nothing while a field holds input that the draft could not take', async () => {
  const { getSaved } = await openFader();
  await typeText('Channel', '1');
  await typeText('Channel', '17');
  await pressButtons('Save');
  expect(screen.getByText(/Correct the marked field first/)).toBeOnTheScreen();
  expect(getSaved().pages[0].modules[0].events[0].channel).toBeUndefined();
});

test('Bipolar moves a default at the minimum to the center', async () => {
  const { getFader } = await openFader();
  await pressElement('switch', 'Bipolar');
  expect(getFader()).toMatchObject({ isBipolar: true, defaultValues: [64] });
});

test('undo puts the earlier value back into the field', async () => {
  await openFader();
  await enterText('Channel', '5');
  await pressButtons('Undo');
  expect(screen.getByLabelText('Channel')).toHaveDisplayValue('');
});

test('an NRPN number typed as MSB and LSB reaches the draft as one number', async () => {
  const { getFader } = await openFader();
  await chooseEventType('NRPN');
  await pressElement('tab', 'MSB + LSB');
  await enterText('MSB', '1');
  await enterText('LSB', '32');
  expect(getFader().events[0].number).toBe(160);
});

test('every kind of module is valid as it comes from the palette', async () => {
  const { getSaved } = await openEditor({ modules: 0, plan: 'pro' });
  for (const kind of moduleKindSchema.options) {
    await pressButtons(`Add ${getModuleDefinition(kind).name}`);
  }
  await pressButtons('Save');
  expect(getSaved().pages[0].modules).toHaveLength(moduleKindSchema.options.length);
});

test('pasted articulations become keyswitch entries that survive an edit of the bank', async () => {
  const { getDraft } = await openEditor();
  await pressButtons('Add Keyswitch');
  await pressButtons('Add entries');
  await typeText('Names', 'Spiccato\nTremolo');
  await pressButtons('Add');
  await enterText('Columns', '3');
  const { columnCount, entries } = getDraft().pages[0].modules[1].keyswitch;
  expect(columnCount).toBe(3);
  expect(entries.at(-1)).toMatchObject({ label: 'Tremolo', events: [{ number: 29 }] });
});

test('a named step takes the typed label', async () => {
  const { getFader } = await openFader();
  await pressButtons(/^Steps: /);
  await pressElement('radio', 'Named steps');
  await pressButtons('Edit 3 steps');
  await enterText('Label 2', 'Square');
  expect(getFader().stepList[1]).toEqual({ label: 'Square', value: 64 });
});

test('a display shows the module that is chosen as its source', async () => {
  const { getDraft, getFader } = await openEditor();
  await pressButtons('Add Display');
  await pressButtons('Shows the value of');
  await pressElement('radio', 'Fader 1');
  expect(getDraft().pages[0].modules[1].sourceModuleId).toBe(getFader().id);
});

test('a rate/level graph takes the module that is chosen for a stage', async () => {
  const { getDraft, getFader } = await openEditor({ plan: 'pro' });
  await pressButtons('Add Rate/level');
  await pressButtons(/^Decay level: /);
  await pressElement('radio', 'Fader 1');
  expect(getDraft().pages[0].modules[1].stages).toEqual([{}, { levelId: getFader().id }, {}, {}]);
});

test('leaving with Discard removes the changes', async () => {
  const { getDraft, getSaved } = await openEditor();
  await pressButtons('Add Knob');
  await pressButtons('Back');
  await pressButtons('Discard changes');
  expect(getDraft().pages).toBe(getSaved().pages);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the title renames the controller and keeps the draft', async () => {
  const { getDraft, getSaved } = await openEditor();
  await pressButtons('Add Knob');
  await pressButtons(/, Draft$/);
  await typeText('Name', 'Bass');
  await pressButtons('Rename');
  expect(getSaved().controller.name).toBe('Bass');
  expect(getDraft().pages[0].modules).toHaveLength(2);
});

test('the title does not say Saved after a failed write', async () => {
  const { services } = await openEditor();
  await pressButtons('Add Knob');
  services.storage.remainingWriteCount = 0;
  await pressButtons('Save');
  expect(await screen.findByRole('button', { name: /, Not saved$/ })).toBeOnTheScreen();
});

test('a color from More colors stays selected in the collapsed row', async () => {
  await openFader();
  await pressButtons('More colors');
  await pressElement('radio', 'Silver');
  await pressButtons('More colors');
  expect(screen.getByRole('radio', { name: 'Silver' })).toBeChecked();
});

test('a changed range reaches the bytes of the open event', async () => {
  await openFader();
  await enterText('Default', '100');
  expect(screen.getByLabelText('Sends B0 07 64')).toBeOnTheScreen();
});

test('Save works again once the rejected input is corrected', async () => {
  const { getSaved } = await openFader();
  await typeText('Channel', '17');
  await typeText('Channel', '7');
  await pressButtons('Save');
  expect(getSaved().pages[0].modules[0].events[0].channel).toBe(7);
});

describe('without dragging, as with a screen reader', () => {
  test('the inspector moves and resizes a module', async () => {
    const { getFader } = await openFader();
    await enterText('Width', '9');
    await enterText('X', '20');
    expect(getFader()).toMatchObject({ x: 20, w: 9 });
  });

  test('the arrows move a selection of several together', async () => {
    const { getDraft, getSaved } = await openEditor({ modules: 2 });
    await pressElement('switch', 'Select several');
    await selectModule('Fader 1');
    await selectModule('Fader 2');
    await pressButtons('Move right');
    const listColumns = ({ pages }) => pages[0].modules.map(({ x }) => x);
    expect(listColumns(getDraft())).toEqual(listColumns(getSaved()).map((x) => x + 1));
  });

  test('Delete removes the selected module', async () => {
    const { getDraft } = await openFader();
    await pressButtons('Delete');
    expect(getDraft().pages[0].modules).toEqual([]);
  });

  test('an event moves up', async () => {
    const { getFader } = await openFader();
    await pressButtons('Add event');
    await pressElement('radio', 'Pitch Bend');
    await pressButtons('Move event 2 up');
    expect(getFader().events.map(({ type }) => type)).toEqual(['pitchBend', 'cc']);
  });

  test('Page settings leaves the selection, and moves the page', async () => {
    const { getDraft } = await openEditor({ plan: 'pro' });
    await pressButtons('Add a page');
    await pressButtons('Add Knob');
    await pressButtons('Page settings');
    await pressButtons('Move page left');
    expect(getDraft().pages.map(({ name }) => name)).toEqual(['Page 2', 'Main']);
  });
});
