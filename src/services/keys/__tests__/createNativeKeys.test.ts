import { createAppIntegrationMock } from '@tests/nativeModuleMocks';
import { createNativeKeys } from '../createNativeKeys';

function createKeys(codeField = 'hidUsage', isTyping = false) {
  const native = createAppIntegrationMock();
  const keys = createNativeKeys(native, { codeField, isTyping: () => isTyping });
  const listener = jest.fn();
  const unsubscribe = keys.watchKeys(['PageDown', 'Digit0'], listener);
  return { native, keys, listener, unsubscribe };
}

test.each([
  ['hidUsage', 0x4e, 'PageDown'],
  ['hidUsage', 0x27, 'Digit0'],
  ['androidKeyCode', 93, 'PageDown'],
  ['androidKeyCode', 7, 'Digit0'],
])('reports %s %i as %s', (codeField, keyCode, code) => {
  const { native, listener } = createKeys(codeField);
  native.emit('onKey', { keyCode, isDown: true });
  expect(listener.mock.calls).toEqual([[code, true]]);
});

test('reports only the release of a key while a field has the focus', () => {
  const { native, listener } = createKeys('hidUsage', true);
  native.emit('onKey', { keyCode: 0x4e, isDown: true });
  native.emit('onKey', { keyCode: 0x4e, isDown: false });
  expect(listener.mock.calls).toEqual([['PageDown', false]]);
});

test('watches the keys of the remaining watchers only', () => {
  const { native, keys, unsubscribe } = createKeys();
  keys.watchKeys(['Space'], jest.fn());
  unsubscribe();
  expect(native.setWatchedKeys).toHaveBeenLastCalledWith([0x2c]);
});
