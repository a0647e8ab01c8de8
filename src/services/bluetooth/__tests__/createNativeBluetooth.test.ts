import type { BleManager } from 'react-native-ble-plx';

import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiTransportMock, listAttachedPeripherals } from '@tests/nativeModuleMocks';
import {
  BLE_MIDI_CHARACTERISTIC_UUID,
  BLE_MIDI_SERVICE_UUID,
} from '@/core/protocols/bleMidi/blePackets';
import { ENDPOINT_TIMEOUT_MS } from '../bluetoothEndpoints';
import { RECONNECT_DELAY_MS } from '../createDeviceLinks';
import { createNativeBluetooth, type NativeBluetoothOptions } from '../createNativeBluetooth';

const PIANO = { id: 'piano', name: 'Piano', rssi: -50 };
const ADVERTISING = { isAdvertising: true, hasCentral: false, centralName: '', mtu: 23 };

function createPermission(status: 'notAsked' | 'denied' | 'granted') {
  return { getStatus: jest.fn().mockResolvedValue(status) };
}

function createBluetooth(options: Partial<NativeBluetoothOptions> = {}, radioState = 'PoweredOn') {
  const native = createMidiTransportMock();
  listAttachedPeripherals(native, PIANO.name);
  const clock = createManualClock();
  const manager = {
    onStateChange: jest.fn((listener) => void Promise.resolve(radioState).then(listener)),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue({}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    characteristicsForDevice: jest.fn().mockResolvedValue([{ uuid: BLE_MIDI_CHARACTERISTIC_UUID }]),
    requestConnectionPriorityForDevice: jest.fn().mockResolvedValue({}),
    cancelDeviceConnection: jest.fn().mockResolvedValue({}),
    onDeviceDisconnected: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  const createManager = jest.fn(() => manager as unknown as BleManager);
  const bluetooth = createNativeBluetooth({
    native,
    clock,
    createManager,
    permission: createPermission('granted'),
    advertisingMode: 'inApp',
    ...options,
  });
  return {
    native,
    clock,
    manager,
    createManager,
    bluetooth,
    setRadioState: (state: string) => manager.onStateChange.mock.lastCall![0](state),
    loseDevice: () => manager.onDeviceDisconnected.mock.lastCall[1](),
    waitForReconnect() {
      clock.advance(RECONNECT_DELAY_MS);
      return flushPromises();
    },
  };
}

describe('availability', () => {
  test.each(['notAsked', 'denied'] as const)(
    'is %s without creating the manager, which would prompt',
    async (status) => {
      const { bluetooth, createManager } = createBluetooth({
        permission: createPermission(status),
      });
      expect(await bluetooth.getAvailability()).toBe(status);
      expect(createManager).not.toHaveBeenCalled();
    }
  );

  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unsupported', 'unsupported'],
  ])('maps the radio state %s to %s', async (radioState, expected) => {
    expect(await createBluetooth({}, radioState).bluetooth.getAvailability()).toBe(expected);
  });

  test('waits for the answer to the prompt that the manager shows', async () => {
    const permission = createPermission('notAsked');
    const { bluetooth, setRadioState } = createBluetooth({ permission }, 'Unknown');
    const result = bluetooth.requestAccess();
    await flushPromises();
    setRadioState('Unauthorized');
    expect(await result).toBe('denied');
  });

  test('uses the separate prompt where the platform has one', async () => {
    const permission = { ...createPermission('notAsked'), request: jest.fn() };
    permission.request.mockImplementation(() => permission.getStatus.mockResolvedValue('granted'));
    expect(await createBluetooth({ permission }).bluetooth.requestAccess()).toBe('ready');
  });
});

describe('scanning', () => {
  function startScan() {
    const { bluetooth, manager } = createBluetooth();
    const listener = { onDevice: jest.fn(), onError: jest.fn() };
    const stopScan = bluetooth.startScan(listener);
    const [serviceUuids, , reportResult] = manager.startDeviceScan.mock.lastCall;
    return { ...listener, manager, stopScan, serviceUuids, reportResult };
  }

  test('looks for the MIDI service only', () => {
    expect(startScan().serviceUuids).toEqual([BLE_MIDI_SERVICE_UUID]);
  });

  test('prefers the advertised name to the cached one', () => {
    const { reportResult, onDevice } = startScan();
    reportResult(null, { id: 'piano', localName: 'Piano', name: 'Old name', rssi: -50 });
    expect(onDevice).toHaveBeenCalledWith(PIANO);
  });

  test('recognizes that Location is off', () => {
    const { reportResult, onError } = startScan();
    reportResult({ errorCode: 601 }, null);
    expect(onError).toHaveBeenCalledWith('locationOff');
  });

  test('stops', () => {
    const { stopScan, manager } = startScan();
    stopScan();
    expect(manager.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('a device', () => {
  test('is handed to the system MIDI service', async () => {
    const { bluetooth, native } = createBluetooth();
    await bluetooth.connect(PIANO);
    expect(native.attachBluetoothDevice).toHaveBeenCalledWith('piano');
    expect(bluetooth.listConnectedDevices()).toEqual([PIANO]);
  });

  test('is released when it lacks the MIDI characteristic', async () => {
    const { bluetooth, manager } = createBluetooth();
    manager.characteristicsForDevice.mockResolvedValue([]);
    await expect(bluetooth.connect(PIANO)).rejects.toThrow('no MIDI characteristic');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('piano');
  });

  test('is handed over again after a loss', async () => {
    const { bluetooth, native, loseDevice, waitForReconnect } = createBluetooth();
    await bluetooth.connect(PIANO);
    loseDevice();
    await waitForReconnect();
    expect(native.attachBluetoothDevice).toHaveBeenCalledTimes(2);
  });

  test('is reconnected only once the radio is on again', async () => {
    const { bluetooth, manager, loseDevice, setRadioState, waitForReconnect } = createBluetooth();
    await bluetooth.connect(PIANO);
    setRadioState('PoweredOff');
    loseDevice();
    await waitForReconnect();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
    setRadioState('PoweredOn');
    await waitForReconnect();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test('is not reconnected after the user disconnects it', async () => {
    const { bluetooth, manager, loseDevice, waitForReconnect } = createBluetooth();
    await bluetooth.connect(PIANO);
    loseDevice();
    bluetooth.disconnect('piano');
    await waitForReconnect();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });
});

describe('advertising', () => {
  test('shows the system screen on iOS', async () => {
    const { bluetooth, native } = createBluetooth({ advertisingMode: 'systemScreen' });
    await bluetooth.startAdvertising();
    expect(native.showAdvertisingScreen).toHaveBeenCalled();
  });

  test('starts the GATT server on Android', async () => {
    const { bluetooth, native } = createBluetooth();
    await bluetooth.startAdvertising();
    expect(native.startPeripheral).toHaveBeenCalledWith(
      BLE_MIDI_SERVICE_UUID,
      BLE_MIDI_CHARACTERISTIC_UUID
    );
  });

  test('stops when the radio is turned off', async () => {
    const { bluetooth, native, setRadioState } = createBluetooth();
    await bluetooth.requestAccess();
    native.emit('onPeripheralStatus', ADVERTISING);
    setRadioState('PoweredOff');
    expect(native.stopPeripheral).toHaveBeenCalled();
  });
});

describe('a link without a MIDI port', () => {
  async function connectPiano() {
    const context = createBluetooth();
    await context.bluetooth.getAvailability();
    await context.bluetooth.connect(PIANO);
    return context;
  }

  test('is not reported as connected', async () => {
    const { native, clock, bluetooth } = createBluetooth();
    native.attachBluetoothDevice.mockResolvedValue(undefined);
    const connection = bluetooth.connect(PIANO).catch(() => undefined);
    await flushPromises();
    clock.advance(2 * ENDPOINT_TIMEOUT_MS);
    await connection;
    expect(bluetooth.listConnectedDevices()).toEqual([]);
  });

  test('is attached again after the system dropped its port', async () => {
    const { native, waitForReconnect } = await connectPiano();
    native.listEndpoints.mockReturnValue([]);
    native.emit('onMidiEndpointsChanged');
    await waitForReconnect();
    expect(native.attachBluetoothDevice).toHaveBeenCalledTimes(2);
  });

  test('is retried after a failed attachment', async () => {
    const { native, loseDevice, waitForReconnect } = await connectPiano();
    native.listEndpoints.mockReturnValue([]);
    native.attachBluetoothDevice.mockRejectedValueOnce(new Error('attach failed'));
    loseDevice();
    await waitForReconnect();
    await waitForReconnect();
    await waitForReconnect();
    expect(native.listEndpoints()).toHaveLength(1);
  });
});
