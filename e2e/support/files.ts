import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

export const BACKUP_TEXT = readFileSync(
  'src/core/document/file/__tests__/fixtures/version-1.faderloom.json',
  'utf8'
);

const backup = JSON.parse(BACKUP_TEXT);

/** One controller, with notes, PRO items and a port that only its author has. */
export const SHARED_TEXT = JSON.stringify({
  ...backup,
  controllers: backup.controllers.slice(0, 1),
});

/** Chooses `contents`, by file name, in the next file picker and opens Import from the Library. */
export async function importFiles(page: Page, contents: Record<string, string | Uint8Array>) {
  const files = Object.entries(contents).map(([name, content]) => ({
    name,
    base64: Buffer.from(content).toString('base64'),
  }));
  await page.evaluate((picked) => devHarness.files.setNextPickedFiles(picked), files);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
}

export const importFile = (page: Page, name: string, content: string | Uint8Array) =>
  importFiles(page, { [name]: content });

export function loadAllDocuments(page: Page) {
  return page.evaluate(() => {
    const { entries, loadDocument } = devHarness.stores.library.getState();
    return Promise.all(entries.map((entry) => loadDocument(entry.controller.id)));
  });
}
