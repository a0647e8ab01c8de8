import { act, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PRODUCT_IDS } from '@dev/billing.fake';
import { createDevServices } from '@dev/createDevServices';
import { createManualClock } from '@tests/manualClock';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { VENDOR_LINKS } from '@/content/guides/guideLinks';

const BUY_PRO = 'Unlock PRO for $29.99';

describe('Plans', () => {
  test('acceptance 10: Restore after a reinstall raises the limit to 10', async () => {
    const { services } = await renderApp();
    await screen.findByText('0 / 4');
    services.billing.ownedProductIds = [FAKE_PRODUCT_IDS.daw];
    await pressElement('tab', 'Plans');
    await pressButtons('Restore purchases');
    await screen.findByText('Purchases restored');
    await pressElement('tab', 'Library');
    expect(screen.getByText('0 / 10')).toBeOnTheScreen();
  });

  test('Retry completes a refused purchase', async () => {
    const { services } = await renderApp();
    await pressElement('tab', 'Plans');
    await screen.findByRole('button', { name: BUY_PRO });
    services.billing.failure = 'refused';
    await pressButtons(BUY_PRO);
    await screen.findByText(/The store declined it/);
    services.billing.failure = undefined;
    await pressButtons('Retry');
    expect(await screen.findByText('PRO is unlocked')).toBeOnTheScreen();
  });

  test('a slow purchase shows progress, then Retry after 20 s', async () => {
    const clock = createManualClock();
    const { services } = await renderApp({}, createDevServices({}, { clock }));
    await pressElement('tab', 'Plans');
    await screen.findByRole('button', { name: BUY_PRO });
    services.billing.delayMs = 60_000;
    await pressButtons(BUY_PRO);
    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
    act(() => clock.advance(20_000));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('Retry moves an earlier purchase over after a failed check', async () => {
    const services = createDevServices();
    services.billing.failure = 'unreachable';
    services.billing.legacyReceipts = [{ productId: 'earlier.modular', plan: 'pro' }];
    await renderApp({}, services);
    await pressElement('tab', 'Plans');
    await screen.findByText('We couldn’t check for earlier purchases');
    services.billing.failure = undefined;
    await pressButtons('Retry');
    expect(await screen.findByText(/unlocked the PRO plan free of charge/)).toBeOnTheScreen();
  });

  test('returning to the app applies a purchase from another device', async () => {
    const { services } = await renderApp();
    await screen.findByText('0 / 4');
    services.billing.ownedProductIds = [FAKE_PRODUCT_IDS.pro];
    act(() => services.windows.setAppActive(true));
    expect(await screen.findByText('0 / ∞')).toBeOnTheScreen();
  });
});

describe('Guides', () => {
  test('a guide shows the steps of the chosen device', async () => {
    await renderApp();
    await pressElement('tab', 'Guides');
    await pressButtons('USB cable to a Mac');
    expect(await screen.findByText(/IDAM MIDI Host/)).toBeOnTheScreen();
    await pressElement('tab', 'Android');
    expect(screen.queryByText(/IDAM MIDI Host/)).toBeNull();
    expect(screen.getByText(/USB notification/)).toBeOnTheScreen();
  });

  test('a guide leads an empty library to a new controller', async () => {
    await renderApp();
    await pressButtons('Read the guides');
    await pressButtons('Build your first controller');
    await pressButtons('New controller');
    expect(await screen.findByText('What do you want to control?')).toBeOnTheScreen();
  });

  test('a connection guide leads to Connections', async () => {
    await renderApp({ library: 1, modules: 1 });
    await pressElement('tab', 'Guides');
    await pressButtons('USB cable to a Mac');
    await pressButtons('Open Connections');
    expect(await screen.findByRole('tab', { name: 'Connections' })).toBeSelected();
  });

  test('a video opens in the browser', async () => {
    const { services } = await renderApp();
    await pressElement('tab', 'Guides');
    await pressElement('link', VENDOR_LINKS.macNetwork.title);
    expect(services.device.openedUrls).toEqual([VENDOR_LINKS.macNetwork.url]);
  });

  test('offline, a notice appears and links are disabled', async () => {
    const { services } = await renderApp();
    await pressElement('tab', 'Guides');
    act(() => services.device.setOnline(false));
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: VENDOR_LINKS.macNetwork.title })).toBeDisabled();
  });
});

describe('Settings', () => {
  test('turning haptics off stops them', async () => {
    const { services } = await renderApp();
    await pressElement('tab', 'Settings');
    await pressElement('switch', 'Haptics');
    const hapticCount = services.device.playedHaptics.length;
    await pressElement('tab', 'Library');
    expect(hapticCount).toBeGreaterThan(0);
    expect(services.device.playedHaptics).toHaveLength(hapticCount);
  });

  test.each([
    ['keeps', 0, 1],
    ['does not keep', 1, 0],
  ])('a surface %s the display on after %i toggles', async (_, toggleCount, keepAwakeCount) => {
    const { services } = await renderApp({ library: 1 });
    await pressElement('tab', 'Settings');
    if (toggleCount > 0) await pressElement('switch', 'Keep the display on');
    await pressElement('tab', 'Library');
    await pressButtons('Controller 1');
    await screen.findByRole('button', { name: 'Controller 1 menu' });
    expect(services.device.keepAwakeCount).toBe(keepAwakeCount);
  });

  test('each choice is saved', async () => {
    const { stores } = await renderApp();
    await pressElement('tab', 'Settings');
    await pressElement('radio', 'Modern');
    await pressElement('tab', 'C4');
    await pressElement('switch', 'Accessibility labels on surfaces');
    expect(stores.settings.getState().settings).toMatchObject({
      defaultThemeId: 'modern',
      middleC: 'C4',
      labelsSurfaces: true,
    });
  });

  test('Back up library shares one file', async () => {
    const { services } = await renderApp({ library: 2 });
    await pressElement('tab', 'Settings');
    await pressButtons('Back up library');
    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  });
});
