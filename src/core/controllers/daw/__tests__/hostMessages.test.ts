import fc from 'fast-check';

import { createTestDaw, formatDisplayWrite } from '@tests/mackieHost';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { LED_IDS_BY_NOTE } from '@/core/protocols/mackie/buttonNoteNumbers';
import { MASTER_FADER_INDEX } from '../controlIndexes';
import type { DawModel } from '../dawModel';
import { listConsecutive } from '@/core/protocols/mackie/protocol';

function readSurface({ indicators, faders, getMeter }: DawModel) {
  const stripIndexes = listConsecutive(0, 8);
  return {
    faders: [...stripIndexes, MASTER_FADER_INDEX].map(faders.getFaderValue),
    leds: [...LED_IDS_BY_NOTE.values()].map(indicators.getLed),
    rings: stripIndexes.map(indicators.getRing),
    cells: stripIndexes.map(indicators.getDisplayRows),
    colors: stripIndexes.map(indicators.getStripColor),
    meters: stripIndexes.map(getMeter),
    digits: [...indicators.getAssignmentDigits(), ...indicators.getTimecodeDigits()],
  };
}

describe('display', () => {
  test('leaves the characters after a write unchanged', () => {
    const { model, receive } = createTestDaw();
    receive(formatDisplayWrite(0, 'Guitars'), formatDisplayWrite(0, 'Vox'));
    expect(model.indicators.getDisplayRows(0)).toEqual(['Voxtars', '       ']);
  });

  test('continues from the upper row into the lower row', () => {
    const { model, receive } = createTestDaw();
    receive(formatDisplayWrite(54, 'abcd'));
    expect(model.indicators.getDisplayRows(7)[0]).toBe('     ab');
    expect(model.indicators.getDisplayRows(0)[1]).toBe('cd     ');
  });

  test('discards the characters past the end', () => {
    const { model, receive } = createTestDaw();
    receive(formatDisplayWrite(110, 'abcd'));
    expect(model.indicators.getDisplayRows(7)[1]).toBe('     ab');
    expect(model.indicators.getDisplayRows(0)[0]).toBe('       ');
  });

  test('shows arrows for 7E and 7F, and spaces for meter fragments', () => {
    const { model, receive } = createTestDaw();
    receive('F0 00 00 66 14 12 00 7E 05 7F F7');
    expect(model.indicators.getDisplayRows(0)[0]).toBe('→ ←    ');
  });

  test.each(['10', '11', '14', '15'])('accepts model id %s', (modelId) => {
    const { model, receive } = createTestDaw();
    receive(`F0 00 00 66 ${modelId} 12 00 41 F7`);
    expect(model.indicators.getDisplayRows(0)[0]).toBe('A      ');
  });
});

describe('digits', () => {
  test.each(['B0', 'BF'])('reads the assignment from status %s', (status) => {
    const { model, receive } = createTestDaw();
    receive(`${status} 4B 10`, `${status} 4A 4E`);
    expect(formatSegmentDigits(model.indicators.getAssignmentDigits())).toBe('PN.');
  });

  test('reads timecode SysEx from right to left', () => {
    const { model, receive } = createTestDaw();
    receive('F0 00 00 66 10 10 36 32 31 71 30 72 30 79 30 31 F7');
    expect(formatSegmentDigits(model.indicators.getTimecodeDigits())).toBe('109.02.01.126');
  });

  test('shows code 00 as a blank', () => {
    const { model, receive } = createTestDaw();
    receive('B0 4B 00', 'B0 4A 31');
    expect(formatSegmentDigits(model.indicators.getAssignmentDigits())).toBe(' 1');
  });
});

test.each([
  ['03', 3, 3, false],
  ['13', 3, 6, false],
  ['19', 6, 9, false],
  ['24', 1, 4, false],
  ['33', 4, 8, false],
  ['3B', 1, 11, false],
  ['56', 6, 6, true],
  ['2F', 1, 11, false],
  ['30', 1, 0, false],
])('ring value %s lights LEDs %i to %i', (value, first, last, isCenterLit) => {
  const { model, receive } = createTestDaw();
  receive(`B0 32 ${value}`);
  expect(model.indicators.getRing(2)).toMatchObject({ first, last, isCenterLit });
});

test.each([
  ['90 10 7F', 'on'],
  ['90 10 01', 'blinking'],
  ['90 10 02', 'off'],
  ['90 10 00', 'off'],
  ['80 10 7F', 'off'],
])('%s sets the LED to %s', (message, expectedState) => {
  const { model, receive } = createTestDaw();
  receive('90 10 7F', message);
  expect(model.indicators.getLed('mute1')).toBe(expectedState);
});

describe('meters', () => {
  test('decay by one level every 150 ms', () => {
    const { model, receive, clock } = createTestDaw();
    receive('D0 2C');
    clock.advance(450);
    expect(model.getMeter(2).level).toBe(9);
  });

  test('hold their level for a host that sends only changes', () => {
    const { model, receive, clock } = createTestDaw('ardour');
    receive('D0 2C');
    clock.advance(5000);
    expect(model.getMeter(2).level).toBe(12);
  });

  test('keep an overload until the host clears it', () => {
    const { model, receive } = createTestDaw();
    receive('D0 0E', 'D0 03');
    expect(model.getMeter(0)).toEqual({ level: 3, isOverloaded: true });
    receive('D0 0F');
    expect(model.getMeter(0)).toEqual({ level: 3, isOverloaded: false });
  });
});

describe('timers', () => {
  test('do not run while no view subscribes', () => {
    const { receive, clock } = createTestDaw();
    receive('D0 0C', '90 08 01');
    expect(clock.getTimerCount()).toBe(0);
  });

  test('report each step of a decay and then stop', () => {
    const { model, receive, clock } = createTestDaw();
    const levels: number[] = [];
    model.subscribe((part) => part === 'meter' && levels.push(model.getMeter(0).level));
    receive('D0 03');
    clock.advance(1000);
    expect(levels).toEqual([3, 2, 1, 0]);
    expect(clock.getTimerCount()).toBe(0);
  });

  test('report a blinking LED four times a second until the view leaves', () => {
    const { model, receive, clock } = createTestDaw();
    receive('90 08 01');
    const listener = jest.fn();
    const unsubscribe = model.subscribe(listener);
    clock.advance(1100);
    unsubscribe();
    expect(listener.mock.calls).toEqual(Array(4).fill(['button', 'solo1']));
    expect(clock.getTimerCount()).toBe(0);
  });
});

test.each([
  ['F0 00 00 66 14 72 01 02 03 04 05 06 07 00 F7', '#6BDC6B'],
  [`F0 00 00 66 14 73 00 00 04 00 ${'00 '.repeat(12)}F7`, '#FF5F5F'],
])('%s colors strip 2', (message, expectedColor) => {
  const { model, receive } = createTestDaw();
  receive(message);
  expect(model.indicators.getStripColor(1)).toBe(expectedColor);
});

test('a host that quits leaves a blank surface that waits again', () => {
  const { model, receive } = createTestDaw();
  const blankSurface = readSurface(model);
  receive('E0 00 40', '90 10 7F', 'B0 30 06', 'B0 40 31', 'D0 05', formatDisplayWrite(0, 'Vox'));
  expect(model.isHostOnline()).toBe(true);
  receive('F0 00 00 66 14 08 00 F7');
  expect(readSurface(model)).toEqual(blankSurface);
  expect(model.isHostOnline()).toBe(false);
});

describe('malformed input', () => {
  test.each([
    ['a truncated fader', 'E0 00'],
    ['a fader on channel 10', 'E9 00 40'],
    ['a note on channel 2', '91 10 7F'],
    ['a meter on channel 2', 'D1 0C'],
    ['an unknown controller', 'B0 4E 30'],
    ['display text without its end', 'F0 00 00 66 14 12 00 41 42'],
    ['display text past the end', 'F0 00 00 66 14 12 70 41 F7'],
    ['oversized display text', formatDisplayWrite(0, 'x'.repeat(113))],
    ["another vendor's display text", 'F0 00 00 67 15 12 00 41 F7'],
    ['HUI text', 'F0 00 00 66 05 12 00 41 F7'],
    ['seven strip colors', 'F0 00 00 66 14 72 01 01 01 01 01 01 01 F7'],
    ['an unknown command', 'F0 00 00 66 14 55 F7'],
    ['a MIDI clock', 'F8'],
  ])('ignores %s', (_description, message) => {
    const { model, receive, sentMidi } = createTestDaw();
    const listener = jest.fn();
    model.subscribe(listener);
    receive(message);
    expect(listener).not.toHaveBeenCalled();
    expect(model.isHostOnline()).toBe(false);
    expect(sentMidi).toEqual([]);
  });

  const createDataArbitrary = (maxLength: number) => fc.array(fc.nat(127), { maxLength });
  const arbitraryMessage = fc.oneof(
    fc.array(fc.nat(255), { maxLength: 8 }),
    fc
      .tuple(fc.constantFrom(0x90, 0xb0, 0xd0, 0xe8), createDataArbitrary(3))
      .map((parts) => parts.flat()),
    fc
      .tuple(
        fc.constantFrom(0x00, 0x08, 0x10, 0x11, 0x12, 0x61, 0x63, 0x72, 0x73),
        createDataArbitrary(140)
      )
      .map(([command, data]) => [0xf0, 0x00, 0x00, 0x66, 0x14, command, ...data, 0xf7])
  );

  const arbitraryMessages = fc.array(arbitraryMessage, { maxLength: 60, size: 'max' });

  function receiveMessages(messages: number[][]) {
    const daw = createTestDaw();
    for (const message of messages) daw.model.receiveMidi(Uint8Array.from(message));
    return daw;
  }

  test('keeps every value in range', () => {
    fc.assert(
      fc.property(arbitraryMessages, (messages) => {
        const { model } = receiveMessages(messages);
        const { faders, cells, meters, rings, colors } = readSurface(model);
        expect(Math.max(...faders)).toBeLessThanOrEqual(16383);
        expect(cells.flat().join('')).toMatch(/^[ -}→←]{112}$/);
        expect(meters.every(({ level }) => level >= 0 && level <= 12)).toBe(true);
        expect(rings.every(({ first, last }) => first >= 1 && last <= 11)).toBe(true);
        expect(colors.join('')).toMatch(/^(#[0-9A-F]{6}){8}$/);
      })
    );
  });

  test('sends only handshake replies', () => {
    fc.assert(
      fc.property(arbitraryMessages, (messages) => {
        const { sentMidi } = receiveMessages(messages);
        expect(sentMidi.filter((hex) => !hex.startsWith('F0'))).toEqual([]);
      })
    );
  });
});
