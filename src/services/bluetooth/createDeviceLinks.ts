import type { BleManager, ConnectionOptions, Subscription } from 'react-native-ble-plx';

import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import {
  BLE_MIDI_CHARACTERISTIC_UUID,
  BLE_MIDI_SERVICE_UUID,
} from '@/core/protocols/bleMidi/blePackets';
import type { CancelTimer, Clock } from '@/core/common/clock';
import type { BluetoothService, NearbyDevice } from './BluetoothService';

const CONNECT_TIMEOUT_MS = 15_000;
export const RECONNECT_DELAY_MS = 2_000;

interface DeviceLink {
  device: NearbyDevice;
  /** Undefined for a restored device until the radio is first on. */
  disconnection?: Subscription;
  cancelReconnect?: CancelTimer;
}

export interface DeviceLinksOptions {
  native: MidiTransportModule;
  clock: Clock;
  getManager: () => BleManager;
  isRadioOn: () => boolean;
  onChange: () => void;
}

export interface DeviceLinks extends Pick<
  BluetoothService,
  'connect' | 'disconnect' | 'listConnectedDevices'
> {
  /** Lists `devices` as connected without using the manager. `reconnectAll` connects them. */
  addDevices: (devices: readonly NearbyDevice[]) => void;
  /** Call when the radio is on again: turning it off ends all attempts to reconnect. */
  reconnectAll: () => void;
}

/** Connects peripherals, hands them to the system's MIDI service, and reconnects lost ones. */
export function createDeviceLinks(options: DeviceLinksOptions): DeviceLinks {
  const { native, clock, getManager, isRadioOn, onChange } = options;
  const links = new Map<string, DeviceLink>();

  async function attachDevice(deviceId: string, connection: ConnectionOptions): Promise<void> {
    const manager = getManager();
    await manager.connectToDevice(deviceId, connection);
    // Core MIDI takes over only a peripheral whose MIDI characteristic has been discovered.
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const characteristics = await manager.characteristicsForDevice(deviceId, BLE_MIDI_SERVICE_UUID);
    if (!characteristics.some(({ uuid }) => uuid === BLE_MIDI_CHARACTERISTIC_UUID)) {
      throw new Error(`deviceId "${deviceId}" has no MIDI characteristic`);
    }
    await native.attachBluetoothDevice(deviceId);
  }

  function watchDisconnection(deviceId: string): Subscription {
    return getManager().onDeviceDisconnected(deviceId, () => scheduleReconnect(deviceId));
  }

  /** A failed attempt is reported as another disconnection, so the delay prevents a busy loop. */
  function scheduleReconnect(deviceId: string): void {
    const link = links.get(deviceId);
    if (!link) return;
    link.disconnection ??= watchDisconnection(deviceId);
    link.cancelReconnect?.();
    link.cancelReconnect = clock.startTimer(() => {
      // Without a timeout the system waits until the device is in range.
      if (isRadioOn()) attachDevice(deviceId, { autoConnect: true }).catch(() => undefined);
    }, RECONNECT_DELAY_MS);
  }

  /** Ignores the rejection for a device that is not connected. */
  function cancelConnection(deviceId: string): void {
    getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => undefined);
  }

  return {
    async connect(device) {
      try {
        await attachDevice(device.id, { timeout: CONNECT_TIMEOUT_MS });
      } catch (error) {
        cancelConnection(device.id);
        throw error;
      }
      links.set(device.id, { device, disconnection: watchDisconnection(device.id) });
      onChange();
    },
    addDevices(devices) {
      for (const device of devices) links.set(device.id, { device });
      onChange();
    },
    disconnect(deviceId) {
      const link = links.get(deviceId);
      links.delete(deviceId);
      if (link?.disconnection) {
        link.disconnection.remove();
        link.cancelReconnect?.();
        void native.detachBluetoothDevice(deviceId);
        cancelConnection(deviceId);
      }
      onChange();
    },
    listConnectedDevices: () => [...links.values()].map((link) => link.device),
    reconnectAll() {
      for (const deviceId of links.keys()) scheduleReconnect(deviceId);
    },
  };
}
