import { scalePosition } from '@/core/common/math';
import { formatHex, parseHex } from '../hex';
import {
  decodePitchBend,
  encodeControlChange,
  encodeNoteOff,
  encodeNoteOn,
  encodePitchBend,
  getMessageChannel,
} from '../messages';
import { formatNoteName } from '../noteNames';

test.each([
  ['B0 07 7F', encodeControlChange(1, 7, 127)],
  ['9F 3C 64', encodeNoteOn(16, 60, 100)],
  ['89 24 00', encodeNoteOff(10, 36)],
  ['E0 00 40', encodePitchBend(1, 8192)],
  ['E2 7F 7F', encodePitchBend(3, 16383)],
])('encodes %s', (expected, message) => {
  expect(formatHex(message)).toBe(expected);
});

test('never emits a data byte above 7F', () => {
  expect(formatHex(encodeControlChange(1, 200, 255))).toBe('B0 48 7F');
});

test('decodes the channel and value of a pitch bend', () => {
  const message = parseHex('E2 08 64');
  expect([getMessageChannel(message), decodePitchBend(message)]).toEqual([3, 12808]);
});

test.each([
  [0, 10, 20, 10],
  [1, 10, 20, 20],
  [0.5, 0, 127, 64],
  [0.5, 0, 16383, 8192],
  [0.25, 100, 0, 75],
])('scales position %d in %d..%d to %d', (position, min, max, expected) => {
  expect(scalePosition(position, min, max)).toBe(expected);
});

test('names note 60 by the middle C setting', () => {
  expect([formatNoteName(60, 'C3'), formatNoteName(60, 'C4')]).toEqual(['C3', 'C4']);
});

test('parseHex rejects an odd digit count', () => {
  expect(() => parseHex('F0 7')).toThrow('pairs of hex digits');
});
