import { useCallback } from 'react';

import type { HapticKind } from '@/services/device/DeviceService';
import { useAppContext } from './useAppContext';

/** Returns a stable function that plays a haptic unless the user turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, stores } = useAppContext();
  return useCallback(
    (kind) => {
      if (stores.settings.getState().settings.hasHaptics) services.device.playHaptic(kind);
    },
    [services, stores]
  );
}
