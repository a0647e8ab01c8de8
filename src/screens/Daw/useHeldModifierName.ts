import { useCallback, useSyncExternalStore } from 'react';

import type { MackieDevice } from '../../core/mackie/mackieDevice';

/** The name of the held modifier. Without `isEnabled` it is undefined, and a press renders nothing. */
export function useHeldModifierName(device: MackieDevice, isEnabled: boolean): string | undefined {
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
