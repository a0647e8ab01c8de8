import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, test } from '../support/app';
import { dragFaderToTop } from '../support/connections';
import { getButton } from '../support/editor';
import { importFile, loadAllDocuments, SHARED_TEXT } from '../support/files';
import { chooseMenuAction } from '../support/play';
import { VIEWPORTS } from '../support/screenshots';

async function chooseCardAction(page: Page, controllerName: string, action: string) {
  await getButton(page, `Actions for ${controllerName}`).click();
  await page.getByRole('button', { name: action }).click();
}

async function getSharedFile(page: Page) {
  await page.waitForFunction(() => devHarness.files.sharedFiles.length > 0);
  return page.evaluate(() => devHarness.files.sharedFiles[0]!);
}

test('acceptance 9: a controller is identical after export, delete and import', async ({
  page,
}) => {
  await openApp(page, { open: 'modular', starter: 'poly-synth', plan: 'pro' });
  await getButton(page, 'Back').click();
  const original = await loadAllDocuments(page);

  await chooseCardAction(page, 'Poly Synth', 'Share');
  const { name, text } = await getSharedFile(page);
  await chooseCardAction(page, 'Poly Synth', 'Delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Create your first controller')).toBeVisible();
  await importFile(page, name, text);
  await getButton(page, 'Add to library').click();

  await expect(getButton(page, 'Actions for Poly Synth')).toBeVisible();
  expect(await loadAllDocuments(page)).toEqual(original);
});

test('an import at the plan limit is completed after the purchase', async ({ page }) => {
  await openApp(page, { library: 4 });
  await importFile(page, 'Synth.json', SHARED_TEXT);
  await getButton(page, 'Add to library').click();
  await page.getByRole('button', { name: /Unlock PRO/ }).click();
  await expect.poll(() => loadAllDocuments(page)).toHaveLength(5);
});

for (const viewportName of ['tablet', 'phone'] as const) {
  test(`a collaborator reads the notes and plays through their own port on a ${viewportName}`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await openApp(page);
    await importFile(page, 'Synth.json', SHARED_TEXT);
    for (const name of ['Add to library', 'Open']) await getButton(page, name).click();
    await chooseMenuAction(page, 'Notes');
    await expect(page.getByText('Load the patch first.')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Choose a port').click();
    await page.getByRole('checkbox', { name: 'Send to Monitor', exact: true }).click();
    await getButton(page, 'Back').click();
    await dragFaderToTop(page, page.getByRole('slider', { name: 'Level' }));
    await expect.poll(() => getSentMessages(page)).not.toEqual([]);
  });
}

test('a failed save shows a banner, and Retry stores the change', async ({ page }) => {
  await openApp(page, { library: 1 });
  await page.evaluate(() => (devHarness.storage.remainingWriteCount = 0));
  await chooseCardAction(page, 'Controller 1', 'Duplicate');
  await expect(page.getByText('Your latest changes are not saved')).toBeVisible();

  await page.evaluate(() => (devHarness.storage.remainingWriteCount = Infinity));
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Your latest changes are not saved')).toBeHidden();
  await openApp(page);
  await expect(page.getByText('2 / 4')).toBeVisible();
});
