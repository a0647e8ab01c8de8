import { screen } from '@testing-library/react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { dragControl, findControl } from '@tests/surfaceTouches';
import {
  chooseEventType,
  enterText,
  openEditor,
  openFader,
  selectModule,
  typeText,
} from './editorSteps';

const PHONE_SIZE = { width: 390, height: 844 };

describe('typed text', () => {
  async function typeKeystrokes(label: string, text: string) {
    for (let length = 1; length <= text.length; length += 1) {
      await typeText(label, text.slice(0, length));
    }
  }

  test('a refused channel keeps the old one, and a selection change reports it', async () => {
    const { getFader } = await openEditor({ modules: 2 });
    await selectModule('Fader 1');
    await enterText('Channel', '10');
    await typeKeystrokes('Channel', '20');
    await selectModule('Fader 2');
    expect(getFader().events[0].channel).toBe(10);
    expect(screen.getByText(/^Channel was not changed. Choose a channel/)).toBeOnTheScreen();
  });

  test('Play sends on the old channel after a tab change dropped a refused one', async () => {
    const { services } = await openEditor();
    await findControl('Fader 1', PHONE_SIZE);
    await selectModule('Fader 1');
    await pressElement('tab', 'Events');
    await enterText('Channel', '10');
    await typeKeystrokes('Channel', '20');
    await pressElement('tab', 'Range');
    const warning = screen.queryByText(/^Channel was not changed/);
    await pressButtons('Play');
    await dragControl('Fader 1', { x: 0.5, y: 0.9 }, { x: 0.5, y: -1 });
    expect(services.midi.sentMessages.at(-1)).toEqual([0xb9, 7, 127]);
    expect(warning).not.toBeNull();
  });

  test('a selection change commits it', async () => {
    const { getFader } = await openEditor({ modules: 2 });
    await selectModule('Fader 1');
    await typeKeystrokes('Channel', '12');
    await selectModule('Fader 2');
    expect(getFader().events[0].channel).toBe(12);
  });

  test('a button acts on the committed value', async () => {
    const { getFader } = await openFader();
    await typeText('Channel', '12');
    await pressButtons('Add event');
    await pressElement('radio', 'Pitch Bend');
    expect(getFader().events).toMatchObject([{ channel: 12 }, { type: 'pitchBend' }]);
  });

  test('a button in a sheet acts on the committed value', async () => {
    const { getFader } = await openFader();
    await pressButtons(/^Steps: /);
    await pressElement('radio', 'Named steps');
    await pressButtons('Edit 3 steps');
    await typeText('Label 2', 'Square');
    await pressButtons('Add step');
    const labels = getFader().stepList.map(({ label }) => label);
    expect(labels).toEqual(['Step 1', 'Square', 'Step 3', 'Step 4']);
  });

  test('a corrected width leaves X alone', async () => {
    const { getFader } = await openFader();
    await enterText('X', '40');
    await typeKeystrokes('Width', '100');
    await enterText('Width', '10');
    expect(getFader()).toMatchObject({ x: 40, w: 10 });
  });

  test('a position beyond the page has a message', async () => {
    await openFader();
    await enterText('Width', '6');
    await enterText('X', '200');
    expect(screen.getByRole('alert', { name: 'Choose a position from 0 to 90.' })).toBeTruthy();
  });

  test('a default entry that the bank does not have has a message', async () => {
    await openEditor();
    await pressButtons('Add Keyswitch');
    await enterText('Entry selected at first', '99');
    expect(screen.getByRole('alert', { name: 'Choose an entry from 1 to 4.' })).toBeTruthy();
  });

  test('a toggle that is on by default follows a new max', async () => {
    const { getSaved } = await openEditor({ modules: 0 });
    await pressButtons('Add Button');
    await pressElement('tab', 'Toggle');
    await typeKeystrokes('Min', '10');
    await pressElement('switch', 'On by default');
    await typeKeystrokes('Max', '100');
    await pressButtons('Save');
    expect(getSaved().pages[0].modules[0]).toMatchObject({ min: 10, defaultValues: [100] });
  });

  test('refused text in a field that is gone does not block Save', async () => {
    const { getSaved } = await openFader();
    await chooseEventType('Aftertouch');
    await pressElement('tab', 'Polyphonic');
    await typeText('Note', '');
    await pressElement('tab', 'Channel');
    await pressButtons('Save');
    expect(getSaved().pages[0].modules[0].events[0].type).toBe('aftertouch');
  });

  test.each(['Save', 'Play'])('%s applies a typed page width', async (buttonName) => {
    const { getSaved } = await openEditor();
    await screen.findByLabelText('Page name');
    await typeKeystrokes('Width', '120');
    await pressButtons(buttonName);
    expect(getSaved().pages[0].width).toBe(120);
  });
});
