import { createFixtureId } from '../../../../tests/modularFixtures';
import { createPocketChordsPages } from '../../../content/starters/phoneLayouts';
import { createPolySynthPages } from '../../../content/starters/polySynth';
import { findZoomScale, getZoomedViewport } from '../scene/pageZoom';

const PHONE = { width: 382, height: 700 };
const [tabletPage] = createPolySynthPages(createFixtureId);

test('offers the scale at which the smallest control is 44 points', () => {
  expect(findZoomScale(tabletPage!, PHONE)).toBeCloseTo(44 / 60);
});

test('offers no zoom for a tablet page on a tablet', () => {
  expect(findZoomScale(tabletPage!, { width: 1162, height: 750 })).toBeUndefined();
});

test('offers no zoom for a phone page on a phone', () => {
  expect(findZoomScale(createPocketChordsPages(createFixtureId)[0]!, PHONE)).toBeUndefined();
});

test('pans no further than the edge of the page', () => {
  const viewport = getZoomedViewport({ width: 1000, height: 700 }, PHONE, 0.8, { x: 5000, y: 0 });
  expect(viewport).toEqual({ scale: 1, offsetX: -618, offsetY: 0 });
});
