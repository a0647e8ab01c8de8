import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, test } from '../support/app';
import { getButton } from '../support/editor';
import { createTouchscreen, getPoint } from '../support/touch';

const getFader = (page: Page) => page.getByRole('slider', { name: 'Fader 1', exact: true });

test('Panic works while another finger holds a fader', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(1, await getPoint(getFader(page)));
  await touchscreen.tap(await getPoint(getButton(page, 'Panic')));
  await expect.poll(() => getSentMessages(page)).toContain('B0 7B 00');
});

test('the status turns red when the port is lost, and nothing is queued', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  const touchscreen = await createTouchscreen(page);
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(getButton(page, 'Connection: Port lost')).toBeVisible();
  await touchscreen.drag(
    await getPoint(getFader(page), 0.5, 0.8),
    await getPoint(getFader(page), 0.5, 0.2)
  );
  await page.evaluate(() => devHarness.midi.restorePort());
  await expect(getButton(page, 'Connection: Monitor')).toBeVisible();
  expect(await getSentMessages(page)).toEqual([]);
});

test('one tap switches to the previous controller', async ({ page }) => {
  await openApp(page, { open: 'grid', library: 1 });
  await getButton(page, 'Switch to Controller 1').click();
  await expect(getFader(page)).toBeVisible();
  await expect(getButton(page, 'Switch to Friday Set')).toBeVisible();
});

test('the performance lock disables Back', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  await getButton(page, 'Performance lock').click();
  await expect(getButton(page, 'Back')).toBeDisabled();
});

test('two controllers side by side take touches at once', async ({ page }) => {
  await openApp(page, { open: 'daw', library: 1 });
  await getButton(page, 'Studio Mix menu').click();
  await page.getByRole('button', { name: 'Open Controller 1 side by side' }).click();
  await expect(getFader(page)).toHaveCount(2);

  const [dawFader, modularFader] = [getFader(page).first(), getFader(page).last()];
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(1, await getPoint(dawFader, 0.5, 0.95));
  await touchscreen.press(2, await getPoint(modularFader, 0.5, 0.9));
  await touchscreen.move({
    1: await getPoint(dawFader, 0.5, -0.1),
    2: await getPoint(modularFader, 0.5, -0.1),
  });
  await expect
    .poll(() => getSentMessages(page))
    .toEqual(expect.arrayContaining(['E0 7F 7F', 'B0 07 7F']));
});

test('a tab in the strip can be chosen by touch', async ({ page }) => {
  await openApp(page, { open: 'grid' });
  const tab = page.getByRole('tab', { name: 'Note' });
  await tab.tap();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
