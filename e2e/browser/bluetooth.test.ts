import { expect, openApp, test } from '../support/app';

test('acceptance 11: a scan without permission shows the explanation and a settings link', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => (devHarness.bluetooth.promptResult = 'denied'));
  await page.getByRole('tab', { name: 'Connections' }).tap();
  await page.getByRole('button', { name: 'Scan', exact: true }).tap();

  await expect(page.getByText('Faderloom needs it to find wireless MIDI devices')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).tap();
  await expect.poll(() => page.evaluate(() => devHarness.device.openSettingsCount)).toBe(1);
});

test('a device that a scan finds can be connected and disconnected', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Connections' }).tap();
  await page.getByRole('button', { name: 'Scan', exact: true }).tap();
  const connectButton = page.getByRole('button', { name: 'Connect Stage Piano', exact: true });
  await connectButton.tap();
  await page.getByRole('button', { name: 'Disconnect Stage Piano' }).tap();
  await expect(connectButton).toBeVisible();
});
