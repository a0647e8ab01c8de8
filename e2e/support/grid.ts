import { expect, type Page } from '@playwright/test';

import type { DevOptions } from '@dev/createDevServices';
import { openApp } from './app';
import { createTouchscreen, getPoint } from './touch';

/** Opens a Grid Launcher and returns helpers that touch it. */
export async function openGrid(page: Page, options: DevOptions = {}) {
  await openApp(page, { open: 'grid', ...options });
  const touchscreen = await createTouchscreen(page);
  const getControl = (label: string) => page.getByLabel(label, { exact: true });
  const getPad = (row: number, column: number) => getControl(`Pad row ${row} column ${column}`);
  await expect(getPad(1, 1)).toBeVisible({ timeout: 30_000 });
  return {
    touchscreen,
    getControl,
    getPad,
    tapControl: async (label: string) => touchscreen.tap(await getPoint(getControl(label))),
    tapPad: async (row: number, column: number) =>
      touchscreen.tap(await getPoint(getPad(row, column))),
    selectTab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    pressButton: (name: string) => page.getByRole('button', { name, exact: true }).click(),
    async chooseOption(field: string, name: string | RegExp) {
      await page
        .getByRole('button', { name: new RegExp(`^${field}`) })
        .last()
        .click();
      await page.getByRole('radio', { name }).click();
    },
  };
}
