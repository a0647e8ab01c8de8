import { convertFile } from '@tests/convertFile';
import {
  CONSTANT_SOURCE,
  createMidiMessage,
  createMk1Xml,
  createMk2File,
  createOscMessage,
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

async function tapToggle(tapCount: number, messages: string[]) {
  const { tap, sentMidi } = await playFile(createLayout('BUTTON', messages, { buttonType: 2 }));
  for (let count = 0; count < tapCount; count++) tap('Target');
  return sentMidi;
}

describe('a toggle', () => {
  test('whose message follows the touch sends on and off with each tap', async () => {
    const sentMidi = await tapToggle(3, [
      createMidiMessage(MUTE_NOTE, TOUCH_SOURCES, 'ANY', 'touch'),
    ]);
    expect(sentMidi).toEqual(Array(3).fill(['90 10 7F', '80 10 00']).flat());
  });

  test('sends a constant that a landing finger triggers with each tap', async () => {
    const message = createMidiMessage({ ...CC_7, data2: 5 }, CONSTANT_SOURCES, 'RISE', 'touch');
    expect(await tapToggle(2, [message])).toEqual(['B0 07 05', 'B0 07 05']);
  });

  test('with both kinds of message alternates only the one that follows its state', async () => {
    const sentMidi = await tapToggle(2, [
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

test('a Mk1 encoder sends its own value for each direction', async () => {
  const midi = { var: 'x', type: 0, channel: 1, data1: 0, data2f: 4, data2t: 5 };
  const { getElement, clock, sentMidi } = await playFile(
    createMk1Xml([[[{ type: 'encoder', name: 'Jog' }, midi]]])
  );
  getElement('Jog').adjust?.(-1);
  clock.advance(100);
  getElement('Jog').adjust?.(1);
  expect(sentMidi).toEqual(['B0 00 04', 'B0 00 05']);
});

test.each([
  '/eos/cmd/effect 901 enter',
  '/*S',
  '/cue/*/stop',
  '/eos/cmd/Chan#',
  '/fx/2,3',
  '/écho',
  '/',
])('the address %s is imported as written', async (address) => {
  const { modules } = await convertFile(createLayout('BUTTON', [createOscMessage([address])]));
  expect(modules[0]?.events).toMatchObject([{ oscAddress: address }]);
});

test('a boolean argument stays a boolean', async () => {
  const message = createOscMessage(['/mute'], ['x'], 'BOOLEAN');
  const { modules } = await convertFile(createLayout('BUTTON', [message]));
  expect(modules[0]?.events).toMatchObject([{ oscArguments: [{ oscArgType: 'T' }] }]);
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
