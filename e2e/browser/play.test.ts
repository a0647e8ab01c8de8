import type { Page } from '@playwright/test';

import { createFixturePage } from '@tests/modularFixtures';
import { expect, getSentMessages, injectMessage, openApp, test } from '../support/app';
import { getButton } from '../support/editor';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { createTouchscreen, getPoint } from '../support/touch';

const getSlider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
const getLastMessage = async (page: Page) => (await getSentMessages(page)).at(-1);

async function dragFader(page: Page, fromY: number, toY: number) {
  const fader = getSlider(page, 'Fader 1');
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(await getPoint(fader, 0.5, fromY), await getPoint(fader, 0.5, toY));
}

test('acceptance 3: a fader on CC 7, channel 1, moved to the top sends B0 07 7F', async ({
  page,
}) => {
  await openApp(page, { open: 'modular' });
  await dragFader(page, 0.95, 0);
  await expect.poll(() => getLastMessage(page)).toBe('B0 07 7F');
  await expect(getSlider(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '127');
});

test('acceptance 5: slot 128 restores its values, and there is no slot 129', async ({ page }) => {
  await openApp(page, { open: 'modular', plan: 'pro' });
  await dragFader(page, 0.95, 0);
  await chooseMenuAction(page, 'Presets');
  await getButton(page, 'Store in slot 128').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Loud');
  await getButton(page, 'Store').click();
  await expect(getButton(page, 'Store in slot 129')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await dragFader(page, 0.05, 1);
  await expect(getSlider(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '0');

  await chooseMenuAction(page, 'Presets');
  await getButton(page, 'Recall slot 128: Loud').click();
  await getButton(page, 'Back').click();
  await expect(getSlider(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '127');
  expect(await getLastMessage(page)).toBe('B0 07 7F');
});

test('the second tap of a double tap in a sheet does not play the control below it', async ({
  page,
}) => {
  await openApp(page, { open: 'modular', plan: 'pro', starter: 'strings' });
  await changeOpenedController(page, {
    presets: [{ id: 'verse', slot: 1, name: 'Verse', values: {} }],
  });
  await getButton(page, 'Choose a preset').tap();
  const recallButton = getButton(page, 'Recall Verse');
  await recallButton.tap({ trial: true });
  const point = await getPoint(recallButton, 0.2);
  const touchscreen = await createTouchscreen(page);
  // On a busy machine, two taps could be further apart than a double tap.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await touchscreen.tap(point);
  await expect(recallButton).toBeHidden();
  await touchscreen.tap(point);
  await page.clock.resume();
  await touchscreen.tap(await getPoint(page.getByRole('switch', { name: 'Legato' })));
  await expect.poll(() => getSentMessages(page)).toEqual(['90 00 64', '80 00 00']);
});

test('page tabs show their whole names where there is room', async ({ page }) => {
  await openApp(page, { open: 'modular', plan: 'pro' });
  const names = ['Oscillators', 'Modulation', 'Arpeggiator'];
  await changeOpenedController(page, { pages: names.map((name) => createFixturePage(name, [])) });
  for (const name of names) {
    const label = page.getByRole('tab', { name }).getByText(name);
    await expect(label).toBeInViewport({ ratio: 0.99 });
    expect(await label.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  }
});

test('feedback moves a fader and is not echoed', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  await expect(getSlider(page, 'Fader 1')).toBeVisible();
  await injectMessage(page, [0xb0, 7, 100]);
  await expect(getSlider(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '100');
  expect(await getSentMessages(page)).toEqual([]);
});

test('values survive leaving and reopening, which sends nothing', async ({ page }) => {
  await openApp(page, { open: 'modular' });
  await expect(getSlider(page, 'Fader 1')).toBeVisible();
  await injectMessage(page, [0xb0, 7, 100]);
  await getButton(page, 'Back').click();
  await expect
    .poll(() => page.evaluate(() => devHarness.storage.readValues(['live/dev-controller'])))
    .toEqual([expect.stringContaining('[100]')]);
  await openApp(page);
  await page.getByText('Test Surface').click();
  await expect(getSlider(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '100');
  expect(await getSentMessages(page)).toEqual([]);
});

test('a cancel ends the notes of ten fingers', async ({ page }) => {
  await openApp(page, { open: 'modular', starter: 'poly-synth' });
  const touchscreen = await createTouchscreen(page);
  const keyNames = ['C2', 'D2', 'E2', 'F2', 'G2', 'A2', 'B2', 'C3', 'D3', 'E3'];
  for (const [id, name] of keyNames.entries()) {
    await touchscreen.press(id, await getPoint(getButton(page, `Keys ${name}`), 0.5, 0.9));
  }
  await touchscreen.cancelAll();
  const listStatuses = async () => (await getSentMessages(page)).map((hex) => hex.slice(0, 2));
  await expect.poll(listStatuses).toEqual([...Array(10).fill('90'), ...Array(10).fill('80')]);
});

test('a second finger changes the page, which ends the held note', async ({ page }) => {
  await openApp(page, { open: 'modular', starter: 'mono-lead' });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(1, await getPoint(getButton(page, 'Keys C3'), 0.5, 0.95));
  await touchscreen.tap(await getPoint(page.getByRole('tab', { name: 'Effects' })));
  await expect(getSlider(page, 'Delay mix')).toBeVisible();
  expect(await getSentMessages(page)).toEqual(['90 3C 7F', '80 3C 00']);
});

test('a Program Change selects a page', async ({ page }) => {
  await openApp(page, { open: 'modular', plan: 'pro', starter: 'mono-lead' });
  await changeOpenedController(page, { controller: { programChangeTarget: 'page' } });
  await expect(getSlider(page, 'Cutoff')).toBeVisible();
  await injectMessage(page, [0xc0, 1]);
  await expect(getSlider(page, 'Delay mix')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('a wide page suggests turning the device until it is turned', async ({ page }) => {
    await openApp(page, { open: 'modular', starter: 'poly-synth' });
    await expect(page.getByText('Too small? Turn your device.')).toBeVisible();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByText('Controls too small?')).toBeVisible();
  });

  test('zoom makes the narrowest fader a full touch target', async ({ page }) => {
    await openApp(page, { open: 'modular', starter: 'poly-synth' });
    await getButton(page, 'Zoom in').click();
    await expect
      .poll(async () => (await getSlider(page, 'Osc 1').boundingBox())?.width)
      .toBeGreaterThanOrEqual(44);
  });

  test('the overview pans to a control that then plays', async ({ page }) => {
    await openApp(page, { open: 'modular', starter: 'poly-synth' });
    await getButton(page, 'Zoom in').click();
    const touchscreen = await createTouchscreen(page);
    await touchscreen.tap(await getPoint(page.getByTestId('page-overview'), 0.95, 0.6));
    await expect(getButton(page, 'G6')).toBeInViewport({ ratio: 0.99 });
    await touchscreen.tap(await getPoint(getButton(page, 'G6'), 0.5, 0.05));
    await expect.poll(() => getSentMessages(page)).toContain('90 37 7F');
  });
});

test('a page that a Program Change selects scrolls its tab into view', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, { plan: 'pro', open: 'modular' });
  const pages = Array.from({ length: 12 }, (_, index) =>
    createFixturePage(`Song ${index + 1}`, [])
  );
  await changeOpenedController(page, { pages, controller: { programChangeTarget: 'page' } });
  const lastTab = page.getByRole('tab', { name: 'Song 12' });
  await expect(lastTab).toBeAttached();
  await injectMessage(page, [0xc0, 11]);
  await expect(lastTab).toBeInViewport({ ratio: 0.9 });
});
