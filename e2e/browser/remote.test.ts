import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';
import { openConnections, pressButton } from '../support/connections';
import { addTouringRig } from '../support/remote';

const listSentMessages = (page: Page) => page.evaluate(() => devHarness.midi.sentMessages);

test.beforeEach(async ({ page }) => {
  await openApp(page, { plan: 'pro', open: 'modular', modules: 4, storage: 'memory' });
  await addTouringRig(page);
  await openConnections(page);
});

test('a learned page-turner key recalls a preset on the surface', async ({ page }) => {
  await pressButton(page, 'Remote');
  await pressButton(page, 'Learn a pedal or key');
  await page.keyboard.press('PageDown');
  await pressButton(page, 'Add action');
  await page.getByRole('radio', { name: 'Next preset' }).click();
  await pressButton(page, 'Save mapping');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await page.keyboard.press('PageDown');
  await page.keyboard.press('PageDown');
  await expect.poll(() => listSentMessages(page)).toEqual([[0xb0, 8, 40]]);
});

test('Soundcheck lists the songs of a missing device', async ({ page }) => {
  await pressButton(page, 'Check every device');
  await expect(page.getByText('Answered on Monitor')).toBeVisible();
  await expect(page.getByText('Affects 3 of 6 songs')).toBeVisible();
});

test('Soundcheck moves a missing device to another port', async ({ page }) => {
  await pressButton(page, 'Check every device');
  await pressButton(page, 'Use another port');
  await page.getByRole('radio', { name: 'Monitor 2' }).click();
  await expect(page.getByText('Present on Monitor 2')).toBeVisible();
});

test('Soundcheck promises no reconnect to a device without a port', async ({ page }) => {
  await openApp(page, { plan: 'pro', storage: 'memory' });
  for (const name of ['New', 'Modular', 'Live Rig']) await pressButton(page, name);
  await openConnections(page);
  await pressButton(page, 'Check every device');
  await expect(page.getByText('Plug it in, then choose its port.')).toHaveCount(2);
});

test('thru plays the other device from the typed key on', async ({ page }) => {
  await pressButton(page, 'Check every device');
  await pressButton(page, 'Use another port');
  await page.getByRole('radio', { name: 'Monitor 2' }).click();
  await page.getByRole('switch', { name: 'Thru' }).click();
  await page.getByLabel('Lowest key').fill('60');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    devHarness.midi.sentMessages.length = 0;
    devHarness.midi.injectMessage([0x90, 59, 100, 0x90, 60, 100]);
  });
  expect(await listSentMessages(page)).toEqual([[0x92, 60, 100]]);
});
