import type { Page } from '@playwright/test';

import { themeIdSchema } from '@/core/document/documentSchema';
import { expect, openApp, test } from '../support/app';
import { createDawTouches, getControl } from '../support/daw';
import { waitForFrames } from '../support/surfaceFrames';

/** Allows for rounding in the GPU's blends, of 255. */
const MAX_CHANNEL_DIFFERENCE = 2;

async function captureSurface(page: Page) {
  await waitForFrames(page, 5);
  // The software compositor's bilinear filter would blend a patch's edge with the next pixel row.
  const style = 'canvas { image-rendering: pixelated }';
  return (await page.getByTestId('surface').screenshot({ style })).toString('base64');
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

/** The largest channel difference between the surface as it is and as a resize redraws it. */
async function measureRedrawDifference(page: Page) {
  const patched = await captureSurface(page);
  const size = page.viewportSize()!;
  await page.setViewportSize({ ...size, height: size.height - 20 });
  await waitForFrames(page, 5);
  await page.setViewportSize(size);
  return measureDifference(page, [patched, await captureSurface(page)]);
}

for (const theme of themeIdSchema.options) {
  test(`a patched ${theme} page looks like a redrawn one`, async ({ page }) => {
    await openApp(page, { open: 'modular', modules: 40, theme, plan: 'pro' });
    await (await createDawTouches(page)).dragControl('Fader 20', 50);
    expect(await measureRedrawDifference(page)).toBeLessThanOrEqual(MAX_CHANNEL_DIFFERENCE);
  });
}

test('a patched DAW Surface looks like a redrawn one', async ({ page }) => {
  await openApp(page, { open: 'daw', plan: 'pro', port: 'Demo DAW' });
  await (await createDawTouches(page)).tapControl('Mute 3');
  await expect(getControl(page, 'Mute 3')).toBeChecked();
  expect(await measureRedrawDifference(page)).toBeLessThanOrEqual(MAX_CHANNEL_DIFFERENCE);
});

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
