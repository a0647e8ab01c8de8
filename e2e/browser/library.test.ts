import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';
import { getButton } from '../support/editor';
import { VIEWPORTS } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const getMenuButtons = (page: Page) => page.getByRole('button', { name: /^Actions for / });

test('acceptance 1: a fresh install shows the empty state and 0 / 4', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Create your first controller')).toBeVisible();
  await expect(page.getByText('0 / 4')).toBeVisible();
});

test('acceptance 2: New at the Essential limit opens Plans and creates nothing', async ({
  page,
}) => {
  await openApp(page, { library: 4 });
  await getButton(page, 'New').tap();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getMenuButtons(page)).toHaveCount(4);
});

test('acceptance 10: Restore after a reinstall raises the limit to 10', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('0 / 4')).toBeVisible();
  await page.evaluate(() => {
    devHarness.billing.ownedProductIds = [devHarness.billing.productIds.daw];
  });
  await getTab(page, 'Plans').tap();
  await getButton(page, 'Restore purchases').tap();
  await expect(page.getByText('Purchases restored')).toBeVisible();
  await getTab(page, 'Library').tap();
  await expect(page.getByText('0 / 10')).toBeVisible();
});

test('a purchase at the limit survives a restart', async ({ page }) => {
  await openApp(page, { library: 4 });
  await getButton(page, 'New').tap();
  await getButton(page, 'Unlock DAW for $14.99').tap();
  await expect(page.getByRole('heading', { name: 'New controller' })).toBeVisible();
  await openApp(page);
  await expect(page.getByText('4 / 10')).toBeVisible();
});

test('the headings of the comparison stay in view on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openApp(page);
  await getTab(page, 'Plans').tap();
  await page.getByRole('listitem', { name: /^Save to cloud:/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('listitem', { name: /^Saved controllers:/ })).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Compare' })).toBeInViewport();
});

for (const viewportName of ['tablet', 'phone'] as const) {
  test(`a newcomer goes from a guide through a purchase to a controller on a ${viewportName}`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await openApp(page);
    await getButton(page, 'Read the guides').tap();
    await page.getByRole('searchbox').fill('bitwig');
    for (const name of ['Bitwig Studio', 'New controller', 'DAW', 'Bitwig Studio', /^Unlock DAW/]) {
      await getButton(page, name).tap();
    }
    await expect(getButton(page, 'Bitwig Studio menu')).toBeVisible();
  });
}

test('a new name survives a restart', async ({ page }) => {
  await openApp(page, { library: 1 });
  await getButton(page, 'Actions for Controller 1').tap();
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bass');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Bass')).toBeVisible();
  await openApp(page);
  await expect(getButton(page, 'Bass')).toBeVisible();
});

test('dragging a handle reorders the library', async ({ page }) => {
  await openApp(page, { library: 3 });
  await getButton(page, 'Sort: My order').tap();
  await getButton(page, 'Reorder controllers').tap();
  const firstHandle = page.getByTestId('drag-handle-0');
  // Waits until the sheet has stopped sliding.
  await firstHandle.tap({ trial: true });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(
    await getPoint(firstHandle),
    await getPoint(page.getByTestId('drag-handle-2')),
    12
  );
  await getButton(page, 'Close').tap();
  await expect(getMenuButtons(page).last()).toHaveAccessibleName('Actions for Controller 1');
});

test('a row that is dragged to the edge scrolls the list', async ({ page }) => {
  await openApp(page, { plan: 'pro', library: 40, modules: 1, storage: 'memory' });
  await getButton(page, 'Sort: My order').tap();
  await getButton(page, 'Reorder controllers').tap();
  const firstHandle = page.getByTestId('drag-handle-0');
  await firstHandle.tap({ trial: true });
  const start = await getPoint(firstHandle);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(0, start);
  await touchscreen.move({ 0: { x: start.x, y: page.viewportSize()!.height - 30 } }, 30, 8);
  await expect(page.getByTestId('drag-handle-39')).toBeInViewport();
  await touchscreen.lift(0);
  await expect(getButton(page, 'Move Controller 1 up')).toBeEnabled();
});

test('dragging a bottom sheet down closes it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, { library: 1 });
  await getButton(page, 'Actions for Controller 1').tap();
  const title = page.getByRole('heading', { name: 'Controller 1' });
  await title.tap({ trial: true });
  const start = await getPoint(title);
  await (await createTouchscreen(page)).drag(start, { x: start.x, y: start.y + 200 }, 12);
  await expect(title).toBeHidden();
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await openApp(page, { library: 1 });
  await getButton(page, 'Actions for Controller 1').tap();
  await expect(getButton(page, 'Rename')).toBeVisible();
  await page.touchscreen.tap(1000, 600);
  await expect(getButton(page, 'Rename')).toBeHidden();
});

test('a library of 500 mounts only the cards near the screen', async ({ page }) => {
  await openApp(page, { plan: 'pro', library: 500, modules: 1, storage: 'memory' });
  await expect(page.getByText('500 / ∞')).toBeVisible();
  expect(await getMenuButtons(page).count()).toBeLessThan(50);
  await page.getByRole('searchbox').fill('499');
  await expect(getMenuButtons(page)).toHaveAccessibleName('Actions for Controller 499');
});
