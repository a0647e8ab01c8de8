import { parseNumberText } from '../numberText';

test.each([
  ['64', 64],
  [' -12 ', -12],
  ['0,5', 0.5],
  ['.25', 0.25],
  ['1.', 1],
  ['', undefined],
  ['-', Number.NaN],
  ['12x', Number.NaN],
  ['1e3', Number.NaN],
])('parses %p as %p', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});
