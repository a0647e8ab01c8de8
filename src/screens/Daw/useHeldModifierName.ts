import { useCallback, useSyncExternalStore } from 'react';

import type { DawDevice } from '@/core/controllers/daw/dawDevice';

/** The name of the held modifier. Without `isEnabled` it is undefined, and a press renders nothing. */
export function useHeldModifierName(device: DawDevice, isEnabled: boolean): string | undefined {
  const subscribe = useCallback(
    (onChange: () => void) =>
      device.subscribe((part) => {
        if (part === 'button') onChange();
      }),
    [device]
  );
  return useSyncExternalStore(subscribe, () =>
    isEnabled ? device.getHeldModifierName() : undefined
  );
}
