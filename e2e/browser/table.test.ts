import type { Locator, Page } from '@playwright/test';

import { CONTROL_COLORS } from '@/core/common/colorText';
import { expect, openApp, test } from '../support/app';
import { createBlankController, getButton, getDraftModules, getField } from '../support/editor';

const COMMANDS = CONTROL_COLORS.flatMap(({ name, color }) =>
  Array.from({ length: 12 }, (_, index) => ({ label: `${name} command ${index + 1}`, name, color }))
).slice(0, 100);

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteText(page: Page, text: string) {
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** From an empty page to the closed table. Returns the number of taps. */
async function pasteCommands(page: Page) {
  let tapCount = 0;
  const tapElement = (element: Locator) => {
    tapCount++;
    return element.tap();
  };
  await tapElement(getButton(page, 'Add Button'));
  await tapElement(getButton(page, 'More actions'));
  await tapElement(page.getByRole('dialog').getByRole('button', { name: 'Edit as a table' }));
  await tapElement(getButton(page, 'Paste rows'));
  await tapElement(getField(page, 'Rows from a spreadsheet'));
  await pasteText(page, COMMANDS.map(({ label, name }) => `${label}\t${name}`).join('\r\n'));
  await expect(page.getByText('Changes 1 row and adds 99.')).toBeVisible();
  await tapElement(getButton(page, 'Apply'));
  await tapElement(getButton(page, 'Done'));
  return tapCount;
}

async function openBankTable(page: Page) {
  await getButton(page, 'Add Keyswitch').tap();
  await getButton(page, 'Edit as a table').tap();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createBlankController(page);
});

test('100 named, colored command buttons take one paste and at most ten taps', async ({ page }) => {
  const tapCount = await pasteCommands(page);
  const modules = await getDraftModules(page);
  expect(modules).toMatchObject(
    COMMANDS.map(({ label, color }) => ({ kind: 'button', label, color }))
  );
  expect(tapCount).toBeLessThanOrEqual(10);
});

test('one Undo takes back a whole paste', async ({ page }) => {
  await pasteCommands(page);
  await getButton(page, 'Undo').tap();
  expect(await getDraftModules(page)).toMatchObject([{ label: 'Button 1' }]);
});

test('a selection gets one height', async ({ page }) => {
  await pasteCommands(page);
  await getField(page, 'Height').fill('4');
  await getField(page, 'Height').blur();
  expect(new Set((await getDraftModules(page)).map(({ h }) => h))).toEqual(new Set([4]));
});

test('Enter stores a cell and continues in the next row', async ({ page }) => {
  await openBankTable(page);
  await getButton(page, 'Label of row 1: Legato').tap();
  await getField(page, 'Label of row 1').fill('Long');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Label of row 2')).toBeFocused();
  await expect(getButton(page, 'Label of row 1: Long')).toBeVisible();
});

test('an entry gets an icon by search', async ({ page }) => {
  await openBankTable(page);
  await getButton(page, 'Icon of row 2: None').tap();
  await page.getByRole('searchbox', { name: 'Search icons' }).fill('strings');
  await page.getByRole('radio', { name: 'violin' }).tap();
  const [bank] = await getDraftModules(page);
  expect(bank.keyswitch?.entries[1].icon).toBe('violin');
});

test('a long table mounts only the rows near the screen', async ({ page }) => {
  await openBankTable(page);
  await getButton(page, 'Paste rows').tap();
  const rows = Array.from({ length: 512 }, (_, index) => `Sound ${index}\t${index % 128}`);
  await getField(page, 'Rows from a spreadsheet').fill(rows.join('\n'));
  await getButton(page, 'Apply').tap();
  await expect(page.getByText('512 rows')).toBeVisible();
  expect(await getButton(page, /^Label of row/).count()).toBeLessThan(60);
});
