import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, test } from '../support/app';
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
  test(`a new performer builds, plays and reopens a synthesizer on a ${viewportName}`, async ({
    page,
  }) => {
    test.slow();
    const isPhone = viewportName === 'phone';
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await openApp(page);
    const touchscreen = await createTouchscreen(page);

    await test.step('build, connect and play', async () => {
      await buildSynthesizer(page, isPhone);
      await playFromEditor(page);
      await getButton(page, 'Choose a port').tap();
      await choosePort(page, 'Monitor');
      await getButton(page, 'Back').tap();
      await dragFaderToTop(page, getFader(page));
      await expect.poll(() => getLastMessage(page)).toBe('B0 4A 7F');
    });

    await test.step('buy PRO from a lock and add a page', async () => {
      await chooseMenuAction(page, 'Edit');
      await buyProAndAddPage(page, isPhone);
      await playFromEditor(page);
      await touchscreen.tap(await getPoint(getButton(page, 'Pad 1')));
      await expect.poll(() => getLastMessage(page)).toBe('80 24 00');
      await page.getByRole('tab', { name: 'Main' }).tap();
    });

    await test.step('store and recall presets', async () => {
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

    await test.step('write notes', async () => {
      await chooseMenuAction(page, 'Notes');
      await getButton(page, 'Write notes').tap();
      await getField(page, 'Controller notes').fill('Load bank A.');
      await getButton(page, 'Save').tap();
      await getButton(page, 'Back').tap();
      await getButton(page, 'Back').tap();
    });

    await test.step('find everything after a restart', async () => {
      await openApp(page);
      await getButton(page, /^(Open )?My Controller/).tap();
      await expect(getButton(page, 'Preset 1: Open')).toBeVisible();
      await expect(getFader(page)).toHaveAttribute('aria-valuenow', '127');
      expect(await getSentMessages(page)).toEqual([]);
      await chooseMenuAction(page, 'Notes');
      await expect(page.getByText('Load bank A.')).toBeVisible();
    });
  });
}
