import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { chooseEventType, openEditor, openFader, selectModule } from './editorSteps';

test('a double tap on Delete page deletes one page', async () => {
  const { getDraft } = await openEditor({ plan: 'pro' });
  await pressButtons('Add a page', 'Add a page', 'Delete page', 'Delete page');
  expect(getDraft().pages).toHaveLength(2);
});

test('Undo shows the page that it changes', async () => {
  await openEditor({ plan: 'pro' });
  await pressButtons('Add a page', 'Add Knob');
  await pressElement('tab', 'Main');
  await pressButtons('Undo');
  expect(screen.getByRole('tab', { name: 'Page 2' })).toBeSelected();
});

test('a double tap on Remove control removes one turned control', async () => {
  const { services } = await openEditor({ plan: 'pro' });
  await pressButtons(/^Build by turning/);
  for (const [index, number] of [74, 71, 73].entries()) {
    await act(async () => services.midi.injectMessage([0xb0, number, 20]));
    await screen.findByLabelText(`Name of control ${index + 1}`);
  }
  await pressButtons('Remove control 1', 'Remove control 1');
  expect(screen.getAllByLabelText(/^Name of control/)).toHaveLength(2);
});

test('a display follows its knob through Cut and Paste', async () => {
  const { getDraft } = await openEditor({ modules: 0 });
  await pressButtons('Add Knob', 'Add Display', 'Shows the value of');
  await pressElement('radio', 'Knob 1');
  await selectModule('Knob 1');
  await pressButtons('More actions', 'Cut', 'Paste');
  const [display, knob] = getDraft().pages[0].modules;
  expect(display.sourceModuleId).toBe(knob.id);
});

test('a module that finds no free space has a notice', async () => {
  await openEditor({ modules: 0 });
  await pressButtons(...Array(5).fill('Add Keyboard'));
  expect(screen.getByText(/^This page has no free space/)).toBeOnTheScreen();
});

test('a double tap on Learn keeps learning', async () => {
  await openFader();
  const touch = { nativeEvent: { pageX: 900, pageY: 400 } };
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Learn' }), touch));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }), touch));
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('Learn asks for another knob when data entry arrives without its NRPN', async () => {
  const { services } = await openFader();
  await pressButtons('Learn');
  await act(async () => services.midi.injectMessage([0xb0, 6, 64, 0xb0, 38, 0]));
  expect(await screen.findByText(/Move another knob, then this one again/)).toBeOnTheScreen();
});

test.each(['Pitch Bend', 'Aftertouch', 'Program Change'])(
  'a row of faders that send %s ascends by channel, because they have no number',
  async (typeName) => {
    const { getDraft } = await openFader();
    await chooseEventType(typeName);
    await pressButtons('More actions', /^Make a row/, 'Make row');
    expect(getDraft().pages[0].modules[1].events[0].channel).toBe(2);
  }
);

test.each(['SysEx', 'MMC'])('Make a row says that it repeats a %s event', async (typeName) => {
  await openFader();
  await chooseEventType(typeName);
  await pressButtons('More actions', /^Make a row/);
  expect(screen.getByText(new RegExp(`^${typeName} events don’t count up`))).toBeOnTheScreen();
});

test('Make a row says that Next numbers repeats an event without a number', async () => {
  await openFader();
  await chooseEventType('Pitch Bend');
  await pressButtons('More actions', /^Make a row/);
  await pressElement('tab', 'Next numbers');
  expect(screen.getByText(/^Pitch Bend events don’t count up/)).toBeOnTheScreen();
});

test('Make a row has no warning for a Control Change', async () => {
  await openFader();
  await pressButtons('More actions', /^Make a row/);
  expect(screen.queryByText(/don’t count up/)).not.toBeOnTheScreen();
});
