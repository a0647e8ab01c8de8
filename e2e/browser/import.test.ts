import type { Page } from '@playwright/test';

import {
  createExpressionMap,
  createLargeChart,
  createMixerNodes,
  createMk2File,
} from '@tests/importFixtures';
import { expect, getSentMessages, openApp, test } from '../support/app';
import { importFile, loadAllDocuments } from '../support/files';
import { createTouchscreen, getPoint } from '../support/touch';

const MAP = createExpressionMap([
  { name: 'Legato', remoteKey: 12, outputs: [[144, 24, 120]] },
  { name: 'Pizzicato', remoteKey: 13, outputs: [[144, 25, 64]] },
]);

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('a bank added to an existing controller plays its direct output', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  await getButton(page, 'Back').click();
  const [{ controller }] = await loadAllDocuments(page);
  await importFile(page, 'Violins.EXPRESSIONMAP', MAP);
  await page.getByRole('tab', { name: 'Direct output' }).click();
  await getButton(page, /^Add to an existing controller/).click();
  await page.getByRole('dialog').getByRole('button', { name: controller.name }).click();
  await page.getByRole('button', { name: controller.name }).first().click();

  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(page.getByRole('switch', { name: 'Pizzicato' })));
  await expect.poll(() => getSentMessages(page)).toEqual(['90 19 40', '80 19 00']);
});

test('a chart is added with the chosen sections in its Essential version', async ({ page }) => {
  await openApp(page);
  await importFile(page, 'Mono.csv', createLargeChart(18));
  await expect(page.getByText('Multi-step controls')).toBeVisible();
  await page.getByRole('switch', { name: 'Essential version' }).click();
  await expect(page.getByText('Multi-step controls')).toBeHidden();
  await getButton(page, /^Sections/).click();
  await page.getByRole('switch', { name: 'Voice 1' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('9 of 18 parameters converted')).toBeVisible();
  await getButton(page, 'Add to library').click();

  await expect(getButton(page, 'Actions for Acme Mono')).toBeVisible();
  const [{ pages }] = await loadAllDocuments(page);
  expect(pages[0].modules[0].label).toBe('Voice 2');
});

test('options that leave nothing to play cannot be added', async ({ page }) => {
  await openApp(page);
  await importFile(page, 'Mono.csv', createLargeChart(18));
  await getButton(page, /^Sections/).click();
  await getButton(page, 'Choose none').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Choose at least one section that has a control.')).toBeVisible();
  await expect(getButton(page, 'Add to library')).toBeDisabled();
});

test('the report finds a control that was not converted', async ({ page }) => {
  await openApp(page);
  await importFile(page, 'Mixer.tosc', createMk2File(createMixerNodes(3, 4)));
  await getButton(page, /^Show the full report/).click();
  await page.getByLabel('Search the report').fill('mixer 2');
  await expect(page.getByRole('dialog').getByText(/Randomize/)).toHaveText(
    Array(2).fill('pager › Mixer 2 › Randomize')
  );
});

test('a long import shows progress and can be cancelled', async ({ page }) => {
  await openApp(page);
  await importFile(page, 'Large.tosc', createMk2File(createMixerNodes(60, 300)));
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).not.toHaveAttribute(
    'aria-valuenow',
    '0'
  );
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  expect(await loadAllDocuments(page)).toEqual([]);
});
