import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

defineScreenshots('first launch', async (page, capture) => {
  await openApp(page);
  await capture('library-empty');
  await tapButton(page, 'New');
  await capture('new-type');
  await tapButton(page, 'Modular');
  await capture('new-layout');
  await tapButton(page, 'Back');
  await tapButton(page, 'DAW');
  await capture('new-template');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await page.evaluate(() => devHarness.stores.startup.setState({ status: 'loading' }));
  await capture('library-loading');
  await page.evaluate(() =>
    devHarness.stores.startup.setState({ status: 'failed', failure: 'disk I/O error' })
  );
  await capture('library-failed');
});

defineScreenshots('library', async (page, capture) => {
  await openApp(page, { plan: 'pro', library: 'sample' });
  await capture('library-pro');
  await page.evaluate(async () => {
    devHarness.billing.ownedProductIds = [devHarness.billing.productIds.daw];
    await devHarness.stores.plan.getState().refreshEntitlements();
  });
  await capture('library');
  await tapButton(page, 'Actions for Studio Mix');
  await capture('library-menu');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await tapButton(page, 'Rename');
  await capture('library-rename');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Actions for Studio Mix');
  await tapButton(page, 'Delete');
  await capture('library-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Sort: My order');
  await tapButton(page, 'Reorder controllers');
  await capture('library-reorder');
  await tapButton(page, 'Close');
  await page.getByRole('searchbox').fill('theremin');
  await capture('library-no-match');
  await tapButton(page, 'Show all');
  await page.evaluate(() => {
    const { library } = devHarness.stores;
    library.setState({ entries: library.getState().entries.slice(0, 1), damagedIds: ['damaged'] });
  });
  await capture('library-damaged');
});
