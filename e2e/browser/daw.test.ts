import { parseHex } from '@/core/protocols/midi/hex';
import { expect, getSentMessages, injectMessage, openApp, test } from '../support/app';
import {
  addSecondPort,
  chooseDawAction,
  createDawTouches,
  expectText,
  getControl,
  getControlValue,
} from '../support/daw';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { VIEWPORTS } from '../support/screenshots';
import { getPoint } from '../support/touch';

test('acceptance 6: display SysEx "Vox" appears on strip 1', async ({ page }) => {
  await openApp(page, { open: 'daw' });
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
  await injectMessage(page, parseHex('F0 00 00 66 14 12 00 56 6F 78 F7'));
  await expectText(page, 'Display 1', 'Vox');
  await expect(page.getByText('Waiting for your DAW')).toBeHidden();
});

test('acceptance 7: fader 3 follows the host on the canvas, without an echo', async ({ page }) => {
  await openApp(page, { open: 'daw' });
  const fader = getControl(page, 'Fader 3');
  await expect(fader).toHaveAttribute('aria-valuenow', '0');
  const restingImage = await fader.screenshot();
  await injectMessage(page, parseHex('E2 00 60'));
  await expect(fader).toHaveAttribute('aria-valuenow', '12288');
  await expect.poll(async () => (await fader.screenshot()).equals(restingImage)).toBe(false);
  expect((await getSentMessages(page)).filter((hex) => !hex.startsWith('F0'))).toEqual([]);
});

test('two fingers move two faders, and a cancel ends both touches', async ({ page }) => {
  await openApp(page, { open: 'daw' });
  const touches = await createDawTouches(page);
  const first = await getPoint(getControl(page, 'Fader 1'));
  const second = await getPoint(getControl(page, 'Master fader'));
  await touches.press(0, first);
  await touches.press(1, second);
  await touches.move({ 0: { ...first, y: 1 }, 1: { ...second, y: 1 } });
  await touches.cancelAll();
  await expect
    .poll(() => getSentMessages(page))
    .toEqual(expect.arrayContaining(['90 68 7F', 'E0 7F 7F', '90 68 00', 'E8 7F 7F', '90 70 00']));
});

test('a phone pages through the strips and banks of the Demo DAW', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(page, { open: 'daw', port: 'Demo DAW' });
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', /^Kick/);
  await expect(getControl(page, 'Fader 5')).toHaveCount(0);
  await tapControl('Strips 5 to 8');
  await tapControl('Bank Right');
  await expectText(page, 'Display 5', /^Room/);
});

test('a phone in landscape switches its one row of strip buttons', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await openApp(page, { open: 'daw', port: 'Demo DAW' });
  const { tapControl } = await createDawTouches(page);
  await tapControl('Show Solo buttons');
  await tapControl('Solo 8');
  await expect(getControl(page, 'Solo 8')).toBeChecked();
});

test('playback with meters and timecode commits only in the accessibility layer', async ({
  page,
}) => {
  await trackReactCommits(page);
  await openApp(page, { open: 'daw', plan: 'pro', port: 'Demo DAW' });
  const { tapControl } = await createDawTouches(page);
  await tapControl('Play');
  await expectText(page, 'Meter 1', /^[1-9]/);
  const before = await getReactCommits(page);
  await expect
    .poll(async () => (await getReactCommits(page)).count)
    .toBeGreaterThan(before.count + 8);
  expect((await getReactCommits(page)).outsideAccessibilityLayerCount).toBe(
    before.outsideAccessibilityLayerCount
  );
});

test('a long press assigns a custom button, which then sends its own event', async ({ page }) => {
  await openApp(page, { open: 'daw', plan: 'pro' });
  const touches = await createDawTouches(page);
  await touches.press(0, await getPoint(getControl(page, 'F1')));
  await expect(page.getByText('Customize F1')).toBeVisible();
  await touches.lift(0);
  await page.getByLabel('Label', { exact: true }).fill('Talkback');
  await page.getByRole('button', { name: 'Save button' }).tap();
  // Under the lock a button sends on touch-down, however long the tap takes on a busy machine.
  await page.getByRole('button', { name: 'Performance lock' }).tap();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await touches.tapControl('Talkback');
  await expect
    .poll(async () => (await getSentMessages(page)).slice(1))
    .toEqual(['9F 36 7F', '8F 36 00']);
});

test('the surface is current after Template Settings covered it', async ({ page }) => {
  await openApp(page, { open: 'daw' });
  await chooseDawAction(page, 'Template Settings');
  await expect(page.getByRole('switch', { name: /Extender/ })).toBeVisible();
  await injectMessage(page, parseHex('E0 00 40'));
  await page.getByRole('button', { name: 'Back' }).last().tap();
  await expect.poll(() => getControlValue(page, 'Fader 1')).toBe(8192);
});

test('a lost second port leaves the names of the first eight strips visible', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page, { open: 'daw', plan: 'daw', port: 'Demo DAW' });
  await addSecondPort(page, 'Demo Extender');
  await expectText(page, 'Display 9', /Tom1/);
  await page.evaluate(() => devHarness.midi.dropPort('Demo Extender'));
  const notice = page.getByRole('status').filter({ hasText: 'It reconnects by itself.' });
  const noticeBox = (await notice.boundingBox())!;
  const displayBox = (await getControl(page, 'Display 8').boundingBox())!;
  expect(noticeBox.x).toBeGreaterThan(displayBox.x + displayBox.width);
});

test('More names a latched modifier that it hides', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(page, { open: 'daw', plan: 'daw' });
  const { tapControl } = await createDawTouches(page);
  await tapControl('More');
  await getControl(page, 'Shift').press('Enter');
  await tapControl('More');
  await expectText(page, 'More', 'Shift on');
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await expect(page.getByRole('button', { name: 'Shift on' })).toBeVisible();
});
