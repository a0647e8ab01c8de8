import { useEffect } from 'react';

import type { ControllerRuntime } from '@/core/controllers/createControllerRuntime';
import type { Controller } from '@/core/document/documentSchema';
import { listMappedKeyCodes } from '@/core/document/remote/remoteMappings';
import { useAppContext } from '../useAppContext';

/** Gives `runtime` the hardware keys that `controller` has mapped. */
export function useRemoteKeys(controller: Controller, runtime: ControllerRuntime): void {
  const { keys } = useAppContext().services;
  const joinedCodes = listMappedKeyCodes(controller).join();
  useEffect(
    () => (joinedCodes ? keys.watchKeys(joinedCodes.split(','), runtime.receiveKey) : undefined),
    [joinedCodes, keys, runtime]
  );
}
