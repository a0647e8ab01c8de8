import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform, TextInput } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { requireAppIntegration } from '@modules/app-integration/AppIntegrationModule';
import { requireMidiTransport } from '@modules/midi-transport/MidiTransportModule';
import { systemClock } from '@/core/common/clock';
import { mergePortProviders } from '@/core/runtime/midi/mergePortProviders';
import type { AppServices } from './AppServices';
import { createStoreBilling } from './billing/createStoreBilling';
import { createBluetoothPermission } from './bluetooth/bluetoothPermission';
import { createNativeBluetooth } from './bluetooth/createNativeBluetooth';
import { createNativeTimers } from './createNativeTimers';
import { createPacketReceiver } from './createPacketReceiver';
import { createNativeDevice } from './device/createNativeDevice';
import { createDeviceFiles } from './files/createDeviceFiles';
import { createDeviceImages } from './files/createDeviceImages';
import { createNativeKeys } from './keys/createNativeKeys';
import { createPeripheralPort } from './midi/createPeripheralPort';
import { createSystemPorts } from './midi/createSystemPorts';
import { createNativeNetwork } from './network/createNativeNetwork';
import { createNativeShortcuts } from './shortcuts/createNativeShortcuts';
import { updateWidget } from './shortcuts/updateWidget';
import { deviceStorage } from './storage/deviceStorage';
import { createNativeWindows } from './windows/createNativeWindows';

/** The real services. Creating them opens no socket and shows no permission prompt. */
export function createNativeServices(): AppServices {
  const transport = requireMidiTransport();
  const packets = createPacketReceiver(transport);
  const integration = requireAppIntegration();
  // The development client has one root view, which a second window would take from the first.
  const supportsMultipleWindows = Platform.OS === 'ios' && Platform.isPad && !__DEV__;
  const windows = createNativeWindows(integration, supportsMultipleWindows);
  const timers = createNativeTimers(transport, packets, windows, systemClock);
  const { clock } = timers;
  return {
    clock,
    createId: randomUUID,
    storage: deviceStorage,
    midi: mergePortProviders(
      [
        createSystemPorts({
          native: transport,
          packets,
          timers,
          windows,
          hasExclusiveOutputs: Platform.OS === 'android',
        }),
        createPeripheralPort(transport, packets, clock),
      ],
      clock
    ),
    network: createNativeNetwork(transport, packets, clock, Constants.deviceName ?? 'Faderloom'),
    bluetooth: createNativeBluetooth({
      native: transport,
      clock,
      permission: createBluetoothPermission(transport),
      createManager: () => new BleManager(),
      advertisingMode: Platform.OS === 'ios' ? 'systemScreen' : 'inApp',
    }),
    billing: createStoreBilling(),
    files: createDeviceFiles(integration),
    images: createDeviceImages(randomUUID),
    device: createNativeDevice(),
    keys: createNativeKeys(integration, {
      codeField: Platform.OS === 'ios' ? 'hidUsage' : 'androidKeyCode',
      isTyping: () => Boolean(TextInput.State.currentlyFocusedInput()),
    }),
    windows,
    shortcuts: createNativeShortcuts(integration, updateWidget),
  };
}
