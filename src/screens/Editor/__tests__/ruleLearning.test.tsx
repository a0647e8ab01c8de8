import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButtons } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

test('Learn of an OSC rule asks for an OSC input when only MIDI is connected', async () => {
  await renderApp({ open: 'modular', starter: 'scoring-desk', screen: 'Editor', plan: 'pro' });
  await pressButtons(/^Show when/);
  const [, oscLearnButton] = screen.getAllByRole('button', { name: 'Learn' });
  await act(async () => fireEvent.press(oscLearnButton));
  expect(screen.getByText('This needs a connected OSC input.')).toBeOnTheScreen();
});
