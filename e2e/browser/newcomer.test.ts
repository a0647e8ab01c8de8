import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, test } from '../support/app';
import { dragFaderToTop } from '../support/connections';
import { getButton } from '../support/editor';
import { VIEWPORTS } from '../support/screenshots';

const MAX_TAP_COUNT = 10;
/** The names of the device list, an event's device, an action and the SysEx chips. */
const ADVANCED_NAME = /"(Devices|Add device|To: |Action\b|Type: Action|Byte \d|Add a byte).*/g;

const PATHS = {
  'tablet, blank page': { size: 'tablet', buttonNames: ['Blank', 'Add Fader', 'Play'] },
  'phone, blank page': {
    size: 'phone',
    buttonNames: ['Blank', 'Add a module', 'Add Fader', 'Play'],
  },
  'tablet, starter': { size: 'tablet', buttonNames: ['Stem Mixer'] },
  'phone, starter': { size: 'phone', buttonNames: ['Pocket Synth'] },
} as const;

/** Counts every touch of the page in `globalThis.touchCount`. */
async function openWithOneCable(page: Page) {
  await openApp(page);
  await page.evaluate(() => {
    const { midi } = devHarness;
    for (const { name } of midi.listPorts()) if (name !== 'Monitor') midi.dropPort(name);
    globalThis.touchCount = 0;
    addEventListener('touchstart', () => globalThis.touchCount++, { capture: true });
  });
}

/** Returns the accessibility tree of each screen on the way. */
async function playFirstFader(page: Page, buttonNames: readonly string[]) {
  const snapshots: string[] = [];
  for (const name of ['New', 'Modular', ...buttonNames]) {
    await getButton(page, name).waitFor();
    snapshots.push(await page.locator('body').ariaSnapshot());
    await getButton(page, name).tap();
  }
  await expect(getButton(page, 'Connection: Monitor')).toBeVisible();
  await dragFaderToTop(page, page.getByRole('slider').first());
  return [...snapshots, await page.locator('body').ariaSnapshot()];
}

for (const [name, { size, buttonNames }] of Object.entries(PATHS)) {
  test.describe(`a newcomer with one cable (${name})`, () => {
    test.use({ viewport: VIEWPORTS[size] });
    test.beforeEach(({ page }) => openWithOneCable(page));

    test('has a fader sending within ten taps', async ({ page }) => {
      await playFirstFader(page, buttonNames);
      await expect.poll(async () => (await getSentMessages(page)).at(-1)).toMatch(/^B0 .. 7F$/);
      expect(await page.evaluate(() => globalThis.touchCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
    });

    test('meets no device list, action or chip', async ({ page }) => {
      const snapshots = await playFirstFader(page, buttonNames);
      expect(snapshots.join('\n').match(ADVANCED_NAME)).toBeNull();
    });
  });
}
