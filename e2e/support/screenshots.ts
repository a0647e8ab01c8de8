import type { Page } from '@playwright/test';

import { expect, test } from './app';
import { findLayoutProblems } from './layoutProblems';

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  narrow: { width: 320, height: 640 },
  largeTablet: { width: 1376, height: 1032 },
};

export type ViewportName = keyof typeof VIEWPORTS;

interface Variant {
  name: string;
  viewportName: ViewportName;
  fontScale?: number;
}

const VARIANTS: Variant[] = [
  ...Object.keys(VIEWPORTS).map((name) => ({ name, viewportName: name as ViewportName })),
  { name: 'phoneLargeText', viewportName: 'phone', fontScale: 2 },
  { name: 'tabletLargeText', viewportName: 'tablet', fontScale: 2 },
];

/** Long enough for a sheet to slide in and for the canvas to draw. */
const ANIMATION_TIMEOUT_MS = 700;

/** Adds the dev entry's `fontScale` parameter to every later page load. */
function setFontScale(page: Page, fontScale: number) {
  return page.addInitScript((value) => {
    const url = new URL(location.href);
    url.searchParams.set('fontScale', value);
    history.replaceState(null, '', url);
  }, `${fontScale}`);
}

/**
 * Defines one test per variant, tagged with its name (`--grep @phone$`). `runSteps` drives the app
 * and calls `capture` in each state, which writes `screenshots/<variant>/<state>.png` and checks
 * the layout.
 */
export function defineScreenshots(
  title: string,
  runSteps: (
    page: Page,
    capture: (stateName: string) => Promise<void>,
    viewportName: ViewportName
  ) => Promise<void>
) {
  for (const { name, viewportName, fontScale } of VARIANTS) {
    test(`${title} @${name}`, async ({ page }) => {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      if (fontScale) await setFontScale(page, fontScale);
      const problems: string[] = [];
      const capture = async (stateName: string) => {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        // Previews are drawn one at a time.
        await expect(page.getByLabel('Loading preview').filter({ visible: true })).toHaveCount(0);
        await page.screenshot({ path: `screenshots/${name}/${stateName}.png` });
        for (const problem of await findLayoutProblems(page)) {
          problems.push(`${stateName}: ${problem}`);
        }
      };
      await runSteps(page, capture, viewportName);
      expect(problems).toEqual([]);
    });
  }
}
