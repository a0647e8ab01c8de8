import { useCallback, useSyncExternalStore } from 'react';

import type { DawModel } from '@/core/controllers/daw/dawModel';

/** The name of the held modifier. Without `isEnabled` it is undefined, and a press renders nothing. */
export function useHeldModifierName(model: DawModel, isEnabled: boolean): string | undefined {
  const subscribe = useCallback(
    (onChange: () => void) =>
      model.subscribe((part) => {
        if (part === 'button') onChange();
      }),
    [model]
  );
  return useSyncExternalStore(subscribe, () =>
    isEnabled ? model.getHeldModifierName() : undefined
  );
}
