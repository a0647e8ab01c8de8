import type { Unsubscribe } from '@/core/common/listeners';

export type BluetoothAvailability = 'notAsked' | 'denied' | 'off' | 'unsupported' | 'ready';

/** A nearby peripheral that advertises the Bluetooth LE MIDI service. */
export interface NearbyDevice {
  id: string;
  name: string;
  /** In dBm. */
  rssi: number | undefined;
}

export interface ScanListener {
  /** Called again for a device whose name or signal changed. */
  onDevice: (device: NearbyDevice) => void;
  /** The scan has ended. `locationOff`: Android 11 and earlier scan only while Location is on. */
  onError: (reason: 'locationOff' | 'failed') => void;
}

/** Bluetooth LE MIDI. Connected devices and computers appear as ports of `AppServices.midi`. */
export interface BluetoothService {
  /** Never shows the permission prompt. */
  getAvailability: () => Promise<BluetoothAvailability>;
  /** Shows the permission prompt where the system allows. Call it only after a tap by the user. */
  requestAccess: () => Promise<BluetoothAvailability>;
  /** Called when the radio, the connected devices or the advertising state change. */
  onChange: (listener: () => void) => Unsubscribe;
  /** Requires the availability `ready`, as do `connect` and `startAdvertising`. */
  startScan: (listener: ScanListener) => Unsubscribe;
  /**
   * Hands the device to the system's MIDI service, now and whenever it returns after a loss.
   * Rejects when it does not answer.
   */
  connect: (device: NearbyDevice) => Promise<void>;
  /** Reconnects `devices` of an earlier launch when they are in range. Never shows the prompt. */
  restoreDevices: (devices: readonly NearbyDevice[]) => void;
  disconnect: (deviceId: string) => void;
  /** From `connect` or `restoreDevices` until `disconnect`, also while a device is out of range. */
  listConnectedDevices: () => NearbyDevice[];
  /** `systemScreen`: `startAdvertising` shows a screen of the system, which has the switch. */
  advertisingMode: 'systemScreen' | 'inApp';
  /** Lets a computer find this device and connect to it. */
  startAdvertising: () => Promise<void>;
  /** Also disconnects the computer. Only for the mode `inApp`, as is `isAdvertising`. */
  stopAdvertising: () => void;
  isAdvertising: () => boolean;
}
