import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

const BUY_DAW = 'Unlock DAW for $14.99';
const BUY_PRO = 'Unlock PRO for $29.99';
const EDITOR = { open: 'modular', screen: 'Editor' } as const;

async function openRetroLock() {
  const app = await renderApp();
  await pressElement('tab', 'Settings');
  await pressElement('radio', 'Retro');
  return app;
}

test('a purchase applies the choice that was locked', async () => {
  await openRetroLock();
  await pressButtons(BUY_PRO);
  expect(await screen.findByRole('radio', { name: 'Retro', checked: true })).toBeOnTheScreen();
});

test('Restore purchases applies the choice that was locked', async () => {
  const { services } = await openRetroLock();
  services.billing.ownedProductIds = [services.billing.productIds.pro];
  await pressButtons('Restore purchases');
  expect(await screen.findByRole('radio', { name: 'Retro', checked: true })).toBeOnTheScreen();
});

test('a purchase that does not remove the lock stays on Plans', async () => {
  await openRetroLock();
  await pressButtons(BUY_DAW);
  await screen.findByText('DAW is unlocked');
  expect(screen.getByRole('button', { name: BUY_PRO })).toBeOnTheScreen();
});

test('a plan that does not remove the lock applies nothing on return', async () => {
  await openRetroLock();
  await pressButtons(BUY_DAW, 'Back');
  expect(await screen.findByRole('radio', { name: 'Retro' })).not.toBeChecked();
});

test('a cancelled purchase applies nothing on return', async () => {
  const { services } = await openRetroLock();
  services.billing.cancelsPurchases = true;
  await pressButtons(BUY_PRO, 'Back');
  expect(await screen.findByRole('radio', { name: 'Retro' })).not.toBeChecked();
});

test('a failed purchase applies nothing on return', async () => {
  const { services } = await openRetroLock();
  services.billing.failure = 'refused';
  await pressButtons(BUY_PRO, 'Back');
  expect(await screen.findByRole('radio', { name: 'Retro' })).not.toBeChecked();
});

test('a later purchase does not apply a choice that was abandoned', async () => {
  await openRetroLock();
  await pressButtons('Back');
  await pressElement('tab', 'Plans');
  await pressButtons(BUY_PRO);
  await pressElement('tab', 'Settings');
  expect(await screen.findByRole('radio', { name: 'Retro' })).not.toBeChecked();
});

test('a purchase at the limit continues New with the type picker', async () => {
  await renderApp({ library: 4, modules: 1 });
  await pressButtons('New', BUY_DAW);
  expect(await screen.findByRole('heading', { name: 'New controller' })).toBeOnTheScreen();
});

test('a purchase at the limit completes Duplicate', async () => {
  await renderApp({ library: 4, modules: 1 });
  await pressButtons('Actions for Controller 1', 'Duplicate', BUY_DAW);
  expect(await screen.findByText('5 / 10')).toBeOnTheScreen();
});

test('a purchase creates the controller of a locked template', async () => {
  await renderApp();
  await pressButtons('New', 'DAW', 'FL Studio', BUY_DAW);
  expect(await screen.findByRole('button', { name: 'FL Studio menu' })).toBeOnTheScreen();
});

test('a purchase runs a locked menu item', async () => {
  const { services } = await renderApp({ library: 1, modules: 1 });
  await pressButtons('Actions for Controller 1', 'Save to cloud', BUY_PRO);
  await waitFor(() => expect(services.files.savedFiles).toHaveLength(1));
});

test('a purchase focuses the help text that was locked', async () => {
  await renderApp(EDITOR);
  await fireEventAsync(await findControl('Fader 1'), 'accessibilityTap');
  await pressButtons('Help text for collaborators', BUY_PRO);
  expect(await screen.findByPlaceholderText(/^What it does/)).toHaveProp('autoFocus', true);
});

test('a purchase after a refund continues the Live set-up with the typed address', async () => {
  const { services } = await renderApp({ open: 'grid', plan: 'pro' });
  await pressButtons('Friday Set menu', 'Clip names from Live', 'Next', 'Next');
  await fireEventAsync.changeText(await screen.findByLabelText(/address/i), 'studio.local');
  services.billing.ownedProductIds = [];
  await act(async () => services.windows.setAppActive(true));
  await pressButtons('Connect', BUY_PRO);
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

describe('a lock inside a sheet, which unmounts under Plans', () => {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 390, height: 844 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test.each([
    [/^Build by turning/, 'Turn a knob on your synthesizer'],
    [/^Show when/, 'Add rule'],
    [/^Notes for collaborators/, 'No notes yet'],
  ])('a purchase resumes %s', async (rowName, expectedText) => {
    await renderApp(EDITOR);
    await pressButtons('Page settings', rowName, BUY_PRO);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
