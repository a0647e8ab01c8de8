import { act, screen } from '@testing-library/react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { CONTROLLER_LIMITS } from '@/core/document/plans/features';

async function renderAfterRefund(controllerCount: number) {
  const { services, stores } = await renderApp({ plan: 'pro', library: controllerCount });
  await act(async () => {
    stores.settings.getState().updateSettings({ defaultThemeId: 'retro' });
    services.billing.ownedProductIds = [];
    await stores.plan.getState().refreshEntitlements();
  });
}

test('Plans counts the controllers to delete for one more', async () => {
  await renderAfterRefund(CONTROLLER_LIMITS.essential + 2);
  await pressButtons(/^New/);
  expect(await screen.findByText(/delete 3 controllers to make room/)).toBeOnTheScreen();
});

test('Settings shows the default theme that new controllers get', async () => {
  await renderAfterRefund(0);
  await pressElement('tab', 'Settings');
  expect(await screen.findByRole('radio', { name: /^Default/ })).toBeChecked();
});
