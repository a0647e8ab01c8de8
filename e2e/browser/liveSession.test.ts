import type { Page } from '@playwright/test';

import { expect, getSentMessages, test } from '../support/app';
import { openGrid } from '../support/grid';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { getPoint } from '../support/touch';

const getFiredNames = (page: Page) => page.evaluate(() => devHarness.liveSet.firedClipNames);

async function openLiveSession(page: Page) {
  const grid = await openGrid(page, { host: 'live' });
  await expect(grid.getPad(8, 1)).toHaveAttribute('aria-valuetext', 'Kick Only');
  return grid;
}

test('a pad launches the clip that it shows after a track was inserted', async ({ page }) => {
  const grid = await openLiveSession(page);
  await page.evaluate(() => {
    devHarness.liveSet.insertTrack(0, 'Intro FX');
    devHarness.liveSet.setClip(0, 0, 'Thunder');
  });
  await expect(grid.getPad(8, 1)).toHaveAttribute('aria-valuetext', 'Thunder');
  await grid.tapPad(8, 1);
  await grid.tapPad(8, 2);
  await expect.poll(() => getFiredNames(page)).toEqual(['Thunder', 'Kick Only']);
});

test('playback commits nothing outside the accessibility layer', async ({ page }) => {
  await trackReactCommits(page);
  await openLiveSession(page);
  await page.waitForTimeout(1_000);
  const before = await getReactCommits(page);
  await page.waitForTimeout(2_000);
  expect((await getReactCommits(page)).outsideAccessibilityLayerCount).toBe(
    before.outsideAccessibilityLayerCount
  );
});

test('a touch on the overview moves the view and launches nothing', async ({ page }) => {
  const grid = await openLiveSession(page);
  await grid.tapControl('Overview');
  const map = page.getByTestId('live-overview-map');
  await expect(grid.getControl('Visible part')).toBeVisible();
  // Waits until the sheet has stopped moving.
  await map.hover();
  await grid.touchscreen.tap(await getPoint(map, 0.98, 0.02));
  await expect(grid.getControl('Visible part')).toHaveAttribute(
    'aria-valuetext',
    'Tracks 9–16 of 16, scenes 1–8 of 24'
  );
  expect(await getFiredNames(page)).toEqual([]);
});

test('a device knob sets the parameter and shows the text of Live', async ({ page }) => {
  const grid = await openLiveSession(page);
  await grid.selectTab('Device');
  const knob = grid.getControl('Knob 2');
  await expect(knob).toHaveAttribute('aria-valuetext', 'Filter Type Lowpass');
  const start = await getPoint(knob);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y - 125, { steps: 4 });
  await page.mouse.up();
  await expect(knob).toHaveAttribute('aria-valuetext', 'Filter Type Bandpass');
});

test('Note mode plays over the MIDI port', async ({ page }) => {
  const grid = await openLiveSession(page);
  await grid.selectTab('Note');
  await expect(grid.getPad(1, 1)).toHaveAttribute('aria-valuetext', 'C1');
  await grid.tapPad(1, 1);
  expect((await getSentMessages(page)).map((hex) => hex.slice(0, 5))).toEqual(['93 24', '93 24']);
});
