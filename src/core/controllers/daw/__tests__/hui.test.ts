import fc from 'fast-check';

import { setUpDawSurface } from '@tests/dawSurface';
import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import { configureDestination } from '@/core/document/destinations/destinations';
import { BUTTON_IDS } from '@/core/protocols/dawSurface/buttonIds';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { FIRST_PARAMETER_INDEX, SCROLL_KNOB_INDEX } from '../controlIndexes';
import type { DawModel } from '../dawModel';

const HEADER = 'F0 00 00 66 05 00';
const PING = '90 00 00';

const createHui = () => createTestDaw('proTools');

describe('to the host', () => {
  test.each<[string, string, (model: DawModel) => void]>([
    ['Solo 5 pressed', 'B0 0F 04 B0 2F 43', ({ buttons }) => buttons.pressButton('solo5')],
    ['fader 3 touched', 'B0 0F 02 B0 2F 40', ({ faders }) => faders.touchFader(2)],
    ['V-pot 1 clockwise', 'B0 40 41', (model) => model.turnVpot(0, 1)],
    ['V-pot 1 counterclockwise', 'B0 40 01', (model) => model.turnVpot(0, -1)],
    ['a long turn', 'B0 47 4F B0 47 43', (model) => model.turnVpot(7, 18)],
    ['jog clockwise', 'B0 0D 41', (model) => model.turnJog(1)],
    ['parameter 1', 'B0 48 41', (model) => model.turnVpot(FIRST_PARAMETER_INDEX, 1)],
    ['the scroll knob', 'B0 4C 01', (model) => model.turnVpot(SCROLL_KNOB_INDEX, -1)],
    ['keypad 4', 'B0 0F 13 B0 2F 42', ({ buttons }) => buttons.pressButton('keypad4')],
    ['Latch', 'B0 0F 18 B0 2F 41', ({ buttons }) => buttons.pressButton('latch')],
    ['Cut', 'B0 0F 1A B0 2F 41', ({ buttons }) => buttons.pressButton('cut')],
    ['power on', 'FF', (model) => model.handleConnect!()],
  ])('%s is %s', (_description, expectedHex, act) => {
    const { model, sentMidi } = createHui();
    act(model);
    expect(sentMidi.join(' ')).toBe(expectedHex);
  });

  test('a fader gesture is touch, position and release', () => {
    const { model, sentMidi } = createHui();
    model.faders.moveFader(2, 8192);
    model.faders.releaseFader(2);
    expect(sentMidi.join(' ')).toBe('B0 0F 02 B0 2F 40 B0 02 40 B0 22 00 B0 0F 02 B0 2F 00');
  });

  test('a fader shows the 9 bits that it sent', () => {
    const { model, sentMidi } = createHui();
    model.faders.moveFader(0, 16383);
    expect(sentMidi.slice(2)).toEqual(['B0 00 7F', 'B0 20 60']);
    expect(model.faders.getFaderValue(0)).toBe(128 * 0x7f + 0x60);
  });

  test('a throttled position is a whole pair, before the next switch', () => {
    const { model, sentMidi } = createHui();
    for (const value of [128, 256, 384]) model.faders.moveFader(0, value);
    model.buttons.pressButton('play');
    expect(sentMidi.slice(4)).toEqual(['B0 00 03', 'B0 20 00', 'B0 0F 0E', 'B0 2F 44']);
  });

  test('a release is sent while other holds share its zone and its port', () => {
    const { model, sentMidi } = createHui();
    model.faders.touchFader(0);
    model.faders.touchFader(1);
    model.buttons.pressButton('select1');
    model.faders.releaseFader(0);
    expect(sentMidi.slice(6)).toEqual(['B0 0F 00', 'B0 2F 00']);
  });

  test('a reconnect sends a whole pair for each lost release', () => {
    const { model, context, sentMidi } = createHui();
    model.faders.touchFader(0);
    model.faders.touchFader(1);
    context.midi.setConnected(false);
    context.midi.setConnected(true);
    expect(sentMidi.slice(4)).toEqual(['B0 0F 01', 'B0 2F 00', 'B0 0F 00', 'B0 2F 00']);
  });
});

describe('the next pings', () => {
  const PING_REPLY = '90 00 7F';
  const UNDO_RELEASE = ['B0 0F 08', 'B0 2F 03'];

  function createHuiOnPort(midiOutPortKind) {
    const hui = createHui();
    const document = createDawDocument('proTools');
    const controller = configureDestination(document.controller, { midiOutPortKind });
    hui.model.setDocument({ ...document, controller });
    function listRepeats(pingCount = 1) {
      hui.sentMidi.length = 0;
      hui.receive(...Array(pingCount).fill(PING));
      return hui.sentMidi.filter((hex) => hex !== PING_REPLY);
    }
    return { ...hui, listRepeats };
  }

  test('repeat the release of every touch and switch on a network port', () => {
    const { model, listRepeats } = createHuiOnPort('network');
    model.faders.touchFader(2);
    model.buttons.pressButton('undo');
    model.releaseAll();
    expect(listRepeats()).toEqual(['B0 0F 02', 'B0 2F 00', ...UNDO_RELEASE]);
  });

  test('repeat a release three times, because a repeat can be lost too', () => {
    const { model, listRepeats } = createHuiOnPort('network');
    model.buttons.pressButton('undo');
    model.releaseAll();
    expect(listRepeats(5)).toEqual([...UNDO_RELEASE, ...UNDO_RELEASE, ...UNDO_RELEASE]);
  });

  test('do not release a switch that is held again', () => {
    const { model, listRepeats } = createHuiOnPort('network');
    model.buttons.pressButton('undo');
    model.releaseAll();
    model.buttons.pressButton('undo');
    expect(listRepeats()).toEqual([]);
  });

  test('do not release Bank Left under a finger after a swipe sent it too', () => {
    const { model, listRepeats } = createHuiOnPort('network');
    model.buttons.pressButton('bankLeft');
    model.changeBank('bankLeft');
    expect(listRepeats()).toEqual([]);
  });

  test('repeat nothing on a cable', () => {
    const { model, listRepeats } = createHuiOnPort('wired');
    model.buttons.pressButton('undo');
    model.releaseAll();
    expect(listRepeats()).toEqual([]);
  });
});

describe('ping', () => {
  test.each([PING, '80 00 00', '80 00 40'])('%s is answered at once', (hex) => {
    const { model, receive, sentMidi } = createHui();
    receive(hex);
    expect([sentMidi, model.isHostOnline()]).toEqual([['90 00 7F'], true]);
  });

  test('an echo of the reply is not answered', () => {
    const { receive, sentMidi } = createHui();
    receive('90 00 7F');
    expect(sentMidi).toEqual([]);
  });

  test('three seconds without one show offline and clear only the meters', () => {
    const { model, receive, clock } = createHui();
    receive(PING, 'A0 00 05', 'B0 0C 0E', 'B0 2C 44');
    clock.advance(2900);
    expect([model.isHostOnline(), model.getMeter(0).level]).toEqual([true, 5]);
    clock.advance(200);
    expect([model.isHostOnline(), model.getMeter(0).level]).toEqual([false, 0]);
    expect(model.indicators.getLed('play')).toBe('on');
  });
});

describe('to the surface', () => {
  test.each<[string, (model: DawModel) => unknown, unknown]>([
    ['B0 02 40 B0 22 00', ({ faders }) => faders.getFaderValue(2), 8192],
    ['B0 02 40', ({ faders }) => faders.getFaderValue(2), 0],
    ['B0 0C 0E B0 2C 44', ({ indicators }) => indicators.getLed('play'), 'on'],
    [
      'B0 0C 08 2C 40 2C 41 2C 42',
      ({ indicators }) => (['control', 'shift', 'editMode'] as const).map(indicators.getLed),
      ['on', 'on', 'on'],
    ],
    ['B0 0C 00 2C 24', ({ indicators }) => indicators.getLed('auto1'), 'green'],
    ['B0 0C 00 2C 34', ({ indicators }) => indicators.getLed('auto1'), 'green'],
    ['B0 0C 00 2C 64', ({ indicators }) => indicators.getLed('auto1'), 'orange'],
    ['B0 0C 00 2C 44', ({ indicators }) => indicators.getLed('auto1'), 'on'],
    ['B0 0C 00 2C 22', ({ indicators }) => indicators.getLed('mute1'), 'off'],
    [
      'B0 10 11',
      ({ indicators }) => indicators.getRing(0),
      expect.objectContaining({ first: 1, last: 6 }),
    ],
    ['B0 18 0B', ({ indicators }) => indicators.getRing(FIRST_PARAMETER_INDEX).position, 11],
    ['A0 03 1B', (model) => model.getMeter(3), { level: 0, rightLevel: 11, isOverloaded: false }],
    [
      `${HEADER} 10 08 50 61 6E 20 F7`,
      ({ indicators }) => formatSegmentDigits(indicators.getAssignmentDigits()),
      'Pan ',
    ],
    [
      `${HEADER} 10 00 56 6F 78 20 01 42 15 73 73 F7`,
      ({ indicators }) => [0, 1].map((index) => indicators.getDisplayRows(index)[0].trim()),
      ['Vox', 'BÄss'],
    ],
    [
      `${HEADER} 11 06 02 06 13 02 11 F7`,
      ({ indicators }) => formatSegmentDigits(indicators.getTimecodeDigits()),
      '  1.23.626',
    ],
    [
      `${HEADER} 11 01 02 F7 ${HEADER} 11 05 F7`,
      ({ indicators }) => formatSegmentDigits(indicators.getTimecodeDigits()).trim(),
      '25',
    ],
    [
      `${HEADER} 12 01 41 42 43 44 45 46 47 48 49 4A F7`,
      ({ indicators }) => indicators.getMainRows()[0],
      `${' '.repeat(10)}ABCDEFGHIJ${' '.repeat(20)}`,
    ],
  ])('%s', (hex, read, expected) => {
    const { model, receiveStream, sentMidi } = createHui();
    receiveStream(hex);
    expect(read(model)).toEqual(expected);
    expect(sentMidi).toEqual([]);
  });

  test('level C lights the clip lamp', () => {
    const { receive, getVisual } = setUpDawSurface({}, 'proTools');
    receive('A0 00 1C');
    expect(getVisual('Meter 1')).toMatchObject({ level: 0, rightLevel: 12, isOverloaded: true });
  });
});

describe('bad input', () => {
  const readSurface = ({ indicators, faders, getMeter, isHostOnline }: DawModel) => [
    listConsecutive(0, 17).map((index) => [
      faders.getFaderValue(index),
      indicators.getRing(index),
      indicators.getDisplayRows(index),
      getMeter(index),
    ]),
    BUTTON_IDS.map(indicators.getLed),
    [indicators.getMainRows(), indicators.getTimecodeDigits(), indicators.getAssignmentDigits()],
    isHostOnline(),
  ];

  test.each([
    ['a truncated name', `${HEADER} 10 00 56 6F F7`],
    ['a valid block before a truncated one', `${HEADER} 10 00 56 6F 78 20 01 42 F7`],
    ['an unterminated name', `${HEADER} 10 00 56 6F 78 20`],
    ['display 9', `${HEADER} 10 09 56 6F 78 20 F7`],
    ['main display block 8', `${HEADER} 12 08 41 42 43 44 45 46 47 48 49 4A F7`],
    ['nine time digits', `${HEADER} 11 01 01 01 01 01 01 01 01 01 F7`],
    ['an unknown command', `${HEADER} 13 00 F7`],
    ['Mackie Control text', 'F0 00 00 66 14 12 00 56 6F 78 F7'],
    ['a Mackie Control query', 'F0 00 00 66 14 00 F7'],
    ['a Mackie Control fader', 'E0 00 40'],
    ["another vendor's SysEx", 'F0 43 10 4C 00 00 7E 00 F7'],
    ['a port without a zone', 'B0 2C 44'],
    ['a low byte without a high byte', 'B0 22 10'],
    ['channel 2', 'B1 10 11'],
    ['meter 9', 'A0 08 05'],
    ['meter level D', 'A0 00 0D'],
    ['a truncated ring', 'B0 10'],
  ])('%s changes and sends nothing', (_description, hex) => {
    const { model, receive, sentMidi } = createHui();
    const expected = readSurface(model);
    receive(hex);
    expect([readSurface(model), sentMidi]).toEqual([expected, []]);
  });

  test('no bytes change the length of a display', () => {
    const data = fc.array(fc.nat(127), { maxLength: 24 });
    fc.assert(
      fc.property(fc.constantFrom(0x10, 0x11, 0x12), fc.nat(9), data, (command, index, bytes) => {
        const { model } = createHui();
        model.receiveMidi(Uint8Array.of(0xf0, 0, 0, 0x66, 5, 0, command, index, ...bytes, 0xf7));
        const rows = [...model.indicators.getMainRows(), ...model.indicators.getDisplayRows(index)];
        expect(rows.map((row) => row.length)).toEqual([40, 40, 7, 7]);
      }),
      { seed: 21, numRuns: 300 }
    );
  });
});
