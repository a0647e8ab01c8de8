import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import {
  BLE_MIDI_CHARACTERISTIC_UUID,
  BLE_MIDI_SERVICE_UUID,
} from '@/core/protocols/bleMidi/blePackets';
import type { CancelTimer, Clock } from '@/core/common/clock';
import { listBluetoothEndpoints, waitForEndpoint } from './bluetoothEndpoints';
import type { BluetoothService, NearbyDevice } from './BluetoothService';

/** react-native-ble-plx's ConnectionPriority.High, the shortest interval. Only Android reads it. */
const HIGH_CONNECTION_PRIORITY = 1;
const CONNECT_TIMEOUT_MS = 15_000;
export const RECONNECT_DELAY_MS = 2_000;

interface DeviceLink {
  device: NearbyDevice;
  /** Undefined for a restored device until the radio is first on. */
  disconnection?: Subscription;
  cancelReconnect?: CancelTimer;
  /** Identifies its MIDI endpoints while it is attached. */
  attachmentKey?: string;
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

  /** Hands a connected peripheral to the system. Resolves to the attachment key of its port. */
  async function attachDevice({ id: deviceId, name }: NearbyDevice): Promise<string> {
    const manager = getManager();
    const earlierKeys = listBluetoothEndpoints(native).map(({ attachmentKey }) => attachmentKey);
    // Core MIDI takes over only a peripheral whose MIDI characteristic has been discovered.
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const characteristics = await manager.characteristicsForDevice(deviceId, BLE_MIDI_SERVICE_UUID);
    if (!characteristics.some(({ uuid }) => uuid === BLE_MIDI_CHARACTERISTIC_UUID)) {
      throw new Error(`deviceId "${deviceId}" has no MIDI characteristic`);
    }
    await native.attachBluetoothDevice(deviceId);
    // An endpoint does not name its peripheral, and the system may have attached it earlier.
    const { attachmentKey } = await waitForEndpoint(
      native,
      clock,
      (endpoint) => endpoint.name.startsWith(name) || !earlierKeys.includes(endpoint.attachmentKey)
    );
    // The port works at the default interval too.
    manager
      .requestConnectionPriorityForDevice(deviceId, HIGH_CONNECTION_PRIORITY)
      .catch(() => undefined);
    return attachmentKey;
  }

  async function reconnectDevice(link: DeviceLink): Promise<void> {
    // Without a timeout the system waits until the device is in range.
    await getManager().connectToDevice(link.device.id, { autoConnect: true });
    try {
      link.attachmentKey = await attachDevice(link.device);
    } catch {
      restartLink(link);
    }
  }

  /** Ends a connection that has no port, and connects again. */
  function restartLink({ device }: DeviceLink): void {
    void native.detachBluetoothDevice(device.id);
    cancelConnection(device.id);
    scheduleReconnect(device.id);
  }

  function watchDisconnection(deviceId: string): Subscription {
    return getManager().onDeviceDisconnected(deviceId, () => scheduleReconnect(deviceId));
  }

  /** A failed attempt is reported as another disconnection, so the delay prevents a busy loop. */
  function scheduleReconnect(deviceId: string): void {
    const link = links.get(deviceId);
    if (!link) return;
    link.disconnection ??= watchDisconnection(deviceId);
    link.attachmentKey = undefined;
    link.cancelReconnect?.();
    link.cancelReconnect = clock.startTimer(() => {
      if (isRadioOn()) reconnectDevice(link).catch(() => undefined);
    }, RECONNECT_DELAY_MS);
  }

  /** Ignores the rejection for a device that is not connected. */
  function cancelConnection(deviceId: string): void {
    getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => undefined);
  }

  native.addListener('onMidiEndpointsChanged', () => {
    const keys = listBluetoothEndpoints(native).map(({ attachmentKey }) => attachmentKey);
    for (const link of links.values()) {
      if (link.attachmentKey !== undefined && !keys.includes(link.attachmentKey)) restartLink(link);
    }
  });

  return {
    async connect(device) {
      try {
        await getManager().connectToDevice(device.id, { timeout: CONNECT_TIMEOUT_MS });
        const attachmentKey = await attachDevice(device);
        links.set(device.id, {
          device,
          attachmentKey,
          disconnection: watchDisconnection(device.id),
        });
      } catch (error) {
        cancelConnection(device.id);
        throw error;
      }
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
