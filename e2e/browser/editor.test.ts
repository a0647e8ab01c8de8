import type { Page } from '@playwright/test';

import type { DevOptions } from '@dev/createDevServices';
import { expect, getSentMessages, injectMessage, openApp, test } from '../support/app';
import { choosePort, openConnections } from '../support/connections';
import {
  buildFader,
  chooseEventType,
  createBlankController,
  getButton,
  getDraftModules,
  getField,
  playFromEditor,
} from '../support/editor';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { createTouchscreen, getPoint } from '../support/touch';

async function openEditor(page: Page, options: DevOptions = {}) {
  await openApp(page, { open: 'modular', screen: 'Editor', ...options });
  await expect(getButton(page, 'Fader 1')).toBeVisible();
  const touchscreen = await createTouchscreen(page);
  const selectModule = async (name: string) =>
    touchscreen.tap(await getPoint(getButton(page, name)));
  return { touchscreen, selectModule };
}

test('a fader built on a fresh install and set to CC 7 sends B0 07 7F', async ({ page }) => {
  await openApp(page);
  await createBlankController(page);
  await buildFader(page, { type: 'Control Change', number: 7, label: 'Volume' });
  await expect(page.getByRole('img', { name: 'Sends B0 07 00' })).toBeVisible();
  await playFromEditor(page);
  await openConnections(page);
  await choosePort(page, 'Monitor');
  await getButton(page, 'Back').tap();

  const fader = page.getByRole('slider', { name: 'Volume' });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(await getPoint(fader, 0.5, 0.9), await getPoint(fader, 0.5, -0.1));
  await expect.poll(async () => (await getSentMessages(page)).at(-1)).toBe('B0 07 7F');
});

test('acceptance 4: selecting Retro on Essential shows a lock prompt and keeps the theme', async ({
  page,
}) => {
  await openEditor(page);
  await getButton(page, 'Default theme').tap();
  await page.getByRole('radio', { name: 'Retro' }).tap();
  await expect(page.getByText('Retro theme: part of the PRO plan')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Default theme')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('a drag moves a module without a React commit until the finger lifts', async ({ page }) => {
  await trackReactCommits(page);
  const { touchscreen } = await openEditor(page, { modules: 4 });
  const start = await getPoint(getButton(page, 'Fader 1'));
  await touchscreen.press(0, start);
  await touchscreen.move({ 0: { x: start.x + 100, y: start.y + 100 } });
  const { count } = await getReactCommits(page);
  await touchscreen.move({ 0: { x: start.x + 300, y: start.y + 200 } }, 12);
  expect((await getReactCommits(page)).count).toBe(count);
  await touchscreen.lift(0);
  await expect.poll(async () => (await getDraftModules(page))[0].x).toBeGreaterThan(30);
});

test('a typed label renders a small part of the Editor', async ({ page }) => {
  await trackReactCommits(page);
  const { selectModule } = await openEditor(page);
  await selectModule('Fader 1');
  await getField(page, 'Label').fill('Cut');
  await expect(getButton(page, 'Cut')).toBeVisible();
  const { renderCount } = await getReactCommits(page);
  await getField(page, 'Label').fill('Cutoff');
  await expect(getButton(page, 'Cutoff')).toBeVisible();
  // The whole screen has about 900 components.
  expect((await getReactCommits(page)).renderCount - renderCount).toBeLessThan(250);
});

test('a double tap on Delete page deletes one page', async ({ page }) => {
  await openApp(page, { open: 'modular', screen: 'Editor', plan: 'pro', storage: 'memory' });
  for (let count = 0; count < 2; count++) await getButton(page, 'Add page').tap();
  const touchscreen = await createTouchscreen(page);
  const point = await getPoint(getButton(page, 'Delete page'));
  // The clock stands still, so a busy machine cannot separate the taps.
  await page.evaluate(() => {
    const timeMs = devHarness.clock.getTimeMs();
    devHarness.clock.getTimeMs = () => timeMs;
  });
  await touchscreen.tap(point);
  await expect(page.getByRole('tab', { name: 'Page 3' })).toBeHidden();
  await touchscreen.tap(point);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('tab', { name: 'Page 2' })).toBeVisible();
});

test('a dragged panel takes its knob along', async ({ page }) => {
  await openApp(page);
  await createBlankController(page);
  await getButton(page, 'Add Panel').tap();
  await getButton(page, 'Add Knob').tap();
  const [panel, knob] = await getDraftModules(page);
  const touchscreen = await createTouchscreen(page);
  const start = await getPoint(getButton(page, 'Panel 1'), 0.7, 0.7);
  await touchscreen.tap(start);
  await expect(page.getByRole('heading', { name: 'Panel 1' })).toBeVisible();
  await touchscreen.drag(start, { x: start.x + 200, y: start.y });
  await expect.poll(async () => (await getDraftModules(page))[0].x).toBeGreaterThan(panel.x);
  const [movedPanel, movedKnob] = await getDraftModules(page);
  expect(movedKnob.x - knob.x).toBe(movedPanel.x - panel.x);
});

test('a module dragged from the palette is added once, where it is dropped', async ({ page }) => {
  const { touchscreen } = await openEditor(page);
  const target = await getPoint(page.getByTestId('editor-canvas'), 0.7, 0.5);
  await touchscreen.drag(await getPoint(getButton(page, 'Add Knob')), target, 12);
  const center = await getPoint(getButton(page, 'Knob 1'));
  expect(Math.hypot(center.x - target.x, center.y - target.y)).toBeLessThan(20);
  expect(await getDraftModules(page)).toHaveLength(2);
});

test('a pinch zooms the page', async ({ page }) => {
  const { touchscreen } = await openEditor(page);
  const center = await getPoint(page.getByTestId('editor-canvas'));
  await touchscreen.press(0, { x: center.x - 50, y: center.y });
  await touchscreen.press(1, { x: center.x + 50, y: center.y });
  await touchscreen.move({
    0: { x: center.x - 100, y: center.y },
    1: { x: center.x + 100, y: center.y },
  });
  await touchscreen.lift(1);
  await touchscreen.lift(0);
  await expect(getButton(page, /Zoom is 14\d%/)).toBeVisible();
});

test('Make a row repeats a fader on ascending CCs', async ({ page }) => {
  const { selectModule } = await openEditor(page);
  await selectModule('Fader 1');
  await getButton(page, 'Make a row').tap();
  await getField(page, 'Modules in the row').fill('4');
  await getButton(page, 'Make row').tap();
  await expect(getButton(page, 'Fader 4')).toBeVisible();
  expect((await getDraftModules(page)).map(({ events }) => events[0].number)).toEqual([
    7, 8, 9, 10,
  ]);
});

test('Learn takes the NRPN that the instrument sends', async ({ page }) => {
  const { selectModule } = await openEditor(page, { plan: 'pro' });
  await selectModule('Fader 1');
  await getButton(page, 'Learn').tap();
  await expect(page.getByText(/^Listening/)).toBeVisible();
  await injectMessage(page, [0xb1, 99, 1, 98, 32, 6, 64, 38, 0]);
  await expect(getField(page, 'Parameter')).toHaveValue('160');
  await expect(getField(page, 'Channel')).toHaveValue('2');
});

test('Save lists an invalid event and jumps to it', async ({ page }) => {
  const { selectModule } = await openEditor(page, { plan: 'pro', modules: 2 });
  await selectModule('Fader 1');
  await chooseEventType(page, 'SysEx');
  await getField(page, 'Bytes in hex').fill('F0 80 F7');
  await selectModule('Fader 2');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Fader 1 · event 1, SysEx').tap();
  await expect(getField(page, 'Bytes in hex')).toHaveValue('F0 80 F7');
  await expect(page.getByRole('alert').filter({ hasText: '80 is too high' })).toBeInViewport();
});

test('a draft that is kept on leaving is there after a restart', async ({ page }) => {
  await openApp(page);
  await createBlankController(page);
  await getButton(page, 'Add Knob').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep as a draft').tap();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('draft/'))
  );
  await openApp(page);
  await getButton(page, /^Actions for/).tap();
  await getButton(page, /^Edit/).tap();
  await expect(getButton(page, 'Knob 1')).toBeVisible();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
});

test('on a phone the selected module stays visible above the inspector', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { selectModule } = await openEditor(page, { modules: 200 });
  await selectModule('Fader 200');
  await expect(page.getByRole('heading', { name: 'Fader 200' })).toBeVisible();
  await expect(getButton(page, 'Fader 200')).toBeInViewport({ ratio: 0.99 });
});

test('on a phone a drag on the grabber enlarges the inspector', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { touchscreen, selectModule } = await openEditor(page);
  await selectModule('Fader 1');
  const start = await getPoint(getButton(page, 'Enlarge the inspector'));
  await touchscreen.drag(start, { x: start.x, y: start.y - 80 });
  expect((await getPoint(getButton(page, 'Shrink the inspector'))).y).toBeLessThan(start.y - 150);
});
