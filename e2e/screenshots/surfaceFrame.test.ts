import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('surface frame', async (page, capture, viewportName) => {
  await openApp(page, { library: 'sample', plan: 'pro', storage: 'memory' });
  await page.getByRole('button', { name: 'Studio Mix', exact: true }).click();
  await page.getByRole('button', { name: 'Studio Mix menu' }).click();
  await capture('surface-menu');
  if (viewportName === 'narrow') {
    await page.keyboard.press('Escape');
  } else {
    await page.getByRole('button', { name: 'Open Friday Set side by side' }).click();
    await capture('surface-side-by-side');
  }
  await page.evaluate(() => devHarness.stores.library.getState().deleteController('sample-daw'));
  await capture('surface-deleted');
});
