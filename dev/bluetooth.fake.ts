import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type {
  BluetoothAvailability,
  BluetoothService,
  NearbyDevice,
} from '@/services/bluetooth/BluetoothService';
import type { FakeMidi } from './midi.fake';

const RESPONSE_DELAY_MS = 200;

export interface FakeBluetooth extends BluetoothService {
  /** What the permission prompt leads to. */
  promptResult: BluetoothAvailability;
  promptCount: number;
  activeScanCount: number;
  nearbyDevices: NearbyDevice[];
  /** Makes `startScan`, `connect` and `startAdvertising` fail. */
  isFailing: boolean;
  setAvailability: (availability: BluetoothAvailability) => void;
}

export function createFakeBluetooth(clock: Clock, midi: FakeMidi): FakeBluetooth {
  const changes = createListeners();
  const connectedDevices = new Map<string, NearbyDevice>();
  let availability: BluetoothAvailability = 'notAsked';
  let isAdvertising = false;

  async function waitForResponse(): Promise<void> {
    await new Promise<void>((resolve) => clock.startTimer(resolve, RESPONSE_DELAY_MS));
    if (bluetooth.isFailing) throw new Error('the fake is set to fail');
  }

  function attachDevice(device: NearbyDevice): void {
    connectedDevices.set(device.id, device);
    midi.addPort(device.name, 'bluetooth');
    changes.emit();
  }

  function setAdvertising(nextIsAdvertising: boolean): void {
    isAdvertising = nextIsAdvertising;
    changes.emit();
  }

  const bluetooth: FakeBluetooth = {
    promptResult: 'ready',
    promptCount: 0,
    activeScanCount: 0,
    nearbyDevices: [
      { id: 'stage-piano', name: 'Stage Piano', rssi: -48 },
      { id: 'foot-controller', name: 'Foot Controller', rssi: -86 },
    ],
    isFailing: false,
    advertisingMode: 'inApp',
    onChange: changes.subscribe,
    getAvailability: () => Promise.resolve(availability),
    setAvailability(nextAvailability) {
      availability = nextAvailability;
      changes.emit();
    },
    requestAccess() {
      if (availability === 'notAsked') {
        bluetooth.promptCount++;
        availability = bluetooth.promptResult;
      }
      return Promise.resolve(availability);
    },
    startScan(listener) {
      bluetooth.activeScanCount++;
      const cancelResults = clock.startTimer(() => {
        if (bluetooth.isFailing) listener.onError('failed');
        else bluetooth.nearbyDevices.forEach(listener.onDevice);
      }, RESPONSE_DELAY_MS);
      return () => {
        bluetooth.activeScanCount--;
        cancelResults();
      };
    },
    async connect(device) {
      await waitForResponse();
      attachDevice(device);
    },
    restoreDevices: (devices) => devices.forEach(attachDevice),
    disconnect(deviceId) {
      const device = connectedDevices.get(deviceId);
      if (device) midi.dropPort(device.name);
      connectedDevices.delete(deviceId);
      changes.emit();
    },
    listConnectedDevices: () => [...connectedDevices.values()],
    async startAdvertising() {
      await waitForResponse();
      setAdvertising(bluetooth.advertisingMode === 'inApp');
    },
    stopAdvertising: () => setAdvertising(false),
    isAdvertising: () => isAdvertising,
  };
  return bluetooth;
}
