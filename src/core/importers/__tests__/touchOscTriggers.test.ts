import { convertFile } from '@tests/convertFile';
import {
  CONSTANT_SOURCE,
  createMidiMessage,
  createMk1Xml,
  createMk2File,
  createValueSource,
} from '@tests/importFixtures';
import { playFile } from './playFile';

const MUTE_NOTE = { type: 'NOTE_ON', channel: 0, data1: 16 };
const CC_7 = { type: 'CONTROLCHANGE', channel: 0, data1: 7 };
const CC_8 = { ...CC_7, data1: 8 };
const TOUCH_SOURCES = [CONSTANT_SOURCE, createValueSource(0, 127, 'touch')];
const CONSTANT_SOURCES = [CONSTANT_SOURCE, CONSTANT_SOURCE];

const createLayout = (type: string, messages: string[], properties = {}) =>
  createMk2File([
    { type, frame: [0, 0, 200, 200], messages, properties: { name: 'Target', ...properties } },
  ]);

async function tapToggleTwice(messages: string[]) {
  const { tap, sentMidi } = await playFile(createLayout('BUTTON', messages, { buttonType: 2 }));
  tap('Target');
  tap('Target');
  return sentMidi;
}

describe('a toggle', () => {
  test('whose message follows the touch sends on and off with each tap', async () => {
    const sentMidi = await tapToggleTwice([
      createMidiMessage(MUTE_NOTE, TOUCH_SOURCES, 'ANY', 'touch'),
    ]);
    expect(sentMidi).toEqual(['90 10 7F', '80 10 00', '90 10 7F', '80 10 00']);
  });

  test('sends a constant that a landing finger triggers with each tap', async () => {
    const message = createMidiMessage({ ...CC_7, data2: 5 }, CONSTANT_SOURCES, 'RISE', 'touch');
    expect(await tapToggleTwice([message])).toEqual(['B0 07 05', 'B0 07 05']);
  });

  test('with both kinds of message alternates only the one that follows its state', async () => {
    const sentMidi = await tapToggleTwice([
      createMidiMessage(CC_8),
      createMidiMessage(CC_7, TOUCH_SOURCES, 'ANY', 'touch'),
    ]);
    expect(sentMidi).toEqual([
      ...['B0 08 7F', 'B0 07 7F', 'B0 07 00'],
      ...['B0 08 00', 'B0 07 7F', 'B0 07 00'],
    ]);
  });
});

test('a fader sends a constant when its value changes', async () => {
  const message = createMidiMessage({ ...CC_7, data2: 5 }, CONSTANT_SOURCES);
  const { modules } = await convertFile(createLayout('FADER', [message]));
  expect(modules[0]?.events).toMatchObject([{ trigger: 'change', fixedValue: 5 }]);
});

test('a fader value that only a touch sends is reported as changed', async () => {
  const message = createMidiMessage(CC_7, undefined, 'FALL', 'touch');
  const { report } = await convertFile(createLayout('FADER', [message]));
  expect(report.entries).toMatchObject([{ category: 'adjustment' }]);
});

describe('a Mk1 page', () => {
  const createLayoutWithTab = (attributes: string) =>
    createMk1Xml([[[{ type: 'faderv', name: 'Level' }]]]).replace('<tabpage', `$& ${attributes}`);

  test('keeps its MIDI message on the button that announces it', async () => {
    const { tap, sentMidi } = await playFile(
      createLayoutWithTab('midi_type="0" midi_channel="16" midi_data1="127" midi_data2t="3"')
    );
    tap('Announce page');
    expect(sentMidi).toEqual(['BF 7F 03']);
  });

  test('reports its keystroke', async () => {
    const { report } = await convertFile(createLayoutWithTab('key="SHIFT+3"'));
    expect(report.entries).toMatchObject([{ category: 'message', name: '1: Keystroke' }]);
  });
});
