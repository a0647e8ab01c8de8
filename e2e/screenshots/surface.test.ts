import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { type ControllerPage, themeIdSchema } from '@/core/document/documentSchema';
import { expect, openApp } from '../support/app';
import { createGalleryPages, GALLERY_IMAGE_URI } from '../support/galleryPages';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

/** Replaces the open controller's content. */
function showPage(page: Page, galleryPage: ControllerPage, themeId: string) {
  return page.evaluate(
    (content) => {
      const { entries, updateDocument } = devHarness.stores.library.getState();
      return updateDocument(entries[0].controller.id, (document) => ({
        ...document,
        controller: { ...document.controller, name: 'Gallery', themeId: content.themeId },
        pages: [content.galleryPage],
      }));
    },
    { galleryPage, themeId }
  );
}

defineScreenshots('every module in every theme', async (page, capture) => {
  const [modulesPage, backgroundsPage, extremesPage] = createGalleryPages();
  await openApp(page, { open: 'modular', plan: 'pro', storage: 'memory' });
  await page.evaluate(
    ([imageUri, base64]) => devHarness.images.writeImage(imageUri, base64),
    [GALLERY_IMAGE_URI, readFileSync('assets/icon.png', 'base64')]
  );
  const touchscreen = await createTouchscreen(page);

  for (const themeId of themeIdSchema.options) {
    await showPage(page, modulesPage, themeId);
    // A held fader, knob and pad show each theme's touched state.
    for (const [id, label] of ['Level', 'Cutoff', 'Snare'].entries()) {
      await touchscreen.press(id, await getPoint(page.getByLabel(label).first()));
    }
    await capture(`modules-${themeId}`);
    await touchscreen.cancelAll();
  }

  await showPage(page, backgroundsPage, 'default');
  await expect(page.getByLabel('Drive').first()).toBeVisible();
  await capture('modules-backgrounds');
  await showPage(page, extremesPage, 'default');
  await expect(page.getByLabel('Five steps')).toBeVisible();
  await capture('modules-extreme-sizes');
});
