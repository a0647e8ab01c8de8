import type { Page } from '@playwright/test';

import { expect } from '../support/app';
import { openGrid } from '../support/grid';
import { defineScreenshots } from '../support/screenshots';

async function openMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Friday Set menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function openLiveSession(page: Page, options = {}) {
  const grid = await openGrid(page, { host: 'live', plan: 'pro', ...options });
  await expect(grid.getControl('Scene 1')).toHaveAttribute('aria-valuetext', 'Intro');
  return grid;
}

defineScreenshots('live pages', async (page, capture) => {
  const grid = await openLiveSession(page);
  await page.evaluate(() => {
    const { song, setClip } = devHarness.liveSet;
    setClip(7, 2, 'Take 3');
    setClip(1, 1, 'Rim Clicks with a very long name, doubled');
    Object.assign(song.tracks[7], { playing_slot_index: 2 }).clips[2].is_recording = true;
    song.clip_trigger_quantization = 1;
    song.tracks[2].fired_slot_index = 1;
    song.tracks[6].mute = true;
    song.selectedTrack = song.tracks[2];
  });
  await page.waitForTimeout(1_000);
  await capture('live-session');
  await grid.tapControl('Launch quantization');
  await capture('live-quantization');
  await grid.pressButton('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await grid.tapControl('Overview');
  await expect(page.getByText('Outro', { exact: true })).toBeAttached();
  await expect(page.getByText('Reading the set…')).toBeHidden();
  await capture('live-overview');
  await page.getByLabel('Search clips and scenes').fill('theremin');
  await capture('live-search-empty');
  await page.getByLabel('Search clips and scenes').fill('hook');
  await capture('live-search');
  await page.getByRole('button', { name: /^Main Hook 2/ }).click();
  await capture('live-found');
  await grid.selectTab('Mixer');
  // Sends are found one round after another.
  await page.waitForTimeout(2_000);
  await capture('live-mixer');
  await grid.selectTab('Device');
  await capture('live-device');
  await page.evaluate(() => void (devHarness.liveSet.song.selectedTrack = undefined));
  await expect(grid.getControl('Device name')).toHaveAttribute('aria-valuetext', /^Tap a track/);
  await capture('live-device-none');
  await grid.selectTab('Note');
  await capture('live-note');
});

defineScreenshots('live problems', async (page, capture) => {
  const grid = await openLiveSession(page, { theme: 'modern' });
  const insertTimer = await page.evaluate(() =>
    setInterval(() => devHarness.liveSet.insertTrack(16, 'New'), 150)
  );
  await capture('live-updating');
  await page.evaluate((timer) => {
    clearInterval(timer);
    devHarness.liveSet.song.tracks[0].clips[0].name = 7;
  }, insertTimer);
  await expect(page.getByText('Unreadable reply')).toBeVisible();
  await capture('live-malformed');
  await page.evaluate(() => devHarness.liveSet.loadGeneratedSong(2, 1_200));
  await expect(page.getByText('This set is too large')).toBeVisible();
  await capture('live-too-large');
  await page.evaluate(() => devHarness.liveSet.loadGeneratedSong(2, 3));
  await expect(grid.getControl('Scene 1')).toHaveAttribute('aria-valuetext', 'Scene 1');
  await capture('live-small-set');
  await page.evaluate(() => void (devHarness.liveSet.isDatagramLost = () => true));
  await expect(page.getByText('No reply from Live')).toBeVisible();
  await capture('live-no-reply');
  await page.evaluate(() =>
    devHarness.stores.library.getState().configurePorts('dev-controller', { isOscEnabled: false })
  );
  await capture('live-not-set-up');
});

defineScreenshots('live conflicts', async (page, capture) => {
  const grid = await openLiveSession(page);
  await page.evaluate(() => void (devHarness.liveSet.song.is_playing = false));
  await expect(grid.getControl('Play')).not.toBeChecked();
  await page.evaluate(() => {
    const { model } = devHarness.stores.runtime.getState().runtimes.get('dev-controller');
    devHarness.liveSet.insertTrack(0, 'Intro FX');
    model.live.pressSlot(0, 0);
  });
  await expect(page.getByText('That tap did nothing')).toBeVisible();
  await capture('live-launch-cancelled');
  await page.evaluate(async () => {
    const { library, runtime } = devHarness.stores;
    await library.getState().duplicateController('dev-controller');
    const copy = library
      .getState()
      .entries.find((entry) => entry.controller.id !== 'dev-controller');
    await runtime.getState().startRuntime(copy.controller.id);
    runtime.getState().attachView(copy.controller.id);
  });
  await expect(page.getByText('Live is open in another controller')).toBeVisible();
  await capture('live-preempted');
  await grid.pressButton('Use here');
  await expect(grid.getControl('Scene 1')).toHaveAttribute('aria-valuetext', 'Intro');
});

defineScreenshots('live setup', async (page, capture) => {
  const grid = await openGrid(page, { plan: 'pro' });
  const address = page.getByLabel('Computer’s address');
  await openMenuItem(page, 'Clip names from Live');
  await capture('live-setup-about');
  await grid.pressButton('Next');
  await capture('live-setup-install');
  await grid.pressButton('Next');
  await address.fill('192.168.1.300');
  await grid.pressButton('Connect');
  await capture('live-setup-address');
  await address.fill('192.168.1.99');
  await grid.pressButton('Connect');
  await expect(page.getByRole('dialog').getByText('No reply from Live')).toBeVisible();
  await capture('live-setup-no-reply');
  await grid.pressButton('Done');
  await capture('live-loading');
  await grid.pressButton('Set up Live');
  await address.fill('studio.local');
  await grid.pressButton('Connect');
  await expect(page.getByText('Live is answering')).toBeVisible();
  await capture('live-setup-done');
});
