import type { ControllerDocument } from '@/core/document/documentSchema';
import type { DocumentRepository } from '@/services/storage/documentRepository';
import { UnreadableRecordError } from '@/services/storage/storedJson';
import { createLibraryEntry, type LibraryEntry } from './libraryEntry';
import { migrateLiveStateRecord } from './liveStateRecord';
import type { StorageState } from './storageStore';

export interface MigrationOutcome {
  entries: LibraryEntry[];
  /** The migrated documents whose write failed, by id. The storage banner offers Retry. */
  unsavedDocuments: Map<string, ControllerDocument>;
  unreadableIds: string[];
}

/**
 * Rewrites the controllers in `outdatedIds` in the current format, one at a time. Each commits on
 * its own and after its live values, so the next launch continues an interrupted run.
 */
export async function migrateControllers(
  repository: DocumentRepository<LibraryEntry>,
  storage: StorageState,
  outdatedIds: readonly string[]
): Promise<MigrationOutcome> {
  const outcome: MigrationOutcome = { entries: [], unsavedDocuments: new Map(), unreadableIds: [] };
  for (const id of outdatedIds) {
    try {
      const document = await repository.loadDocument(id);
      const entry = createLibraryEntry(document);
      await migrateLiveStateRecord(storage, document);
      const isSaved = await storage.enqueueWrite(`controller/${id}`, () =>
        repository.save(entry, document, true)
      );
      outcome.entries.push(entry);
      if (!isSaved) outcome.unsavedDocuments.set(id, document);
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      outcome.unreadableIds.push(id);
    }
  }
  return outcome;
}
