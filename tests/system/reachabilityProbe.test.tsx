import NetInfo from '@react-native-community/netinfo';

import { createNativeDevice } from '@/services/device/createNativeDevice';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

// The Chromium privacy test runs on a fake device, so it cannot see this request.
test('NetInfo is told not to probe a remote address', () => {
  createNativeDevice();
  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
