import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';

export interface BluetoothPermission {
  /** Never shows the prompt. */
  getStatus: () => Promise<'notAsked' | 'denied' | 'granted'>;
  /** Absent where creating the Bluetooth manager is what shows the prompt. */
  request?: () => Promise<void>;
}

const NEARBY_DEVICES_API_LEVEL = 31;

export function listAndroidPermissions(apiLevel: number): Permission[] {
  if (apiLevel < NEARBY_DEVICES_API_LEVEL) return ['android.permission.ACCESS_FINE_LOCATION'];
  // One prompt covers all three.
  return [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_ADVERTISE',
  ];
}

function createAndroidPermission(permissions: Permission[]): BluetoothPermission {
  // Android does not tell an app whether it has asked before.
  let hasAsked = false;
  return {
    async getStatus() {
      const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      if (grants.every(Boolean)) return 'granted';
      return hasAsked ? 'denied' : 'notAsked';
    },
    async request() {
      await PermissionsAndroid.requestMultiple(permissions);
      hasAsked = true;
    },
  };
}

export function createBluetoothPermission(native: MidiTransportModule): BluetoothPermission {
  if (Platform.OS === 'android') {
    return createAndroidPermission(listAndroidPermissions(Platform.Version));
  }
  return { getStatus: () => Promise.resolve(native.getBluetoothAuthorization()) };
}
