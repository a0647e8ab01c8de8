import { computeTabLayout } from '../tabLayout';

const LABELS = ['Library', 'Connections', 'Guides', 'Plans', 'Settings'];

test('tabs are equally wide on a phone at the default text size', () => {
  expect(computeTabLayout(LABELS, 360, 1, 0)).toEqual({
    labelScale: 1,
    tabWidths: [72, 72, 72, 72, 72],
  });
});

test('labels reach 200% on a tablet', () => {
  expect(computeTabLayout(LABELS, 820, 2, 0).labelScale).toBe(2);
});

test('labels grow on a phone as far as the bar is wide', () => {
  const { labelScale, tabWidths } = computeTabLayout(LABELS, 390, 2, 0);
  expect(labelScale).toBeCloseTo(1.5, 1);
  expect(tabWidths.reduce((sum, width) => sum + width)).toBeCloseTo(390);
});

test.each([1, 1.3, 2])('every tab of a 320-point bar is 44 wide at font scale %d', (fontScale) => {
  const { tabWidths } = computeTabLayout(LABELS, 320, fontScale, 0);
  expect(Math.min(...tabWidths)).toBeGreaterThanOrEqual(44);
});
