import type { Page } from '@playwright/test';

import { expect, openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { addTouringRig } from '../support/remote';
import { defineScreenshots } from '../support/screenshots';

async function openRig(page: Page) {
  const screen = 'ControllerConnections';
  await openApp(page, { plan: 'pro', open: 'modular', modules: 4, storage: 'memory', screen });
  await addTouringRig(page);
}

const scrollToText = (page: Page, text: string, block: 'start' | 'center') =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);

async function addAction(page: Page, name: string) {
  await pressButton(page, 'Add action');
  await page.getByRole('radio', { name }).click();
}

defineScreenshots('stage soundcheck', async (page, capture) => {
  await openRig(page);
  await scrollToText(page, 'Soundcheck', 'center');
  await capture('soundcheck-idle');
  await pressButton(page, 'Check every device');
  await scrollToText(page, 'Missing: no port named FM Rack', 'center');
  await capture('soundcheck-missing');
  await pressButton(page, 'Use another port');
  await capture('soundcheck-ports');
  await page.getByRole('radio', { name: 'Monitor 2' }).click();
  await pressButton(page, 'Check again');
  await expect(page.getByText('No answer')).toBeVisible();
  await capture('soundcheck-present');
});

defineScreenshots('stage thru', async (page, capture) => {
  await openRig(page);
  await page.getByRole('switch', { name: 'Thru' }).click();
  await page.getByLabel('Highest key').fill('59');
  await pressButton(page, 'Add a split or layer');
  await page.getByLabel('Lowest key').last().fill('200');
  await scrollToText(page, 'Zone 2', 'center');
  await capture('thru-split');
  await page.getByLabel('Lowest key').last().fill('60');
  await pressButton(page, 'Module: Missing');
  await page.getByRole('switch', { name: 'Thru' }).click();
  await expect(page.getByText('This would loop: Keys already plays into Module.')).toBeVisible();
  await capture('thru-loop');
});

defineScreenshots('stage remote', async (page, capture) => {
  await openRig(page);
  await pressButton(page, 'Remote');
  await capture('remote-empty');
  await pressButton(page, 'Learn a pedal or key');
  await capture('remote-learn');
  await page.evaluate(() => devHarness.midi.injectMessage([0xb0, 80, 127, 0xb0, 80, 0]));
  await addAction(page, 'Next preset');
  await capture('remote-mapping');
  await pressButton(page, 'Save mapping');

  await pressButton(page, 'Learn a pedal or key');
  await page.keyboard.press('PageUp');
  await pressButton(page, 'Save mapping');
  await capture('remote-no-action');
  await addAction(page, 'Previous preset');
  await pressButton(page, 'Save mapping');

  await pressButton(page, 'Learn a pedal or key');
  await page.evaluate(() => devHarness.midi.injectMessage([0xb0, 8, 127]));
  await addAction(page, 'Next preset');
  await expect(page.getByText(/This would loop/)).toBeVisible();
  await capture('remote-loop');
  await pressButton(page, 'Save mapping');
  await capture('remote-list');
});
