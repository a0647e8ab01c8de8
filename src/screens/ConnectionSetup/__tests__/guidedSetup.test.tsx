import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createDevServices } from '@dev/createDevServices';
import { seedLibrary } from '@dev/seedLibrary';
import { createManualClock } from '@tests/manualClock';
import { advanceTime } from '@tests/networkTime';
import { App } from '@/App';
import { getAppStores } from '@/stores/appStores';

/** Guided setup for Controller 2, opened from the second of two panes. */
async function renderGuidedSetup(appPortName?: string) {
  const clock = createManualClock();
  const services = createDevServices({ plan: 'pro' }, { clock });
  if (appPortName) services.midi.addPort(appPortName, 'app');
  await seedLibrary(services, { library: 2, port: 'none' });
  const routes = [
    { name: 'Tabs' },
    { name: 'Surface', params: { controllerId: 'generated-1', companionId: 'generated-2' } },
    { name: 'ConnectionSetup', params: { controllerId: 'generated-2' } },
  ];
  render(<App services={services} initialState={{ routes }} />);
  await act(() => getAppStores(services).startup.getState().start());
  await screen.findByText('How do you want to connect?');
  return async function pressControls(...labels: string[]) {
    for (const label of labels) {
      fireEvent.press(screen.getByLabelText(label));
      await act(() => advanceTime(clock, 500));
    }
  };
}

test('asks for the port when the chosen computer has not answered', async () => {
  const pressControls = await renderGuidedSetup();
  await pressControls('Wi-Fi', 'Join Studio Mac', 'Join Front of House', 'Continue');
  expect(screen.getByText('Front of House is not connected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('returns to both panes', async () => {
  const pressControls = await renderGuidedSetup();
  await pressControls('Wi-Fi', 'Join Studio Mac', 'Continue', 'Continue', 'Open controller');
  expect(await screen.findByLabelText('Controller 1 menu')).toBeOnTheScreen();
  expect(screen.getByLabelText('Controller 2 menu')).toBeOnTheScreen();
});

describe('for an app on this device', () => {
  test('speaks of no computer', async () => {
    const pressControls = await renderGuidedSetup();
    await pressControls('An app on this device');
    expect(screen.queryByText(/computer/)).not.toBeOnTheScreen();
  });

  test('asks for the port when only the one that Android always lists is present', async () => {
    const pressControls = await renderGuidedSetup('Faderloom port');
    await pressControls('An app on this device', 'Continue');
    expect(screen.getByRole('radio', { name: 'Faderloom port' })).not.toBeChecked();
  });
});

test('Back returns to the previous step', async () => {
  const pressControls = await renderGuidedSetup();
  await pressControls('USB cable', 'Back');
  expect(screen.getByText('How do you want to connect?')).toBeOnTheScreen();
});
