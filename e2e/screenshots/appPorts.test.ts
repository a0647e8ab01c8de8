import { openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('apps on this device', async (page, capture) => {
  await openApp(page, {
    open: 'modular',
    port: 'none',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  for (const name of ['Guided setup', 'An app on this device']) await pressButton(page, name);
  await capture('setup-app-waiting');
  await page.evaluate(() => devHarness.midi.addPort('Pocket Synth', 'app'));
  await capture('setup-app-found');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Pocket Synth' }).click();
  await capture('setup-app-select');
  await pressButton(page, 'Continue');
  await capture('setup-app-test');
  for (const name of ['Continue', 'Close']) await pressButton(page, name);
  await page
    .getByText('Apps on this device')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('connections-app-ports');
});
