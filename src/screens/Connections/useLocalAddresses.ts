import { useCallback } from 'react';

import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';

/** This device's addresses, read again on focus and when the network changes. */
export function useLocalAddresses(): string[] | undefined {
  const { device } = useAppContext().services;
  const refreshLocalAddresses = useAppStore('network', (state) => state.refreshLocalAddresses);
  useActiveEffect(
    useCallback(
      () => device.watchOnline(() => void refreshLocalAddresses()),
      [device, refreshLocalAddresses]
    )
  );
  return useAppStore('network', (state) => state.localAddresses);
}
