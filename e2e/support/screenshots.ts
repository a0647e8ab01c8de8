import type { Page } from '@playwright/test';

import { expect, test } from './app';

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  narrow: { width: 320, height: 640 },
  largeTablet: { width: 1376, height: 1032 },
};

export type ViewportName = keyof typeof VIEWPORTS;

/** Long enough for a sheet to slide in and for the canvas to draw. */
const ANIMATION_TIMEOUT_MS = 700;

/**
 * Defines one test per viewport, tagged with its name (`--grep @phone`). `runSteps` drives the app
 * and calls `capture` in each state, which writes `screenshots/<viewport>/<state>.png`.
 */
export function defineScreenshots(
  title: string,
  runSteps: (
    page: Page,
    capture: (stateName: string) => Promise<void>,
    viewportName: ViewportName
  ) => Promise<void>
) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    test(`${title} @${viewportName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      const capture = async (stateName: string) => {
        // Previews are drawn one at a time.
        await expect(page.getByLabel('Loading preview').filter({ visible: true })).toHaveCount(0);
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: `screenshots/${viewportName}/${stateName}.png` });
      };
      await runSteps(page, capture, viewportName as ViewportName);
    });
  }
}
