import type { Page } from '@playwright/test';

import { parseHex } from '@/core/protocols/midi/hex';
import { expect, getSentMessages, openApp, test } from '../support/app';
import {
  assignOscEvent,
  dragFaderToTop,
  openConnections,
  pressButton,
  turnOnOsc,
} from '../support/connections';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';

const FADER_AT_TOP = [0xb0, 7, 127];
const OSC_FADER_AT_TOP = [...parseHex('2F666164 65720000 2C660000 3F800000')];
const OSC_FADER_AT_BOTTOM = [...parseHex('2F666164 65720000 2C660000 00000000')];

const getLastMacMessage = (page: Page) =>
  page.evaluate(() => devHarness.network.studioMac.receivedMidi.at(-1));

const turnOnNetworkMidi = (page: Page) =>
  page.getByRole('switch', { name: 'Network MIDI' }).click();

test('a lost port keeps its name, and reconnects under a changed id and suffix', async ({
  page,
}) => {
  await openApp(page, { open: 'modular', screen: 'ControllerConnections' });
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(page.getByText('Lost. Reconnects when it returns')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Send to Monitor', exact: true })).toBeChecked();

  await page.evaluate(() =>
    devHarness.midi.restorePort('Monitor', { id: 'new', name: 'Monitor 3' })
  );
  await expect(page.getByRole('checkbox', { name: 'Send to Monitor 3' })).toBeChecked();
  await expect(page.getByText('Lost. Reconnects when it returns')).toBeHidden();
});

test('guided setup over Wi-Fi ends with a fader that reaches the computer', async ({ page }) => {
  await openApp(page, { open: 'modular', port: 'none' });
  await openConnections(page);
  for (const name of ['Show me how', 'Wi-Fi', 'Join Studio Mac', 'Continue', 'Send a note']) {
    await pressButton(page, name);
  }
  await expect.poll(() => getLastMacMessage(page)).toEqual([0x80, 60, 0]);
  await page.evaluate(() => devHarness.network.studioMac.sendMidi([0xb0, 1, 1]));
  await expect(page.getByText('MIDI is arriving')).toBeVisible();
  for (const name of ['Continue', 'Open controller']) await pressButton(page, name);

  await dragFaderToTop(page, page.getByRole('slider'));
  await expect.poll(() => getLastMacMessage(page)).toEqual(FADER_AT_TOP);
});

test('guided setup asks before it replaces a port that works', async ({ page }) => {
  await openApp(page, { open: 'modular', screen: 'ControllerConnections' });
  for (const name of ['Guided setup', 'Wi-Fi', 'Join Studio Mac', 'Continue']) {
    await pressButton(page, name);
  }
  await expect(page.getByRole('radio', { name: 'Studio Mac' })).not.toBeChecked();
});

async function joinSessionAndRelaunch(page: Page) {
  await openApp(page, { open: 'modular', port: 'none', screen: 'ControllerConnections' });
  await turnOnNetworkMidi(page);
  await pressButton(page, 'Join Studio Mac');
  await expect(page.getByRole('checkbox', { name: 'Send to Studio Mac' })).toBeChecked();
  await page.evaluate(() => devHarness.stores.storage.getState().retryWrites());
  await openApp(page);
}

test('after a relaunch one tap in Connections joins the session of a controller', async ({
  page,
}) => {
  await joinSessionAndRelaunch(page);
  await page.getByRole('tab', { name: 'Connections' }).click();
  await pressButton(page, 'Join Studio Mac now');
  await expect(page.getByRole('checkbox', { name: 'Send to Studio Mac' })).toBeChecked();
});

test('after a relaunch one tap on the surface joins its session', async ({ page }) => {
  await joinSessionAndRelaunch(page);
  await pressButton(page, 'Test Surface');
  await pressButton(page, 'Join Studio Mac');
  await expect(page.getByRole('button', { name: 'Connection: Studio Mac' })).toBeVisible();
  await dragFaderToTop(page, page.getByRole('slider'));
  await expect.poll(() => getLastMacMessage(page)).toEqual(FADER_AT_TOP);
});

async function inviteOnSurface(page: Page) {
  await openApp(page, { open: 'modular' });
  await page.evaluate(() => {
    devHarness.stores.network.getState().setEnabled(true);
    devHarness.network.studioMac.inviteDevice();
  });
}

test('an invitation lets touches through on a surface', async ({ page }) => {
  await inviteOnSurface(page);
  const notice = page.getByText('Studio Mac wants to connect. Answer in Connections.');
  await expect(notice).toHaveCSS('pointer-events', 'none');
  await dragFaderToTop(page, page.getByRole('slider'));
  await expect.poll(() => getSentMessages(page)).toContain('B0 07 7F');
});

test('an invitation that arrived on a surface is answered in Connections', async ({ page }) => {
  await inviteOnSurface(page);
  await openConnections(page);
  await pressButton(page, 'Allow');
  await expect(page.getByText(/^192\.168\.1\.20 · \d+\sms$/)).toBeVisible();
});

test('an OSC fader sends to its host and follows feedback', async ({ page }) => {
  await openApp(page, { plan: 'pro', open: 'modular', port: 'none' });
  await assignOscEvent(page, { oscAddress: '/fader', oscArguments: [{ oscArgType: 'f' }] });
  await openConnections(page);
  await turnOnOsc(page, 'studio.local', 8000, 9000);
  await pressButton(page, 'Back');
  await dragFaderToTop(page, page.getByRole('slider'));
  await expect
    .poll(() => page.evaluate(() => devHarness.network.studioMac.receivedOsc.at(-1)))
    .toEqual(OSC_FADER_AT_TOP);

  await page.evaluate(
    (packet) => devHarness.network.studioMac.sendOsc(packet, 9000),
    OSC_FADER_AT_BOTTOM
  );
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
});

test('a covered Activity card does not render while a fader moves', async ({ page }) => {
  await trackReactCommits(page);
  await openApp(page, { open: 'modular', screen: 'ControllerConnections' });
  for (const name of ['Guided setup', 'USB cable', 'Continue', 'Continue', 'Continue']) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Open controller');
  const fader = page.getByRole('slider');
  await expect(fader).toBeVisible();
  const commitsBefore = await getReactCommits(page);
  await dragFaderToTop(page, fader);
  await expect(fader).toHaveAttribute('aria-valuenow', '127');
  const { outsideAccessibilityLayerCount } = await getReactCommits(page);
  expect(outsideAccessibilityLayerCount).toBe(commitsBefore.outsideAccessibilityLayerCount);
});
