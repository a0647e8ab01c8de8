import type { Page } from '@playwright/test';

import { expect, openApp } from '../support/app';
import { BACKUP_TEXT, importFile, SHARED_TEXT } from '../support/files';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('import', async (page, capture) => {
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await openApp(page, { library: 2 });
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await capture('import-empty');
  await goBack();
  await importFile(page, 'Synth.json', BACKUP_TEXT.replace('"channel": 10', '"channel": 17'));
  await capture('import-error');
  await goBack();
  await importFile(page, 'Library backup 2027-01-10.faderloom.json', BACKUP_TEXT);
  await capture('import-backup');
  await goBack();
  await importFile(page, 'Stage Synth.faderloom.json', SHARED_TEXT);
  await capture('import-preview');
  await page.getByRole('button', { name: 'Add to library' }).click();
  await expect(page.getByText('Added the controller')).toBeVisible();
  await capture('import-added');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await importFile(page, 'Stage Synth.faderloom.json', SHARED_TEXT);
  await page.getByText('It will be added as a copy').scrollIntoViewIfNeeded();
  await capture('import-copy');
  await page.evaluate(() => (devHarness.storage.remainingWriteCount = 0));
  await page.getByRole('button', { name: 'Add to library' }).click();
  await expect(page.getByText(/Nothing was added. Saving failed/)).toBeVisible();
  await capture('import-write-failed');
  await page.evaluate(() => (devHarness.storage.remainingWriteCount = Infinity));
  await page.getByRole('button', { name: 'Add to library' }).click();
  await importFile(page, 'Stage Synth.faderloom.json', SHARED_TEXT);
  await capture('import-limit');
});

/** Makes every slice end at once, and stops the work after `sliceCount` of them. */
async function pauseAfterSlices(page: Page, sliceCount: number) {
  // Previews use the same timers.
  await expect(page.getByLabel('Loading preview')).toHaveCount(0);
  await page.evaluate((count) => {
    const { clock } = devHarness;
    const { startTimer } = clock;
    let [timeMs, remainingCount] = [performance.now(), count];
    clock.getTimeMs = () => (timeMs += 100);
    clock.startTimer = (callback, delayMs) =>
      delayMs === 0 && --remainingCount <= 0 ? () => undefined : startTimer(callback, delayMs);
  }, sliceCount);
}

defineScreenshots('backup progress', async (page, capture) => {
  await openApp(page, { plan: 'pro', library: 4 });
  await expect(page.getByText('Controller 1')).toBeVisible();
  await pauseAfterSlices(page, 4);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Back up library/ }).click();
  await page.getByRole('button', { name: /^Restore from backup/ }).scrollIntoViewIfNeeded();
  await capture('settings-backup-progress');
  await openApp(page, { plan: 'pro' });
  await importFile(page, 'Library backup 2027-01-10.faderloom.json', BACKUP_TEXT);
  await expect(page.getByText('3 of 3 chosen')).toBeVisible();
  await pauseAfterSlices(page, 3);
  await page.getByRole('button', { name: 'Add to library' }).click();
  await capture('import-adding');
});

defineScreenshots('storage notices', async (page, capture) => {
  await openApp(page, { library: 2 });
  await page.evaluate(async () => {
    const newerText = '{"schemaVersion":99,"data":{}}';
    await devHarness.storage.writeValue('controller/generated-2', newerText);
    await devHarness.storage.writeValue('draft/generated-1', newerText);
  });
  await openApp(page);
  await expect(page.getByText(/^Update the app to use/)).toBeVisible();
  await capture('storage-newer-data');
  await page.evaluate(() => {
    devHarness.storage.remainingWriteCount = 0;
    return devHarness.stores.library.getState().renameController('generated-1', 'Renamed');
  });
  await capture('storage-write-failed');
});
