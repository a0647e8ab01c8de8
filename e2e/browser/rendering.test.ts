import type { Page } from '@playwright/test';

import { themeIdSchema } from '@/core/document/documentSchema';
import { expect, openApp, test } from '../support/app';
import { getControl } from '../support/daw';
import { waitForFrames } from '../support/surfaceFrames';
import { createTouchscreen, getPoint } from '../support/touch';

/** The GPU rounds a blend under a clip differently by at most this much, of 255. */
const MAX_CHANNEL_DIFFERENCE = 2;

async function captureSurface(page: Page) {
  await waitForFrames(page, 5);
  return (await page.getByTestId('surface').screenshot()).toString('base64');
}

function measureDifference(page: Page, pngs: string[]) {
  return page.evaluate((encodedImages) => {
    const [first, second] = encodedImages.map((base64) => {
      const image = CanvasKit.MakeImageFromEncoded(Uint8Array.fromBase64(base64));
      const format = { ...image.getImageInfo(), colorSpace: CanvasKit.ColorSpace.SRGB };
      return image.readPixels(0, 0, format);
    });
    return first.reduce((max, byte, index) => Math.max(max, Math.abs(byte - second[index])), 0);
  }, pngs);
}

async function setTheme(page: Page, themeId: string) {
  await page.evaluate((id) => {
    const { entries, updateDocument } = devHarness.stores.library.getState();
    return updateDocument(entries[0].controller.id, (document) => ({
      ...document,
      controller: { ...document.controller, themeId: id },
    }));
  }, themeId);
  await waitForFrames(page, 5);
}

for (const theme of themeIdSchema.options) {
  test(`a patched ${theme} surface looks like a redrawn one`, async ({ page }) => {
    await openApp(page, { open: 'modular', modules: 40, theme, plan: 'pro' });
    const start = await getPoint(getControl(page, 'Fader 20'));
    await (await createTouchscreen(page)).drag(start, { x: start.x, y: start.y - 50 }, 2);
    const patched = await captureSurface(page);
    await setTheme(page, theme === 'minimal' ? 'default' : 'minimal');
    await setTheme(page, theme);
    const difference = await measureDifference(page, [patched, await captureSurface(page)]);
    expect(difference).toBeLessThanOrEqual(MAX_CHANNEL_DIFFERENCE);
  });
}

test('the Library shows its thumbnails after a reload without drawing them again', async ({
  page,
}) => {
  await openApp(page, { library: 1 });
  await expect(page.getByTestId('preview-image')).toBeVisible();
  await openApp(page);
  const cachedUri = await page.evaluate(() => {
    const [{ controller }] = devHarness.stores.library.getState().entries;
    return devHarness.images.findThumbnail(controller.id, controller.updatedAt);
  });
  expect(cachedUri).toMatch(/^data:image\/png/);
});
