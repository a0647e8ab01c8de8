import { createExpressionMap, createMixerNodes, createMk2File } from '@tests/importFixtures';
import { expect, getSentMessages, openApp, test } from '../support/app';
import { getButton } from '../support/editor';
import { importFile, loadAllDocuments } from '../support/files';
import { VIEWPORTS } from '../support/screenshots';
import { waitForFrames } from '../support/surfaceFrames';
import { createTouchscreen, getPoint } from '../support/touch';

const MAP = createExpressionMap([
  { name: 'Legato', remoteKey: 12, outputs: [[144, 24, 120]] },
  { name: 'Pizzicato', remoteKey: 13, outputs: [[144, 25, 64]] },
]);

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

test('the second tap of a double tap on Add to library does not select the tab below it', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(page);
  await importFile(page, 'Violins.expressionmap', MAP);
  await getButton(page, 'Add to library').tap({ trial: true });
  const point = await getPoint(getButton(page, 'Add to library'));
  const touchscreen = await createTouchscreen(page);
  // On a busy machine, two taps could be further apart than a double tap.
  await page.evaluate(() => {
    const timeMs = devHarness.clock.getTimeMs();
    devHarness.clock.getTimeMs = () => timeMs;
  });
  await touchscreen.tap(point);
  await expect(getButton(page, 'Add to library')).toBeHidden();
  await touchscreen.tap(point);
  await waitForFrames(page, 10);
  await expect(page.getByRole('tab', { name: 'Library' })).toHaveAttribute('aria-selected', 'true');
});
