import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl, tapControl, waitAfterLayout } from '@tests/surfaceTouches';

const FIRST_PAD = 'Pad row 8 column 1';
const REPLY_PORT = 11_001;

const findWaitingNotice = () => waitAfterLayout(() => screen.getByText('Waiting for your DAW'));

async function openLiveSession() {
  const app = await renderApp({ plan: 'pro', open: 'grid', host: 'live' });
  await waitAfterLayout(() =>
    expect(screen.getByLabelText(FIRST_PAD)).toHaveAccessibilityValue({ text: 'Kick Only' })
  );
  return app;
}

async function openAddressStep(address: string) {
  const app = await renderApp({ plan: 'pro', open: 'grid' });
  await findControl(FIRST_PAD);
  await pressButtons('Friday Set menu', 'Clip names from Live', 'Next', 'Next');
  await fireEventAsync.changeText(screen.getByLabelText('Computer’s address'), address);
  return app;
}

function refundPlan({ services, stores }) {
  services.billing.ownedProductIds = [];
  return act(() => stores.plan.getState().refreshEntitlements());
}

test('closing the set-up without a reply returns to the Launchpad mode', async () => {
  await openAddressStep('192.168.1.99');
  await pressButtons('Connect');
  await screen.findAllByText('No reply from Live');
  await pressButtons('Close');
  expect(await findWaitingNotice()).toBeOnTheScreen();
});

test('a refund during the set-up opens Plans', async () => {
  await refundPlan(await openAddressStep('studio.local'));
  await pressButtons('Connect');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('after a refund, a Live controller still launches clips', async () => {
  const app = await openLiveSession();
  await refundPlan(app);
  await tapControl(FIRST_PAD);
  await waitFor(() => expect(app.services.liveSet.firedClipNames).toEqual(['Kick Only']));
});

test('Use Launchpad mode returns to the emulation and closes the reply port', async () => {
  const { services } = await openLiveSession();
  await pressButtons('Friday Set menu', 'Use Launchpad mode');
  expect(await findWaitingNotice()).toBeOnTheScreen();
  expect(services.network.device.listOpenPorts()).not.toContain(REPLY_PORT);
});
