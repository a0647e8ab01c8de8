import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';
import { getButton } from '../support/editor';

const SAMPLED_FRAME_COUNT = 20;

/** Runs `trigger`, and counts the different transforms and opacities of the element that moved most. */
async function countMotionSteps(page: Page, trigger: () => Promise<unknown>) {
  const stepsByElement = await page.evaluateHandle(() => {
    const steps = new Map<Node, Set<string>>();
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const { transform, opacity } = (target as HTMLElement).style;
        steps.set(target, (steps.get(target) ?? new Set<string>()).add(`${transform} ${opacity}`));
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return steps;
  });
  await trigger();
  return stepsByElement.evaluate(async (steps, frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
    return Math.max(0, ...[...steps.values()].map((values) => values.size));
  }, SAMPLED_FRAME_COUNT);
}

const showSkeleton = (page: Page) =>
  page.evaluate(() => devHarness.stores.startup.setState({ status: 'loading' }));

async function toggleHaptics(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Haptics' }).tap();
}

const MOTION_TRIGGERS: Record<string, (page: Page) => Promise<unknown>> = {
  'a sheet': (page) => getButton(page, 'Actions for Controller 1').tap(),
  'the tab indicator and a switch': toggleHaptics,
  'the loading skeleton': showSkeleton,
};

test('the loading skeleton pulses without reduced motion', async ({ page }) => {
  await openApp(page);
  expect(await countMotionSteps(page, () => showSkeleton(page))).toBeGreaterThan(2);
});

for (const [name, trigger] of Object.entries(MOTION_TRIGGERS)) {
  test(`reduced motion, turned on after launch, stops ${name}`, async ({ page }) => {
    await openApp(page, { library: 1, modules: 1 });
    await page.getByTestId('preview-image').waitFor();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    // Two steps are the start and the end of a change.
    expect(await countMotionSteps(page, () => trigger(page))).toBeLessThanOrEqual(2);
  });
}

test('keyboard focus stays inside a sheet', async ({ page }) => {
  await openApp(page, { library: 1, modules: 1 });
  await getButton(page, 'Actions for Controller 1').tap();
  const sheet = page.getByRole('dialog');
  await getButton(page, 'Delete').focus();
  await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);
});

test('Escape closes a sheet and returns focus to its button', async ({ page }) => {
  await openApp(page, { library: 1, modules: 1 });
  const menuButton = getButton(page, 'Actions for Controller 1');
  await menuButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(menuButton).toBeFocused();
});
