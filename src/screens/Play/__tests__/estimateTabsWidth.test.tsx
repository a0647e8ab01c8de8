import { estimateTabsWidth } from '../estimateTabsWidth';

const estimateWidth = (names: string[], fontScale = 1) =>
  estimateTabsWidth(
    names.map((name) => ({ name })),
    fontScale
  );

test('short names get 84 points each', () => {
  expect(estimateWidth(['A', 'B'])).toBe(168);
});

test('a long name gets more than 84 points', () => {
  expect(estimateWidth(['Oscillators'])).toBeGreaterThan(120);
});

test('large text widens a tab', () => {
  expect(estimateWidth(['Filter'], 2)).toBeGreaterThan(estimateWidth(['Filter']));
});
