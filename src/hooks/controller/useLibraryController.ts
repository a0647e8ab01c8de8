import type { Controller } from '@/core/document/documentSchema';
import { findEntry } from '@/stores/libraryEntry';
import { useAppStore } from '../useAppContext';

/** The saved fields of a controller. Undefined once it has been deleted. */
export function useLibraryController(controllerId: string): Controller | undefined {
  return useAppStore('library', ({ entries }) => findEntry(entries, controllerId)?.controller);
}
