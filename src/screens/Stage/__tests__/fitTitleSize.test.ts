import { fitTitleSize } from '../fitTitleSize';

test('wraps two words when that makes them larger', () => {
  expect(fitTitleSize([3, 4], { width: 320, height: 200 })).toBe(80);
});

test('keeps two words on one line in a low area', () => {
  expect(fitTitleSize([3, 4], { width: 800, height: 70 })).toBe(62);
});

test('never breaks a word', () => {
  expect(fitTitleSize([10], { width: 300, height: 400 })).toBe(30);
});
