import { useCallback, useState } from 'react';

import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext } from '@/hooks/useAppContext';
import type { BluetoothAvailability, NearbyDevice } from '@/services/bluetooth/BluetoothService';

interface BluetoothStatus {
  availability: BluetoothAvailability;
  connectedDevices: NearbyDevice[];
  isAdvertising: boolean;
  /** Asks for permission where needed, and resolves to whether Bluetooth can be used. */
  requestAccess: () => Promise<boolean>;
}

/** Reads the status again whenever the user returns, for example from the system settings. */
export function useBluetoothStatus(): BluetoothStatus {
  const { bluetooth } = useAppContext().services;
  const [availability, setAvailability] = useState<BluetoothAvailability>('notAsked');
  const [connectedDevices, setConnectedDevices] = useState(bluetooth.listConnectedDevices);
  const [isAdvertising, setIsAdvertising] = useState(bluetooth.isAdvertising);

  useActiveEffect(
    useCallback(() => {
      function readStatus(): void {
        void bluetooth.getAvailability().then(setAvailability);
        setConnectedDevices(bluetooth.listConnectedDevices());
        setIsAdvertising(bluetooth.isAdvertising());
      }
      readStatus();
      return bluetooth.onChange(readStatus);
    }, [bluetooth])
  );

  async function requestAccess(): Promise<boolean> {
    const result = await bluetooth.requestAccess();
    setAvailability(result);
    return result === 'ready';
  }

  return { availability, connectedDevices, isAdvertising, requestAccess };
}
