import { deepEqual } from 'fast-equals';
import { z } from 'zod';

import type { BluetoothService } from '@/services/bluetooth/BluetoothService';
import type { StorageState } from './storageStore';

const devicesSchema = z.object({
  devices: z.array(z.object({ id: z.string(), name: z.string() })),
});

/** Reconnects the devices of the last launch, and stores each later change of the list. */
export async function rememberBluetoothDevices(
  bluetooth: BluetoothService,
  storage: StorageState
): Promise<void> {
  const record = storage.openRecord('bluetooth', 'your Bluetooth devices', devicesSchema);
  let storedDevices = (await record.load())?.devices ?? [];
  bluetooth.restoreDevices(storedDevices.map((device) => ({ ...device, rssi: undefined })));
  bluetooth.onChange(() => {
    const devices = bluetooth.listConnectedDevices().map(({ id, name }) => ({ id, name }));
    if (deepEqual(devices, storedDevices)) return;
    storedDevices = devices;
    void record.save({ devices });
  });
}
