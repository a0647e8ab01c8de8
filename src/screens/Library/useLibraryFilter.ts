import { useState } from 'react';

import type { LibraryEntry } from '@/stores/libraryEntry';
import { filterEntries, type LibraryFilter, NO_FILTER } from './selectEntries';

/** The search and type filter. It is cleared when it would hide a controller that was just added. */
export function useLibraryFilter(
  entries: readonly LibraryEntry[]
): [LibraryFilter, (filter: LibraryFilter) => void] {
  const [filter, setFilter] = useState(NO_FILTER);
  const [knownEntries, setKnownEntries] = useState(entries);
  if (entries !== knownEntries) {
    const knownIds = new Set(knownEntries.map(({ controller }) => controller.id));
    const added = entries.filter(({ controller }) => !knownIds.has(controller.id));
    setKnownEntries(entries);
    if (filterEntries(added, filter).length < added.length) setFilter(NO_FILTER);
  }
  return [filter, setFilter];
}
