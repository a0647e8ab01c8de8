import { openApp, test } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

// Pulsing pads would be caught at a different brightness in every run.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

defineScreenshots('surface frame', async (page, capture, viewportName) => {
  await openApp(page, { library: 'sample', plan: 'pro', storage: 'memory' });
  // The first start stays pending until `failStart`, and the retry is the real one.
  const failStart = await page.evaluateHandle(() => {
    const { runtime } = devHarness.stores;
    const { startRuntime } = runtime.getState();
    const { promise, reject } = Promise.withResolvers<never>();
    let hasFailed = false;
    runtime.setState({ startRuntime: (id) => (hasFailed ? startRuntime(id) : promise) });
    return () => {
      hasFailed = true;
      reject(new Error('disk I/O error'));
    };
  });
  await page.getByRole('button', { name: 'Studio Mix', exact: true }).click();
  await capture('surface-loading');
  await failStart.evaluate((fail) => fail());
  await capture('surface-failed');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Studio Mix menu' }).click();
  await capture('surface-menu');
  if (viewportName === 'narrow') {
    await page.keyboard.press('Escape');
  } else {
    await page.getByRole('button', { name: 'Open Friday Set side by side' }).click();
    await page.getByLabel('Pad row 1 column 1').waitFor();
    await capture('surface-side-by-side');
  }
  await page.evaluate(() => devHarness.stores.library.getState().deleteController('sample-daw'));
  await capture('surface-deleted');
});
