import type { Page } from '@playwright/test';

import { expect, getSentMessages, test } from '../support/app';
import { openGrid } from '../support/grid';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { getPoint } from '../support/touch';

const getFiredNames = (page: Page) => page.evaluate(() => devHarness.liveSet.firedClipNames);

async function openLiveSession(page: Page, options = {}) {
  const grid = await openGrid(page, { host: 'live', ...options });
  await expect(grid.getPad(8, 1)).toHaveAttribute('aria-valuetext', 'Kick Only');
  return grid;
}

async function openAddressStep(page: Page, address: string) {
  const grid = await openGrid(page, { plan: 'pro' });
  await grid.pressButton('Friday Set menu');
  await grid.pressButton('Clip names from Live');
  await grid.pressButton('Next');
  await grid.pressButton('Next');
  await page.getByLabel('Computer’s address').fill(address);
  return grid;
}

function refundPlan(page: Page) {
  return page.evaluate(() => {
    devHarness.billing.ownedProductIds = [];
    return devHarness.stores.plan.getState().refreshEntitlements();
  });
}

test('closing the set-up without a reply returns to the Launchpad mode', async ({ page }) => {
  const grid = await openAddressStep(page, '192.168.1.99');
  await grid.pressButton('Connect');
  await expect(page.getByRole('dialog').getByText('No reply from Live')).toBeVisible();
  await grid.pressButton('Close');
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
});

test('a refund during the set-up opens Plans', async ({ page }) => {
  const grid = await openAddressStep(page, 'studio.local');
  await refundPlan(page);
  await grid.pressButton('Connect');
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('after a refund, a Live controller still launches clips', async ({ page }) => {
  const grid = await openLiveSession(page, { plan: 'pro' });
  await refundPlan(page);
  await grid.tapPad(8, 1);
  await expect.poll(() => getFiredNames(page)).toEqual(['Kick Only']);
});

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

test('without PRO, the Live session opens Plans', async ({ page }) => {
  const grid = await openGrid(page);
  await grid.pressButton('Friday Set menu');
  await page.getByRole('button', { name: 'Clip names from Live' }).click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('Use Launchpad mode returns to the emulation and closes the reply port', async ({ page }) => {
  const grid = await openLiveSession(page);
  await grid.pressButton('Friday Set menu');
  await grid.pressButton('Use Launchpad mode');
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
  expect(await page.evaluate(() => devHarness.network.device.listOpenPorts())).not.toContain(
    11_001
  );
});
