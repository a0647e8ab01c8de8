import { useMemo } from 'react';

import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { useSurfacePane } from './useSurfacePane';

const MAX_LISTED_COUNT = 8;

/** The controllers that this pane can switch to, the most recently opened first. */
export function useOtherControllers(): Controller[] {
  const { controller, otherPaneId } = useSurfacePane();
  const entries = useAppStore('library', (state) => state.entries);
  const recentIds = useAppStore('library', (state) => state.recentIds);
  return useMemo(() => {
    const controllersById = new Map(
      entries.map((entry) => [entry.controller.id, entry.controller])
    );
    const ids = new Set([...recentIds, ...controllersById.keys()]);
    ids.delete(controller.id);
    if (otherPaneId) ids.delete(otherPaneId);
    return [...ids].slice(0, MAX_LISTED_COUNT).flatMap((id) => controllersById.get(id) ?? []);
  }, [controller.id, entries, otherPaneId, recentIds]);
}
