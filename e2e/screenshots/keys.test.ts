import type { Page } from '@playwright/test';

import { themeIdSchema } from '@/core/document/documentSchema';
import { expect, injectMessage, openApp } from '../support/app';
import { getButton, getField } from '../support/editor';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const OPTIONS = { open: 'modular', starter: 'mpe', plan: 'pro', storage: 'memory' } as const;

const getKeyPoint = (page: Page, label: string, x: number, y: number) =>
  getPoint(page.getByLabel(label, { exact: true }), x, y);

async function inspectModule(page: Page, label: string, viewportName: string, tabName = 'Range') {
  await openApp(page, OPTIONS);
  await chooseMenuAction(page, 'Edit');
  const touchscreen = await createTouchscreen(page);
  const module = page.getByTestId('editor-canvas').getByLabel(label).first();
  await touchscreen.tap(await getPoint(module));
  if (!viewportName.toLowerCase().includes('tablet')) {
    await page.getByRole('tab', { name: tabName }).tap();
  }
}

for (const [pageName, label, names] of [
  ['Piano', 'Keys', ['C3', 'G3']],
  ['Scale', 'Scale keys', ['A2', 'E3']],
] as const) {
  defineScreenshots(`MPE Keys, ${pageName} in every theme`, async (page, capture) => {
    await openApp(page, OPTIONS);
    await page.getByRole('tab', { name: pageName }).tap();
    const touchscreen = await createTouchscreen(page);
    for (const themeId of themeIdSchema.options) {
      await changeOpenedController(page, { controller: { themeId } });
      for (const [id, name] of names.entries()) {
        await touchscreen.press(id, await getKeyPoint(page, `${label} ${name}`, 0.5, 0.8));
      }
      await touchscreen.move({ 1: await getKeyPoint(page, `${label} ${names[1]}`, 1.8, 0.4) });
      await capture(`mpe-${pageName.toLowerCase()}-${themeId}`);
      for (const id of names.keys()) await touchscreen.lift(id);
    }
  });
}

defineScreenshots('the inspector of a keyboard', async (page, capture, viewportName) => {
  await inspectModule(page, 'Keys', viewportName);
  await page.getByRole('switch', { name: /^Round the pitch/ }).scrollIntoViewIfNeeded();
  await capture('inspector-mpe');
  await page.getByRole('switch', { name: /^MPE/ }).click();
  await page.getByRole('switch', { name: /^Lock to a scale/ }).click();
  await page.getByText('Sliding along a key sends').scrollIntoViewIfNeeded();
  await capture('inspector-scale');
});

defineScreenshots('the channel of an MPE note', async (page, capture, viewportName) => {
  await inspectModule(page, 'Keys', viewportName, 'Events');
  const channelField = getField(page, 'Channel');
  await expect(channelField).toHaveValue('Per finger');
  await channelField.evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await capture('inspector-mpe-channel');
});

defineScreenshots('the inspector of a chord', async (page, capture, viewportName) => {
  await inspectModule(page, 'VII', viewportName);
  await getButton(page, 'Learn the chord').click();
  await page.getByText(/^Plays G/).scrollIntoViewIfNeeded();
  await capture('inspector-chord-learning');
  for (const note of [48, 55, 64, 71]) await injectMessage(page, [0x90, note, 90]);
  await injectMessage(page, [0x80, 48, 0]);
  await expect(page.getByText('Plays C2, G2, E3, B3')).toBeVisible();
  await capture('inspector-chord-learned');
});
