import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

const EMPTY_TEXT = 'Waiting for messages';

const getSearchField = () => screen.getByLabelText('Search text or hex');

async function filterByText(text: string) {
  await pressButtons('Filter');
  await fireEventAsync.changeText(getSearchField(), text);
  await pressButtons('Done');
}

/** Opens the monitor, which then receives a note and CC 74. */
async function openMonitor() {
  const { services } = await renderApp({ open: 'modular', screen: 'ControllerConnections' });
  await pressButtons('Open monitor');
  await screen.findByText(EMPTY_TEXT);
  await act(async () => services.midi.injectMessage([0x90, 60, 100, 0xb0, 74, 5]));
  await screen.findByText('90 3C 64');
}

test('the monitor decodes a message and filters by text', async () => {
  await openMonitor();
  await filterByText('cc 74');
  expect(screen.getByRole('listitem')).toHaveTextContent(/CC 74.*5 · ch 1B0 4A 05/);
});

test('a filter that hides every message can be reset from the empty log', async () => {
  await openMonitor();
  await filterByText('pitch');
  await pressButtons('Reset the filter', 'Filter');
  expect(getSearchField()).toHaveDisplayValue('');
});

test('Clear empties the monitor', async () => {
  await openMonitor();
  await pressButtons('Clear');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});
