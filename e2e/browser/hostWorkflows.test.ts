import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp, test } from '../support/app';
import { choosePort, pressButton } from '../support/connections';
import { createDawTouches, expectText, getControl, getControlValue } from '../support/daw';
import { VIEWPORTS } from '../support/screenshots';

// Without a GPU, redrawing pulsing pads on every frame slows the whole page.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** From a fresh install, presses `buttonNames` in the New flow and connects to `portName`. */
async function createConnectedController(page: Page, buttonNames: RegExp[], portName: string) {
  await openApp(page);
  for (const name of [/^New/, ...buttonNames]) {
    await page.getByRole('button', { name }).first().tap();
  }
  await pressButton(page, 'Choose port');
  await choosePort(page, portName);
  await pressButton(page, 'Back');
  return createDawTouches(page);
}

for (const viewportName of ['tablet', 'phone'] as const) {
  test.describe(viewportName, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    test('a new user mixes the second bank of the Demo DAW', async ({ page }) => {
      const touches = await createConnectedController(page, [/^DAW/, /^Logic Pro/], 'Demo DAW');
      await expectText(page, 'Display 1', /^Kick/);
      await touches.tapControl('Bank Right');
      await expectText(page, 'Display 1', /^Tom1/);
      const initialValue = await getControlValue(page, 'Fader 1');
      await touches.dragControl('Fader 1', -60);
      await expect.poll(() => getControlValue(page, 'Fader 1')).toBeLessThan(initialValue);
      await touches.tapControl('Mute 2');
      await expect(getControl(page, 'Mute 2')).toBeChecked();
    });

    test('a new user launches a clip and mixes in the Demo Clip Host', async ({ page }) => {
      const touches = await createConnectedController(page, [/^Grid/], 'Demo Clip Host');
      await expect(getControl(page, 'Pad row 8 column 1')).toBeChecked();
      await touches.tapControl('Pad row 8 column 1');
      await expectText(page, 'Pad row 8 column 1', 'Playing');
      await page.getByRole('tab', { name: 'Mixer' }).tap();
      await expect(getControl(page, 'Fader 1')).toHaveAttribute('aria-valuenow', '108');
      await touches.dragControl('Fader 1', -60);
      await expect.poll(() => getControlValue(page, 'Fader 1')).toBeLessThan(108);
    });

    test('a new user turns the grid for Logic Pro in the set-up steps', async ({ page }) => {
      const touches = await createConnectedController(page, [/^Grid/], 'Monitor');
      await pressButton(page, 'Show steps');
      await page.getByRole('tab', { name: 'Logic Pro' }).tap();
      await page.getByRole('tab', { name: '90° right' }).tap();
      await pressButton(page, 'Done');
      await expect(page.getByRole('dialog')).toBeHidden();
      await touches.tapControl('Pad row 1 column 1');
      await expect.poll(() => getSentMessages(page)).toContain('90 12 7F');
    });
  });
}

test('the octave that the arrows chose survives a restart', async ({ page }) => {
  const touches = await createConnectedController(page, [/^Grid/], 'Monitor');
  await page.getByRole('tab', { name: 'Note' }).tap();
  await expectText(page, 'Pad row 1 column 1', 'C1');
  await touches.tapControl('Up');
  await expectText(page, 'Pad row 1 column 1', 'C2');
  await pressButton(page, 'Back');
  await expect(page.getByText('1 / 4')).toBeVisible();

  await openApp(page);
  await page.getByRole('button', { name: /^Grid/ }).first().tap();
  await page.getByRole('tab', { name: 'Note' }).tap();
  await expectText(page, 'Pad row 1 column 1', 'C2');
});

test('after a restart the notice joins the network session in one tap', async ({ page }) => {
  await openApp(page, { open: 'daw', port: 'none', screen: 'ControllerConnections' });
  await page.getByRole('switch', { name: 'Network MIDI' }).click();
  await pressButton(page, 'Join Studio Mac');
  await choosePort(page, 'Studio Mac');
  await page.evaluate(() => devHarness.stores.storage.getState().retryWrites());

  await openApp(page);
  await pressButton(page, 'Studio Mix');
  await pressButton(page, 'Join session');
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
});
