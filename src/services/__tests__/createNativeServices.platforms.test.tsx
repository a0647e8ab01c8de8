import { AccessibilityInfo, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { requireAppIntegration } from '@modules/app-integration/AppIntegrationModule';
import { requireMidiTransport } from '@modules/midi-transport/MidiTransportModule';
import { createAppIntegrationMock, createMidiTransportMock } from '@tests/nativeModuleMocks';
import { createShortcutCatalog } from '@/core/document/links/shortcutCatalog';
import { listAndroidPermissions } from '../bluetooth/bluetoothPermission';
import { createNativeServices } from '../createNativeServices';
import { readAppGroupString } from '../readAppGroupString';

jest.mock('@modules/app-integration/AppIntegrationModule');
jest.mock('@modules/midi-transport/MidiTransportModule');
jest.mock('../billing/createStoreBilling', () => ({ createStoreBilling: jest.fn() }));
jest.mock('../shortcuts/updateWidget', () => ({ updateWidget: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => ({
    onStateChange: (listener: (state: string) => void) => listener('Unauthorized'),
  })),
}));

function createServices() {
  jest.clearAllMocks();
  const transport = createMidiTransportMock();
  const integration = createAppIntegrationMock();
  jest.mocked(requireMidiTransport).mockReturnValue(transport);
  jest.mocked(requireAppIntegration).mockReturnValue(integration);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
  return { services: createNativeServices(), transport, integration, requestPermissions };
}

test('reading the Bluetooth availability shows no prompt', async () => {
  const { services, requestPermissions } = createServices();
  expect(await services.bluetooth.getAvailability()).toBe('notAsked');
  expect(BleManager).not.toHaveBeenCalled();
  expect(requestPermissions).not.toHaveBeenCalled();
});

test("a refusal of the platform's Bluetooth prompt is reported as denied", async () => {
  expect(await createServices().services.bluetooth.requestAccess()).toBe('denied');
});

test('an action has no timeout while a screen reader is on', async () => {
  const { device } = createServices().services;
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  expect(await device.getActionTimeoutMs(8_000)).toBeUndefined();
});

test('location is requested only where Android needs it to scan', () => {
  expect(listAndroidPermissions(30)).toEqual(['android.permission.ACCESS_FINE_LOCATION']);
  expect(listAndroidPermissions(31)).not.toContain('android.permission.ACCESS_FINE_LOCATION');
});

test('the MIDI ports include a computer that is connected over Bluetooth', () => {
  const { services, transport } = createServices();
  const status = { isAdvertising: true, hasCentral: true, centralName: '', mtu: 23 };
  transport.emit('onPeripheralStatus', status);
  expect(services.midi.listPorts()).toMatchObject([{ name: 'Computer' }]);
});

test('the shortcut catalog reaches the native module as JSON', async () => {
  const { services, integration } = createServices();
  const catalog = createShortcutCatalog([{ id: 'a', name: 'Mix', type: 'daw' }], []);
  await services.shortcuts.publish(catalog);
  expect(JSON.parse(integration.publishShortcuts.mock.lastCall[0])).toEqual(catalog);
});

test('an app group is read on iOS only', () => {
  createServices().integration.readAppGroupString.mockReturnValue('pro');
  expect(readAppGroupString('group.example', 'plan')).toBe(Platform.select({ ios: 'pro' }));
});
