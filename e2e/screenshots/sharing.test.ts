import { readFileSync } from 'node:fs';

import { expect, openApp } from '../support/app';
import { importFile } from '../support/files';
import { defineScreenshots } from '../support/screenshots';

const BACKUP_TEXT = readFileSync(
  'src/core/controllerFile/__tests__/fixtures/version-1.faderloom.json',
  'utf8'
);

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
  const backup = JSON.parse(BACKUP_TEXT);
  const sharedText = JSON.stringify({ ...backup, controllers: backup.controllers.slice(0, 1) });
  await importFile(page, 'Stage Synth.faderloom.json', sharedText);
  await capture('import-preview');
  await page.evaluate(() => (devHarness.storage.remainingWriteCount = 0));
  await page.getByRole('button', { name: 'Add to library' }).click();
  await expect(page.getByText('Your latest changes are not saved')).toBeVisible();
  await capture('storage-write-failed');
});
