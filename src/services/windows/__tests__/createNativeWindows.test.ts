import { flushPromises } from '@tests/manualClock';
import { createAppIntegrationMock } from '@tests/nativeModuleMocks';
import { createNativeWindows } from '../createNativeWindows';

const LINK = 'faderloom://controller/a';

function createWindows() {
  const native = createAppIntegrationMock();
  return { native, windows: createNativeWindows(native, true) };
}

test('keeps the app active while one of its windows is', () => {
  const { native, windows } = createWindows();
  native.emit('onWindowsChanged', { activeWindows: [{ windowId: 'second', isFocused: true }] });
  expect([windows.isWindowActive('main'), windows.isAppActive()]).toEqual([false, true]);
});

test('keeps a window active under a system overlay', () => {
  const { native, windows } = createWindows();
  native.emit('onWindowsChanged', { activeWindows: [{ windowId: 'main', isFocused: false }] });
  expect([windows.isWindowActive('main'), windows.isWindowFocused('main')]).toEqual([true, false]);
});

test('has the new state by the time that listeners run', () => {
  const { native, windows } = createWindows();
  const states: boolean[] = [];
  windows.onActiveChange(() => states.push(windows.isAppActive()));
  native.emit('onWindowsChanged', { activeWindows: [] });
  expect(states).toEqual([false]);
});

test('opens a new window with the controller link', () => {
  const { native, windows } = createWindows();
  windows.openInNewWindow('a');
  expect(native.openWindow).toHaveBeenCalledWith(LINK);
});

describe('system gestures', () => {
  test('stay deferred until the last caller releases them', async () => {
    const { native, windows } = createWindows();
    const releaseFirst = windows.deferSystemGestures('main');
    const releaseSecond = windows.deferSystemGestures('main');
    releaseFirst();
    await flushPromises();
    expect(native.setSystemGesturesDeferred).toHaveBeenLastCalledWith('main', true);
    releaseSecond();
    await flushPromises();
    expect(native.setSystemGesturesDeferred).toHaveBeenLastCalledWith('main', false);
  });

  test('are not restored between two screens that defer them', async () => {
    const { native, windows } = createWindows();
    windows.deferSystemGestures('main')();
    windows.deferSystemGestures('main');
    await flushPromises();
    expect(native.setSystemGesturesDeferred).not.toHaveBeenCalledWith('main', false);
  });

  test('are counted per window', async () => {
    const { native, windows } = createWindows();
    windows.deferSystemGestures('main');
    windows.deferSystemGestures('second')();
    await flushPromises();
    expect(native.setSystemGesturesDeferred).toHaveBeenLastCalledWith('second', false);
  });
});

describe('links', () => {
  test('include the one that launched the window', () => {
    const { native, windows } = createWindows();
    native.takeLinks.mockReturnValueOnce([LINK]);
    const listener = jest.fn();
    windows.watchLinks('second', listener);
    expect(native.takeLinks).toHaveBeenCalledWith('second');
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test.each(['onLinksPending', 'onWindowsChanged'] as const)('are taken after %s', (eventName) => {
    const { native, windows } = createWindows();
    const listener = jest.fn();
    windows.watchLinks('main', listener);
    native.takeLinks.mockReturnValueOnce([LINK]);
    native.emit(eventName, { activeWindows: [{ windowId: 'main', isFocused: true }] });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('stay pending while nobody watches', () => {
    const { native, windows } = createWindows();
    windows.watchLinks('main', jest.fn())();
    native.takeLinks.mockClear();
    native.emit('onLinksPending');
    expect(native.takeLinks).not.toHaveBeenCalled();
  });
});
