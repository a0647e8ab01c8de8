import type { BleManager, State } from 'react-native-ble-plx';

import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import {
  BLE_MIDI_CHARACTERISTIC_UUID,
  BLE_MIDI_SERVICE_UUID,
} from '@/core/protocols/bleMidi/blePackets';
import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { BluetoothPermission } from './bluetoothPermission';
import type { BluetoothAvailability, BluetoothService } from './BluetoothService';
import { createDeviceLinks } from './createDeviceLinks';

/** react-native-ble-plx's BleErrorCode.LocationServicesDisabled. */
const LOCATION_OFF_CODE = 601;
/** Its ScanMode.LowLatency. Only Android reads it. */
const LOW_LATENCY_SCAN_MODE = 2;

/** The state is `Unknown` until the system has answered, and while its prompt is shown. */
const AVAILABILITIES: Record<`${State}`, BluetoothAvailability | undefined> = {
  Unknown: undefined,
  Resetting: 'off',
  PoweredOff: 'off',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOn: 'ready',
};

export interface NativeBluetoothOptions {
  native: MidiTransportModule;
  clock: Clock;
  permission: BluetoothPermission;
  /** On iOS this shows the permission prompt, so it is called as late as possible. */
  createManager: () => BleManager;
  advertisingMode: BluetoothService['advertisingMode'];
}

export function createNativeBluetooth(options: NativeBluetoothOptions): BluetoothService {
  const { native, clock, permission, advertisingMode } = options;
  const changes = createListeners();
  const { addDevices, reconnectAll, ...deviceLinks } = createDeviceLinks({
    native,
    clock,
    getManager,
    isRadioOn: () => radioAvailability === 'ready',
    onChange: changes.emit,
  });
  let manager: BleManager | undefined;
  let radioAvailability: BluetoothAvailability | undefined;
  let isAdvertising = false;

  function stopAdvertising(): void {
    void native.stopPeripheral();
  }

  function handleRadioState(state: State): void {
    radioAvailability = AVAILABILITIES[state];
    if (radioAvailability === 'ready') reconnectAll();
    else if (isAdvertising) stopAdvertising();
    changes.emit();
  }

  function getManager(): BleManager {
    if (!manager) {
      manager = options.createManager();
      manager.onStateChange(handleRadioState, true);
    }
    return manager;
  }

  async function waitForRadioAvailability(): Promise<BluetoothAvailability> {
    getManager();
    while (radioAvailability === undefined) {
      await new Promise<void>((resolve) => {
        const unsubscribe = changes.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
    return radioAvailability;
  }

  async function getAvailability(): Promise<BluetoothAvailability> {
    const status = await permission.getStatus();
    return status === 'granted' ? waitForRadioAvailability() : status;
  }

  native.addListener('onPeripheralStatus', (status) => {
    isAdvertising = status.isAdvertising;
    changes.emit();
  });

  return {
    ...deviceLinks,
    advertisingMode,
    getAvailability,
    stopAdvertising,
    isAdvertising: () => isAdvertising,
    onChange: changes.subscribe,

    restoreDevices(devices) {
      if (devices.length === 0) return;
      addDevices(devices);
      // With the permission granted, this creates the manager, which reports the radio's state.
      void getAvailability();
    },

    async requestAccess() {
      if (!permission.request) return waitForRadioAvailability();
      await permission.request();
      return getAvailability();
    },

    startScan(listener) {
      getManager()
        .startDeviceScan(
          [BLE_MIDI_SERVICE_UUID],
          { scanMode: LOW_LATENCY_SCAN_MODE },
          (error, device) => {
            if (error) {
              const isLocationOff = Number(error.errorCode) === LOCATION_OFF_CODE;
              listener.onError(isLocationOff ? 'locationOff' : 'failed');
            } else if (device) {
              const name = device.localName ?? device.name ?? 'Unnamed MIDI device';
              listener.onDevice({ id: device.id, name, rssi: device.rssi ?? undefined });
            }
          }
        )
        .catch(() => listener.onError('failed'));
      return () => void getManager().stopDeviceScan();
    },

    startAdvertising: () =>
      advertisingMode === 'systemScreen'
        ? native.showAdvertisingScreen()
        : native.startPeripheral(BLE_MIDI_SERVICE_UUID, BLE_MIDI_CHARACTERISTIC_UUID),
  };
}
