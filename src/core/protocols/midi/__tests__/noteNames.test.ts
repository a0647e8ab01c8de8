import { formatNoteName, parseNoteName } from '../noteNames';

test.each([
  ['C3', 'C3', 60],
  ['C3', 'C4', 48],
  [' f#-1 ', 'C3', 18],
  ['Bb2', 'C3', 58],
  ['b2', 'C3', 59],
  ['E♭−2', 'C3', 3],
  ['H3', 'C3', undefined],
  ['60', 'C3', undefined],
])('parses "%s" with middle C at %s as %s', (text, middleC, expected) => {
  expect(parseNoteName(text, middleC)).toBe(expected);
});

test.each(['C3', 'C4'])('parses every name that it formats with middle C at %s', (middleC) => {
  const notes = Array.from({ length: 128 }, (_, note) => note);
  expect(notes.map((note) => parseNoteName(formatNoteName(note, middleC), middleC))).toEqual(notes);
});
