import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, openSharedPage, test } from '../support/app';
import { choosePort, dragFaderToTop } from '../support/connections';
import { createBlankController, getButton, getField, playFromEditor } from '../support/editor';
import { chooseMenuAction } from '../support/play';
import { VIEWPORTS } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const getLastMessage = async (page: Page) => (await getSentMessages(page)).at(-1);
const getFader = (page: Page) => page.getByRole('slider', { name: 'Cutoff' });

async function addModule(page: Page, isPhone: boolean, kindName: string) {
  if (isPhone) await getButton(page, 'Add a module').tap();
  await getButton(page, `Add ${kindName}`).tap();
}

async function buildSynthesizer(page: Page, isPhone: boolean) {
  await createBlankController(page);
  await addModule(page, isPhone, 'Fader');
  await getField(page, 'Number').fill('74');
  if (isPhone) await page.getByRole('tab', { name: 'Look' }).tap();
  await getField(page, 'Label').fill('Cutoff');
  await addModule(page, isPhone, 'Knob');
  await addModule(page, isPhone, 'Keyboard');
}

async function buyProAndAddPage(page: Page, isPhone: boolean) {
  if (isPhone) await getButton(page, 'Page settings').tap();
  // A scroll event cancels a press, so the row is in view before the tap starts.
  await getButton(page, /^Add a page/).scrollIntoViewIfNeeded();
  await getButton(page, /^Add a page/).tap();
  await getButton(page, /^Unlock PRO for/).tap();
  await expect(page.getByRole('tab', { name: 'Page 2' })).toBeVisible();
  await addModule(page, isPhone, 'Pad');
}

async function storePreset(page: Page, name: string) {
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Store').tap();
}

for (const viewportName of ['tablet', 'phone'] as const) {
  test.describe(`a new performer on a ${viewportName}`, () => {
    // Each test continues where the previous one ended.
    test.describe.configure({ mode: 'serial' });
    const isPhone = viewportName === 'phone';
    let page: Page;
    let closePage: () => Promise<void>;
    let touchscreen: Awaited<ReturnType<typeof createTouchscreen>>;

    test.beforeAll(async ({ browser }) => {
      ({ page, closePage } = await openSharedPage(browser));
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await openApp(page);
      touchscreen = await createTouchscreen(page);
    });

    test.afterAll(() => closePage());

    test('builds a synthesizer that plays', async () => {
      await buildSynthesizer(page, isPhone);
      await playFromEditor(page);
      await getButton(page, 'Choose a port').tap();
      await choosePort(page, 'Monitor');
      await getButton(page, 'Back').tap();
      await dragFaderToTop(page, getFader(page));
      await expect.poll(() => getLastMessage(page)).toBe('B0 4A 7F');
    });

    test('buys PRO from a lock to add a page', async () => {
      await chooseMenuAction(page, 'Edit');
      await buyProAndAddPage(page, isPhone);
      await playFromEditor(page);
      await touchscreen.tap(await getPoint(getButton(page, 'Pad 1')));
      await expect.poll(() => getLastMessage(page)).toBe('80 24 00');
      await page.getByRole('tab', { name: 'Main' }).tap();
    });

    test('stores and recalls presets', async () => {
      await chooseMenuAction(page, 'Presets');
      await getButton(page, 'Store in slot 1').tap();
      await storePreset(page, 'Open');
      await getButton(page, 'Back').tap();
      const fader = getFader(page);
      await touchscreen.drag(await getPoint(fader, 0.5, 0.1), await getPoint(fader, 0.5, 1.2));
      await getButton(page, 'Preset 1: Open').tap();
      await getButton(page, 'Store new').tap();
      await storePreset(page, 'Closed');
      await getButton(page, 'Previous preset').tap();
      await expect(fader).toHaveAttribute('aria-valuenow', '127');
    });

    test('writes notes', async () => {
      await chooseMenuAction(page, 'Notes');
      await getButton(page, 'Write notes').tap();
      await getField(page, 'Controller notes').fill('Load bank A.');
      await getButton(page, 'Save').tap();
      await expect(getField(page, 'Controller notes')).toBeHidden();
      await getButton(page, 'Back').tap();
      await getButton(page, 'Back').tap();
    });

    test('finds the preset and its values after a restart, which sends nothing', async () => {
      await openApp(page);
      await getButton(page, /^(Open )?My Controller/).tap();
      await expect(getButton(page, 'Preset 1: Open')).toBeVisible();
      await expect(getFader(page)).toHaveAttribute('aria-valuenow', '127');
      expect(await getSentMessages(page)).toEqual([]);
    });

    test('finds the notes after the restart', async () => {
      await chooseMenuAction(page, 'Notes');
      await expect(page.getByText('Load bank A.')).toBeVisible();
    });
  });
}
