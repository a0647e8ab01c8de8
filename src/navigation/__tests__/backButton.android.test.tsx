import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { findControl } from '@tests/surfaceTouches';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button returns to the previous step of New', async () => {
  await renderApp();
  await pressButtons('New', /^DAW/);
  await pressBackButton();
  expect(screen.getByText('What do you want to control?')).toBeOnTheScreen();
});

test('the back button leaves a surface', async () => {
  await renderApp({ open: 'modular' });
  await findControl('Fader 1');
  await pressBackButton();
  expect(screen.queryByLabelText('Fader 1')).toBeNull();
});

test('the back button does nothing under the performance lock', async () => {
  await renderApp({ open: 'modular' });
  await findControl('Fader 1');
  await pressButtons('Performance lock');
  await pressBackButton();
  expect(screen.getByLabelText('Fader 1')).toBeOnTheScreen();
});

test('the back button returns from the stage view to its surface', async () => {
  await renderApp({ plan: 'pro', open: 'modular', starter: 'live-rig' });
  await findControl('Next song');
  await pressButtons('Stage view');
  await screen.findByTestId('stage-now');
  await pressBackButton();
  expect(screen.queryByTestId('stage-now')).toBeNull();
  expect(screen.getByRole('button', { name: 'Stage view' })).toBeOnTheScreen();
});
