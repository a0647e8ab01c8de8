import {
  createFixtureId,
  createFixtureModule,
  createFixturePage,
  createLargeBank,
} from '@tests/modularFixtures';
import { createPocketChordsPages } from '@/content/starters/phoneLayouts';
import { createPolySynthPages } from '@/content/starters/polySynth';
import { createStringsPages } from '@/content/starters/strings';
import { findZoomScale, getZoomedViewport } from '../scene/pageZoom';

const PHONE = { width: 382, height: 700 };
const [tabletPage] = createPolySynthPages(createFixtureId);

test('offers the scale at which the narrowest control is 44 points', () => {
  const page = createFixturePage('Main', [createFixtureModule('fader', 'Level', [0, 0, 5, 20])]);
  expect(findZoomScale(page, PHONE)).toBeCloseTo(44 / 60);
});

test('offers zoom for the small entries of a large bank', () => {
  expect(findZoomScale(createFixturePage('Main', [createLargeBank(512)]), PHONE)).toBeGreaterThan(
    0.8
  );
});

test('offers zoom where controls are large enough but labels are not', () => {
  expect(findZoomScale(createStringsPages(createFixtureId)[0]!, PHONE)).toBeCloseTo(2 / 3);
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
