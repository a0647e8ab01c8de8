import type { Page } from '@playwright/test';

import { expect, getSentMessages, injectMessage, openApp, test } from '../support/app';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { trackSurfaceFrames, waitForFrames } from '../support/surfaceFrames';
import { createTouchscreen, getPoint } from '../support/touch';

const getFader = (page: Page, number: number) =>
  page.getByRole('slider', { name: `Fader ${number}`, exact: true });

async function openFaders(page: Page, faderCount: number) {
  await openApp(page, { open: 'modular', modules: faderCount, storage: 'memory' });
  await expect(getFader(page, faderCount)).toBeVisible();
  return createTouchscreen(page);
}

const getFaderValue = async (page: Page, number: number) =>
  Number(await getFader(page, number).getAttribute('aria-valuenow'));

test('two fingers move two faders at once', async ({ page }) => {
  const touchscreen = await openFaders(page, 2);
  await injectMessage(page, [0xb0, 8, 127]);
  const [first, second] = [getFader(page, 1), getFader(page, 2)];
  await touchscreen.press(0, await getPoint(first, 0.5, 0.97));
  await touchscreen.press(1, await getPoint(second, 0.5, 0.03));
  await touchscreen.move({
    0: await getPoint(first, 0.5, 0.03),
    1: await getPoint(second, 0.5, 0.97),
  });

  await expect
    .poll(() => getSentMessages(page))
    .toEqual(expect.arrayContaining(['B0 07 7F', 'B0 08 00']));
});

test('ten fingers move ten faders, each by its own distance', async ({ page }) => {
  const touchscreen = await openFaders(page, 10);
  const ids = [...Array(10).keys()];
  const targets = {};
  for (const id of ids) {
    await touchscreen.press(id, await getPoint(getFader(page, id + 1), 0.5, 0.9));
    targets[id] = await getPoint(getFader(page, id + 1), 0.5, 0.8 - id * 0.06);
  }
  await touchscreen.move(targets, 3);

  await expect(async () => {
    const values = await Promise.all(ids.map((id) => getFaderValue(page, id + 1)));
    const increments = values.map((value, index) => value - (values[index - 1] ?? 0));
    expect(Math.min(...increments)).toBeGreaterThan(5);
  }).toPass();
});

test('a cancelled touch frees its fader for feedback and for the next finger', async ({ page }) => {
  const touchscreen = await openFaders(page, 2);
  const fader = getFader(page, 1);
  await touchscreen.press(0, await getPoint(fader));
  await touchscreen.cancelAll();
  await injectMessage(page, [0xb0, 7, 40]);
  await expect(fader).toHaveAttribute('aria-valuenow', '40');

  await touchscreen.drag(await getPoint(fader, 0.5, 0.97), await getPoint(fader, 0.5, 0.03));
  await expect(fader).toHaveAttribute('aria-valuenow', '127');
});

test('a drag causes no React commit outside the accessibility layer', async ({ page }) => {
  await trackReactCommits(page);
  const touchscreen = await openFaders(page, 2);
  const fader = getFader(page, 1);
  const [start, end] = [await getPoint(fader, 0.5, 0.97), await getPoint(fader, 0.5, 0.03)];
  await waitForFrames(page, 30);
  const before = await getReactCommits(page);

  await touchscreen.drag(start, end, 20);
  await expect(fader).toHaveAttribute('aria-valuenow', '127');

  const after = await getReactCommits(page);
  expect(after.count).toBeGreaterThan(before.count);
  expect(after.outsideAccessibilityLayerCount).toBe(before.outsideAccessibilityLayerCount);
});

test('a surface draws for feedback, and nothing once it is idle', async ({ page }) => {
  await openFaders(page, 20);
  await trackSurfaceFrames(page);
  const getFrameCount = () => page.evaluate(() => surfaceFrames.length);
  await injectMessage(page, [0xb0, 7, 40]);
  await waitForFrames(page, 10);
  const countAfterFeedback = await getFrameCount();
  await waitForFrames(page, 30);

  expect(countAfterFeedback).toBeGreaterThan(0);
  expect(await getFrameCount()).toBe(countAfterFeedback);
});
