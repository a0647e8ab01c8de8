import { expect, openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Bluetooth', async (page, capture) => {
  const findButton = (name: string) => page.getByRole('button', { name, exact: true });
  async function captureCard(stateName: string, visibleText: string) {
    const element = page.getByText(visibleText).first();
    await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await capture(`bluetooth-${stateName}`);
  }

  await openApp(page, { library: 1, storage: 'memory' });
  // The Library draws its previews only while it is in front, and a capture waits for them.
  await expect(page.getByText('Controller 1')).toBeVisible();
  await expect(page.getByLabel('Loading preview')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Connections' }).tap();
  await findButton('Scan').tap();
  await captureCard('scanning', 'Foot Controller');

  await findButton('Connect Stage Piano').tap();
  await page.getByRole('switch', { name: 'Connect from a computer' }).tap();
  await captureCard('connected', 'Visible now');

  await page.evaluate(() => (devHarness.bluetooth.isFailing = true));
  await findButton('Connect Foot Controller').tap();
  await captureCard('failed', 'did not connect');

  await page.evaluate(() => {
    devHarness.bluetooth.disconnect('stage-piano');
    devHarness.bluetooth.stopAdvertising();
    devHarness.bluetooth.setAvailability('denied');
  });
  await captureCard('denied', 'Bluetooth access is not allowed');

  await page.evaluate(() => devHarness.bluetooth.setAvailability('off'));
  await captureCard('off', 'Bluetooth is off');

  await page.evaluate(() => devHarness.bluetooth.setAvailability('unsupported'));
  await captureCard('unsupported', 'No Bluetooth MIDI');
});
