import type { Page } from '@playwright/test';

import { expect, openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { defineScreenshots } from '../support/screenshots';

async function openTab(page: Page, name: string) {
  // A tab that is left stops drawing its previews, and `capture` would wait for them.
  await expect(page.getByLabel('Loading preview').filter({ visible: true })).toHaveCount(0);
  await page.getByRole('tab', { name, exact: true }).click();
}

defineScreenshots('plans', async (page, capture) => {
  await openApp(page, { library: 4 });
  await page.getByRole('button', { name: 'Actions for Controller 2' }).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Make room for more' }).scrollIntoViewIfNeeded();
  await capture('library-full');
  await pressButton(page, 'New');
  await capture('plans-limit');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    devHarness.billing.legacyReceipts = [{ productId: 'earlier.daw', plan: 'daw' }];
    return devHarness.stores.plan.getState().checkMigration();
  });
  await openTab(page, 'Plans');
  await capture('plans');
  await page.getByRole('listitem', { name: /^Save to cloud:/ }).scrollIntoViewIfNeeded();
  await capture('plans-comparison');
  await page.evaluate(() => (devHarness.billing.defersPurchases = true));
  await pressButton(page, 'Unlock PRO for $29.99');
  await capture('plans-pending');
  await page.evaluate(() => (devHarness.billing.delayMs = 600_000));
  await pressButton(page, 'Unlock PRO for $29.99');
  await capture('plans-purchasing');
  await page.evaluate(() =>
    devHarness.stores.plan.setState({ activity: { status: 'timedOut', plan: 'pro' } })
  );
  await capture('plans-timeout');
  await page.evaluate(() =>
    devHarness.stores.plan.setState({ activity: { status: 'restoreTimedOut' } })
  );
  await capture('plans-restore-timeout');
  await page.evaluate(async () => {
    Object.assign(devHarness.billing, { delayMs: 0, failure: 'unreachable' });
    devHarness.stores.plan.setState({ prices: {} });
    const { loadPrices, checkMigration, purchasePlan } = devHarness.stores.plan.getState();
    await Promise.all([loadPrices(), checkMigration(), purchasePlan('pro')]);
  });
  await page.getByRole('button', { name: 'Reload prices' }).scrollIntoViewIfNeeded();
  await capture('plans-unreachable');
});

defineScreenshots('unlocking', async (page, capture) => {
  await openApp(page);
  await page.evaluate(() => (devHarness.billing.delayMs = 600_000));
  await openTab(page, 'Plans');
  await capture('plans-loading');
  await page.evaluate(() => (devHarness.billing.delayMs = 0));
  await pressButton(page, 'Restore purchases');
  await page.getByText('No earlier purchase found').scrollIntoViewIfNeeded();
  await capture('plans-nothing-to-restore');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Retro' }).click();
  await capture('plans-locked-feature');
  await pressButton(page, 'Unlock PRO for $29.99');
  await capture('settings-unlocked');
});

defineScreenshots('guides and settings', async (page, capture) => {
  await openApp(page);
  await openTab(page, 'Guides');
  await capture('guides');
  await page.getByRole('button', { name: 'DaVinci Resolve' }).scrollIntoViewIfNeeded();
  await capture('guides-daws');
  await page.getByRole('searchbox').fill('theremin');
  await capture('guides-no-match');
  await page.getByRole('searchbox').fill('usb');
  await capture('guides-search');
  await pressButton(page, 'USB cable to a Mac');
  await capture('guide');
  await page.evaluate(() => devHarness.device.setOnline(false));
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await capture('guide-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await capture('settings');
  await page.getByRole('tab', { name: 'C4' }).scrollIntoViewIfNeeded();
  await capture('settings-playing');
  await page.getByRole('button', { name: 'Trademarks' }).scrollIntoViewIfNeeded();
  await capture('settings-about');
  await pressButton(page, 'Privacy');
  await capture('settings-privacy');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open-source licenses');
  await capture('licenses');
  await pressButton(page, '@babel/runtime');
  await capture('license-text');
});
