import { useCallback, useState } from 'react';

import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext } from '@/hooks/useAppContext';
import type { NearbyDevice } from '@/services/bluetooth/BluetoothService';
import type { BluetoothProblem } from './bluetoothNotices';

/** Scanning drains the battery and adds latency to connected devices, so it ends by itself. */
export const SCAN_DURATION_MS = 15_000;

interface BluetoothScan {
  isScanning: boolean;
  /** In the order in which they were found, so that rows do not move under a finger. */
  devices: NearbyDevice[];
  startScan: () => void;
  stopScan: () => void;
}

/** The scan runs only while the screen is shown. Memoize `onProblem`. */
export function useBluetoothScan(onProblem: (problem: BluetoothProblem) => void): BluetoothScan {
  const { bluetooth, clock } = useAppContext().services;
  const [isScanning, setIsScanning] = useState(false);
  const [devices, setDevices] = useState<NearbyDevice[]>([]);

  useActiveEffect(
    useCallback(() => {
      if (!isScanning) return undefined;
      const foundDevices = new Map<string, NearbyDevice>();
      const stopNativeScan = bluetooth.startScan({
        onDevice(device) {
          // Android reports every advertisement, many times a second.
          if (foundDevices.get(device.id)?.name === device.name) return;
          setDevices([...foundDevices.set(device.id, device).values()]);
        },
        onError(reason) {
          setIsScanning(false);
          onProblem({ kind: reason === 'locationOff' ? 'locationOff' : 'scanFailed' });
        },
      });
      const cancelTimeout = clock.startTimer(() => {
        setIsScanning(false);
        if (foundDevices.size === 0) onProblem({ kind: 'nothingFound' });
      }, SCAN_DURATION_MS);
      return () => {
        cancelTimeout();
        stopNativeScan();
      };
    }, [bluetooth, clock, isScanning, onProblem])
  );

  return {
    isScanning,
    devices,
    startScan() {
      setDevices([]);
      setIsScanning(true);
    },
    stopScan: () => setIsScanning(false),
  };
}
