import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDevServices } from '@dev/createDevServices';
import { createFakeStorage } from '@dev/storage.fake';
import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiTransportMock, listAttachedPeripherals } from '@tests/nativeModuleMocks';
import { BLE_MIDI_CHARACTERISTIC_UUID } from '@/core/protocols/bleMidi/blePackets';
import { getAppStores } from '@/stores/appStores';
import { RECONNECT_DELAY_MS } from '../createDeviceLinks';
import { createNativeBluetooth } from '../createNativeBluetooth';

const PIANO = { id: 'piano', name: 'Piano', rssi: -50 };

// Only the native module is replaced, so the adapter runs against ble-plx's own JavaScript.
const resolveDevice = async (id: string) => ({ id });
const nativeBle = {
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => 'PoweredOn',
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(resolveDevice),
  cancelDeviceConnection: resolveDevice,
  requestConnectionPriorityForDevice: resolveDevice,
  discoverAllServicesAndCharacteristicsForDevice: resolveDevice,
  servicesForDevice: async () => [],
  characteristicsForDevice: async () => [{ uuid: BLE_MIDI_CHARACTERISTIC_UUID }],
};
NativeModules.BlePlx = nativeBle;
// The library reads its native module when it is loaded.
const { BleManager } = jest.requireActual('react-native-ble-plx');

/** Starts the stores as a new process would, with the real adapter. */
async function launchApp(storage = createFakeStorage(), permissionStatus = 'granted') {
  BleManager.sharedInstance = null;
  DeviceEventEmitter.removeAllListeners(nativeBle.StateChangeEvent);
  DeviceEventEmitter.removeAllListeners(nativeBle.DisconnectionEvent);
  nativeBle.createClient.mockClear();
  const clock = createManualClock();
  const native = createMidiTransportMock();
  listAttachedPeripherals(native, PIANO.name);
  const bluetooth = createNativeBluetooth({
    native,
    clock,
    permission: { getStatus: jest.fn().mockResolvedValue(permissionStatus) },
    createManager: () => new BleManager(),
    advertisingMode: 'inApp',
  });
  const stores = getAppStores({ ...createDevServices({}, { clock, storage }), bluetooth });
  await stores.startup.getState().start();
  async function waitForReconnect() {
    await flushPromises();
    clock.advance(RECONNECT_DELAY_MS);
    await flushPromises();
  }
  await waitForReconnect();
  return { storage, native, bluetooth, waitForReconnect };
}

async function launchWithPiano() {
  const app = await launchApp();
  await app.bluetooth.connect(PIANO);
  await flushPromises();
  return app;
}

test('reconnects a device after a restart', async () => {
  const { native } = await launchApp((await launchWithPiano()).storage);
  expect(native.attachBluetoothDevice.mock.calls).toEqual([['piano']]);
});

test('reconnects a restored device after a loss', async () => {
  const { native, waitForReconnect } = await launchApp((await launchWithPiano()).storage);
  DeviceEventEmitter.emit(nativeBle.DisconnectionEvent, [null, { id: 'piano' }]);
  await waitForReconnect();
  expect(native.attachBluetoothDevice).toHaveBeenCalledTimes(2);
});

test('does not reconnect a device that the user disconnected', async () => {
  const { bluetooth, storage } = await launchWithPiano();
  bluetooth.disconnect('piano');
  await flushPromises();
  expect((await launchApp(storage)).native.attachBluetoothDevice).not.toHaveBeenCalled();
});

test('shows no permission prompt at launch', async () => {
  await launchApp((await launchWithPiano()).storage, 'notAsked');
  expect(nativeBle.createClient).not.toHaveBeenCalled();
});

test('does not start Bluetooth without a remembered device', async () => {
  await launchApp();
  expect(nativeBle.createClient).not.toHaveBeenCalled();
});
