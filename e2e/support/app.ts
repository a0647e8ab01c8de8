import { test as baseTest, type Browser, expect, type Page } from '@playwright/test';

import type { DevOptions, DevServices } from '@dev/createDevServices';
import { formatHex } from '@/core/protocols/midi/hex';
import type { AppStores } from '@/stores/appStores';

declare global {
  var devHarness: DevServices & { stores: AppStores };
}

/** Returns an array that receives each uncaught error of `page`. */
function collectPageErrors(page: Page) {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  return pageErrors;
}

/** Playwright's `test`, failing also when the page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = collectPageErrors(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** One page for a group of tests with a long set-up. `closePage` fails if the page has thrown. */
export async function openSharedPage(browser: Browser) {
  const page = await browser.newPage();
  const pageErrors = collectPageErrors(page);
  async function closePage() {
    await page.close();
    expect(pageErrors).toEqual([]);
  }
  return { page, closePage };
}

/** Loads the dev entry with `options` as its query parameters. */
export async function openApp(page: Page, options: DevOptions = {}) {
  const query = new URLSearchParams(
    Object.entries(options).map(([key, value]) => [key, `${value}`])
  );
  await page.goto(`/?${query}`);
  await page.waitForFunction(
    () => globalThis.devHarness?.stores.startup.getState().status === 'ready'
  );
}

/** What the app has sent to the fake ports, as hex such as `B0 07 7F`. */
export async function getSentMessages(page: Page) {
  return (await page.evaluate(() => devHarness.midi.sentMessages)).map(formatHex);
}

export function injectMessage(page: Page, bytes: ArrayLike<number>) {
  return page.evaluate((message) => devHarness.midi.injectMessage(message), Array.from(bytes));
}
