import { screen } from '@testing-library/react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import { dragControl } from '@tests/surfaceTouches';

async function openConnectionsAfterDrag() {
  await renderApp({ open: 'modular' });
  await dragControl('Fader 1', { x: 0.5, y: 0.5 }, { x: 0.5, y: -1 });
  await pressButtons(/^Connection/);
  await screen.findByText('Activity');
}

test('Activity shows the message of a fader that was moved before it opened', async () => {
  await openConnectionsAfterDrag();
  expect(await screen.findByText(/CC 7/)).toBeOnTheScreen();
});

test('the monitor shows the message of a fader that was moved before it opened', async () => {
  await openConnectionsAfterDrag();
  await pressButtons('Open monitor');
  expect(await screen.findByText(/B0 07 7F/)).toBeOnTheScreen();
});
