import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDevServices } from '@dev/createDevServices';
import { renderApp } from '@tests/renderApp';
import {
  createSurfaceTouches,
  dragControl,
  findControl,
  findControlPoint,
  tapControl,
  waitAfterLayout,
} from '@tests/surfaceTouches';
import { formatHex } from '@/core/protocols/midi/hex';

jest.unmock('@/components/ControllerThumbnail/previewQueue');

const getLastMessage = (messages: number[][]) => formatHex(messages.at(-1) ?? []);

test('a drag reaches the MIDI port and the accessible value', async () => {
  const { services } = await renderApp({ open: 'modular' });
  await dragControl('Fader 1', { x: 0.5, y: 1 }, { x: 0.5, y: 0 });
  expect(getLastMessage(services.midi.sentMessages)).toBe('B0 07 7F');
  await waitFor(() =>
    expect(screen.getByLabelText('Fader 1')).toHaveAccessibilityValue({ now: 127 })
  );
});

test('a screen reader adjusts a fader and hears the new value at once', async () => {
  await renderApp({ open: 'modular' });
  const fader = await findControl('Fader 1');
  fireEvent(fader, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(fader.props['aria-valuenow']).toBeGreaterThan(0);
});

test('without a screen reader the elements exist only when the setting asks for them', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  const { stores } = await renderApp({ open: 'modular' });
  await waitAfterLayout(() => screen.getByTestId('accessibility-layer'));
  expect(screen.queryByLabelText('Fader 1')).toBeNull();
  await act(async () => stores.settings.getState().updateSettings({ labelsSurfaces: true }));
  expect(await screen.findByLabelText('Fader 1')).toBeOnTheScreen();
});

test('a finger that was down before backgrounding moves nothing afterwards', async () => {
  const { services } = await renderApp({ open: 'modular' });
  const touches = createSurfaceTouches();
  const top = await findControlPoint('Fader 1', 0.5, 0);
  await touches.press(0, await findControlPoint('Fader 1'));
  await act(async () => services.windows.setAppActive(false));
  await act(async () => services.windows.setAppActive(true));
  await touches.move(0, top);
  await touches.lift(0);
  expect(services.midi.sentMessages).toEqual([]);
});

test('a thirteenth finger, whose lift iOS may never report, plays nothing', async () => {
  const { services } = await renderApp({ open: 'modular', starter: 'poly-synth', plan: 'pro' });
  await createSurfaceTouches().press(-1, await findControlPoint('Am7'));
  expect(services.midi.sentMessages).toEqual([]);
});

test('a pad gives a haptic tick when the finger lands', async () => {
  const { services } = await renderApp({ open: 'modular', starter: 'poly-synth', plan: 'pro' });
  await tapControl('Am7');
  expect(services.device.playedHaptics).toEqual(['tap']);
});

test('a thumbnail is drawn once and then read from the cache', async () => {
  const services = createDevServices();
  const writeThumbnail = jest.spyOn(services.images, 'writeThumbnail');
  const { unmount } = await renderApp({ library: 1 }, services);
  await waitAfterLayout(() => expect(writeThumbnail).toHaveBeenCalled());
  unmount();

  await renderApp({}, services);
  const thumbnail = await waitAfterLayout(() =>
    screen.getByTestId('preview-image', { includeHiddenElements: true })
  );
  expect(thumbnail.props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);
  expect(writeThumbnail).toHaveBeenCalledTimes(1);
});
