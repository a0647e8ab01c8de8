import { expect, openApp, test } from '../support/app';
import { choosePort } from '../support/connections';
import { expectText } from '../support/daw';
import { getButton } from '../support/editor';
import { VIEWPORTS } from '../support/screenshots';

const SCAN_TIMEOUT_MS = 30_000;

test('from an empty install to track 31 on two HUI units', async ({ page }) => {
  test.slow();
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page);

  await test.step('buy the DAW expansion for the Pro Tools template', async () => {
    for (const name of ['New', 'DAW', /^Pro Tools/, /^Unlock DAW/])
      await getButton(page, name).tap();
  });

  await test.step('choose the first port', async () => {
    await getButton(page, 'Choose port').tap();
    await choosePort(page, 'Demo HUI');
    await getButton(page, 'Back').tap();
    await expectText(page, 'Display 1', 'Kick');
  });

  await test.step('add the second port', async () => {
    await getButton(page, 'Pro Tools menu').tap();
    await page.getByRole('dialog').getByText('Template Settings', { exact: true }).tap();
    await page.getByRole('switch', { name: /^16 strips/ }).tap();
    for (const name of [/^Second output/, /^Second input/]) {
      await getButton(page, name).tap();
      await page.getByRole('radio', { name: /^Demo Second HUI/ }).tap();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await getButton(page, 'Back').tap();
    await expectText(page, 'Display 9', 'Tom1');
  });

  await test.step('find the trombone by its full name', async () => {
    await getButton(page, 'Find track').tap();
    await getButton(page, 'Scan tracks').tap();
    await page.getByLabel('Track name or number').fill('trombone', { timeout: SCAN_TIMEOUT_MS });
    await getButton(page, /, track 31$/).tap();
    await expect(page.getByLabel('Select 15', { exact: true })).toBeChecked();
    await expectText(page, 'Track number of strip 15', '31');
  });
});
