import { useCallback, useEffect, useState } from 'react';

import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ControllerRuntime } from '@/core/controllers/createControllerRuntime';
import { DamagedRecordError, NewerRecordError } from '@/services/storage/storedJson';
import { findEntry } from '@/stores/libraryEntry';
import { useAppStore } from '../useAppContext';

export type LoadFailureCause = 'newer' | 'damaged' | 'storage';

export type ControllerLoadState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; cause: LoadFailureCause; retry: () => void }
  | { status: 'ready'; document: ControllerDocument; runtime: ControllerRuntime };

function getFailureCause(error: unknown): LoadFailureCause {
  if (error instanceof NewerRecordError) return 'newer';
  return error instanceof DamagedRecordError ? 'damaged' : 'storage';
}

/** Loads a controller and starts its runtime. Screens use it through `<ControllerLoader>`. */
export function useControllerRuntime(controllerId: string): ControllerLoadState {
  const exists = useAppStore(
    'library',
    ({ entries }) => findEntry(entries, controllerId) !== undefined
  );
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId));
  const runtime = useAppStore('runtime', ({ runtimes }) => runtimes.get(controllerId));
  const startRuntime = useAppStore('runtime', (state) => state.startRuntime);
  const retainRuntime = useAppStore('runtime', (state) => state.retainRuntime);
  const [failure, setFailure] = useState<{ controllerId: string; error: unknown }>();
  const hasFailed = failure?.controllerId === controllerId;
  const retry = useCallback(() => setFailure(undefined), []);

  useEffect(() => {
    if (!exists || hasFailed) return;
    startRuntime(controllerId).catch((error: unknown) => setFailure({ controllerId, error }));
  }, [controllerId, exists, hasFailed, startRuntime]);

  useEffect(() => retainRuntime(controllerId), [controllerId, retainRuntime]);

  if (!exists) return { status: 'missing' };
  if (document && runtime) return { status: 'ready', document, runtime };
  if (!hasFailed) return { status: 'loading' };
  return { status: 'failed', cause: getFailureCause(failure.error), retry };
}
