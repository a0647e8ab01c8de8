import { expect, getSentMessages, openApp, test } from '../support/app';

test('a controller link opens the controller and sends nothing', async ({ page }) => {
  await openApp(page, { library: 2 });
  await page.evaluate(() => devHarness.windows.deliverLink('faderloom://controller/generated-2'));
  await expect(page.getByRole('button', { name: 'Controller 2 menu' })).toBeVisible();
  await expect(page.getByLabel('Fader 1', { exact: true })).toBeAttached();
  expect(await getSentMessages(page)).toEqual([]);
});

test('a link to a deleted controller returns to the Library with a message', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  await page.evaluate(() => devHarness.windows.deliverLink('faderloom://controller/deleted'));
  await expect(page.getByText('That controller is not in your library')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});
