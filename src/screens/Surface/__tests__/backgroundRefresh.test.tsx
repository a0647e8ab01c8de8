import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@tests/renderApp';
import { formatHex } from '@/core/protocols/midi/hex';

test.each([
  ['daw', 'Demo DAW', /^F0 00 00 66 14 01/],
  ['grid', 'Demo Clip Host', /^F0 7E 00 06 02/],
])(
  'the %s asks its host for a refresh after the background',
  async (open, port, expectedRequest) => {
    const { services } = await renderApp({ open, port });
    await screen.findByRole('button', { name: 'Performance lock' });
    await act(async () => services.windows.setAppActive(false));
    services.midi.sentMessages.length = 0;
    await act(async () => services.windows.setAppActive(true));
    expect(services.midi.sentMessages.map(formatHex)).toContainEqual(
      expect.stringMatching(expectedRequest)
    );
  }
);
