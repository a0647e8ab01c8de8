import { readFileSync } from 'node:fs';

import { createTestDaw, readTrace, TRACE_DIRECTORY } from '@tests/mackieHost';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { MASTER_FADER_INDEX } from '../controlIndexes';

const STRIP_INDEXES = listConsecutive(0, 8);

/** Ardour's fader curve. */
function convertGainToFaderValue(gain: number) {
  return Math.round(16383 * ((6 * Math.log2(gain) + 192) / 198) ** 8);
}

describe.each(['ardour-startup', 'ardour-mixing'])('after replaying %s', (name) => {
  const expected = JSON.parse(readFileSync(`${TRACE_DIRECTORY}/${name}.expected.json`, 'utf8'));
  const { model, receive, sentMidi } = createTestDaw('ardour');
  const { indicators } = model;
  beforeAll(() => {
    for (const { direction, hex } of readTrace(name)) if (direction === 'host') receive(hex);
  });

  test('the displays show the track names', () => {
    const names = STRIP_INDEXES.map((index) => indicators.getDisplayRows(index)[0].trim());
    expect(names).toEqual(expected.bank.map((route) => route.name));
  });

  test('the faders match the gains', () => {
    expect([...STRIP_INDEXES, MASTER_FADER_INDEX].map(model.faders.getFaderValue)).toEqual(
      [...expected.bank, expected.master].map((route) => convertGainToFaderValue(route.gain))
    );
  });

  test.each([
    ['mute', 'mute'],
    ['solo', 'solo'],
    ['record', 'recordArm'],
    ['select', 'selected'],
  ] as const)('the %s LEDs match', (kind, field) => {
    const states = STRIP_INDEXES.map((index) => indicators.getLed(`${kind}${index + 1}`));
    expect(states.map((state) => state !== 'off')).toEqual(
      expected.bank.map((route) => route[field])
    );
  });

  test('the rings are within one LED of the pan positions', () => {
    for (const index of STRIP_INDEXES) {
      const expectedLed = 1 + 10 * expected.bank[index].pan;
      expect(Math.abs(indicators.getRing(index).first - expectedLed)).toBeLessThanOrEqual(1);
    }
  });

  test('the timecode shows the position of the stopped transport', () => {
    const { bars, beats, ticks } = expected.transport.bbt;
    const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
    expect(formatSegmentDigits(indicators.getTimecodeDigits())).toBe(
      `${padNumber(bars, 3)}${padNumber(beats, 2)} ${padNumber(ticks, 4)}`
    );
    expect(indicators.getLed('play')).toBe('off');
  });

  test('only the device query was answered', () => {
    expect(sentMidi).toEqual([expect.stringMatching(/^F0 00 00 66 14 01 /)]);
  });
});
