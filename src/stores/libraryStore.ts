import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  configureDestination,
  type DestinationSettings,
} from '@/core/document/destinations/destinations';
import { createUniqueName } from '@/core/document/controllerNames';
import { copyDocument } from '@/core/document/copyWithNewIds';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { chooseOrder, planMove } from '@/core/document/libraryOrder';
import { canAddController, listLockedFeatures, type Plan } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import { createDocumentRepository } from '@/services/storage/documentRepository';
import {
  createLibraryEntry,
  findEntry,
  type LibraryEntry,
  libraryEntrySchema,
  sortEntries,
} from './libraryEntry';
import { migrateControllers } from './migrateControllers';
import { preloadPresets } from './preloadPresets';
import type { StorageState } from './storageStore';

const MAX_RECENT_COUNT = 50;

/**
 * `failed`: the change is in memory and the storage banner offers Retry. `locked` and
 * `limitReached`: the plan refused it and nothing changed.
 */
export type SaveResult = 'saved' | 'failed' | 'locked' | 'limitReached';

export interface LibraryState {
  /** Sorted by `controller.order`. */
  entries: LibraryEntry[];
  /** The documents that have been loaded, by controller id. */
  documents: ReadonlyMap<string, ControllerDocument>;
  /** Controllers whose record cannot be read. They stay in storage until the user deletes them. */
  damagedIds: string[];
  /** Those of `damagedIds` that a newer version of the app wrote. */
  newerIds: string[];
  /** Most recently opened first. */
  recentIds: string[];
  load: () => Promise<void>;
  /** Keeps the document in `documents`. Rejects with UnreadableRecordError. */
  loadDocument: (id: string) => Promise<ControllerDocument>;
  /** Like `loadDocument`, but keeps nothing. A `preview` may lack presets and later pages. */
  readDocument: (id: string, extent?: 'whole' | 'preview') => Promise<ControllerDocument>;
  addDocument: (document: ControllerDocument) => Promise<SaveResult>;
  /**
   * Stores a validated document without keeping it in memory, and resolves to the id that it got,
   * or to undefined at the plan's limit. If its id is taken, it becomes a copy, with the id `copyId`
   * if that is free. Rejects, with the library unchanged, when the write fails.
   */
  importDocument: (document: ControllerDocument, copyId?: string) => Promise<string | undefined>;
  duplicateController: (id: string) => Promise<SaveResult>;
  /** Applies `edit` to the latest document, so edits from two windows never replace each other. */
  updateDocument: (
    id: string,
    edit: (document: ControllerDocument) => ControllerDocument
  ) => Promise<SaveResult>;
  renameController: (id: string, name: string) => Promise<SaveResult>;
  /** Without `destinationId`, each field goes to the default destination of its protocol. */
  configurePorts: (
    id: string,
    settings: DestinationSettings,
    destinationId?: string
  ) => Promise<SaveResult>;
  moveController: (id: string, targetIndex: number) => Promise<void>;
  deleteController: (id: string) => Promise<SaveResult>;
  markOpened: (id: string) => void;
}

export function isIdTaken({ entries, damagedIds }: LibraryState, id: string): boolean {
  return damagedIds.includes(id) || findEntry(entries, id) !== undefined;
}

export function createLibraryStore(
  { storage, clock, createId }: AppServices,
  storageStore: StoreApi<StorageState>,
  getPlan: () => Plan
): StoreApi<LibraryState> {
  const { enqueueWrite, enqueueTask, openRecord, reportDamage } = storageStore.getState();
  const repository = createDocumentRepository({
    storage,
    namespace: 'controller',
    headerSchema: libraryEntrySchema,
    createId,
    onDamagedPreset: (name) => reportDamage(`the preset “${name}”`),
  });
  const recentsRecord = openRecord('recents', 'your recent controllers', z.array(z.string()));

  return createStore<LibraryState>((set, get) => {
    const listControllers = (): Controller[] => get().entries.map((entry) => entry.controller);

    /** Makes storage match memory for controller `id`, which may have been deleted. */
    async function persistController(id: string): Promise<SaveResult> {
      const isSaved = await enqueueWrite(`controller/${id}`, () => {
        const entry = findEntry(get().entries, id);
        return entry ? repository.save(entry, get().documents.get(id)) : repository.remove(id);
      });
      return isSaved ? 'saved' : 'failed';
    }

    function commitEntry(entry: LibraryEntry, document?: ControllerDocument): Promise<SaveResult> {
      const { id } = entry.controller;
      const { entries, documents } = get();
      set({
        entries: sortEntries([...entries.filter((other) => other.controller.id !== id), entry]),
        documents: document ? new Map(documents).set(id, document) : documents,
      });
      return persistController(id);
    }

    async function patchController(id: string, changes: Partial<Controller>): Promise<SaveResult> {
      const entry = findEntry(get().entries, id);
      if (!entry) return 'failed';
      const controller = { ...entry.controller, ...changes };
      const document = get().documents.get(id);
      return commitEntry({ ...entry, controller }, document && { ...document, controller });
    }

    /** `document` with a free order, or undefined when the plan allows no further controller. */
    function assignOrder(document: ControllerDocument): ControllerDocument | undefined {
      const controllers = listControllers();
      if (!canAddController(getPlan(), controllers.length)) return undefined;
      const order = chooseOrder(controllers, document.controller.order);
      return { ...document, controller: { ...document.controller, order } };
    }

    return {
      entries: [],
      documents: new Map(),
      damagedIds: [],
      newerIds: [],
      recentIds: [],

      async load() {
        const { headers, outdatedIds, unreadableIds, newerIds } = await repository.loadIndex();
        const migration = await migrateControllers(
          repository,
          storageStore.getState(),
          outdatedIds
        );
        const entries = sortEntries([...headers, ...migration.entries]);
        const ids = new Set(entries.map((entry) => entry.controller.id));
        const recentIds = ((await recentsRecord.load()) ?? []).filter((id) => ids.has(id));
        const damagedIds = [...unreadableIds, ...migration.unreadableIds];
        set({ entries, documents: migration.unsavedDocuments, damagedIds, newerIds, recentIds });
      },

      async readDocument(id, extent) {
        const loaded = get().documents.get(id);
        if (loaded) return loaded;
        const stored = await repository.loadDocument(id, extent).catch((error: unknown) => {
          // A save during the read removes the parts that it replaces.
          const saved = get().documents.get(id);
          if (saved) return saved;
          throw error;
        });
        const entry = findEntry(get().entries, id);
        if (!entry) throw new Error(`no controller has id "${id}"`);
        return { ...stored, controller: entry.controller };
      },

      async loadDocument(id) {
        const stored = await get().readDocument(id);
        // Another caller may have loaded, changed or deleted the controller during the read.
        const loaded = get().documents.get(id);
        if (loaded) return loaded;
        const entry = findEntry(get().entries, id);
        if (!entry) throw new Error(`no controller has id "${id}"`);
        const document = { ...stored, controller: entry.controller };
        set({ documents: new Map(get().documents).set(id, document) });
        preloadPresets(clock, document.presets);
        return document;
      },

      async addDocument(document) {
        const added = assignOrder(document);
        return added ? commitEntry(createLibraryEntry(added), added) : 'limitReached';
      },

      importDocument: (document, copyId) =>
        enqueueTask(async () => {
          const freeId = copyId === undefined || isIdTaken(get(), copyId) ? undefined : copyId;
          const added = assignOrder(
            isIdTaken(get(), document.controller.id)
              ? copyDocument(document, createId, clock.getTimestamp(), freeId)
              : document
          );
          if (!added) return undefined;
          const entry = createLibraryEntry(added);
          await repository.save(entry, added, true);
          set({ entries: sortEntries([...get().entries, entry]) });
          return added.controller.id;
        }),

      async duplicateController(id) {
        const copy = copyDocument(await get().loadDocument(id), createId, clock.getTimestamp());
        const existingNames = listControllers().map((controller) => controller.name);
        const name = createUniqueName(copy.controller.name, existingNames);
        return get().addDocument({ ...copy, controller: { ...copy.controller, name } });
      },

      async updateDocument(id, edit) {
        if (findEntry(get().entries, id) && !get().documents.has(id)) await get().loadDocument(id);
        const current = get().documents.get(id);
        if (!current) return 'failed';
        const edited = edit(current);
        if (edited === current) return 'saved';
        const controller = { ...edited.controller, updatedAt: clock.getTimestamp() };
        const document = { ...edited, controller };
        const entry = createLibraryEntry(document);
        const previousFeatures = findEntry(get().entries, id)?.requiredFeatures ?? [];
        const addsLockedFeature = listLockedFeatures(getPlan(), entry.requiredFeatures).some(
          (feature) => !previousFeatures.includes(feature)
        );
        return addsLockedFeature ? 'locked' : commitEntry(entry, document);
      },

      renameController: (id, name) =>
        patchController(id, { name, updatedAt: clock.getTimestamp() }),

      async configurePorts(id, settings, destinationId) {
        const entry = findEntry(get().entries, id);
        if (!entry) return 'failed';
        return patchController(id, configureDestination(entry.controller, settings, destinationId));
      },

      async moveController(id, targetIndex) {
        for (const step of planMove(listControllers(), id, targetIndex)) {
          await patchController(step.id, { order: step.order });
        }
      },

      deleteController(id) {
        // Queued ahead of the draft's removal, so the draft stays if this removal is interrupted.
        const saving = persistController(id);
        const documents = new Map(get().documents);
        documents.delete(id);
        set({
          entries: get().entries.filter((entry) => entry.controller.id !== id),
          documents,
          damagedIds: get().damagedIds.filter((other) => other !== id),
          newerIds: get().newerIds.filter((other) => other !== id),
          recentIds: get().recentIds.filter((other) => other !== id),
        });
        return saving;
      },

      markOpened(id) {
        const { recentIds } = get();
        if (recentIds[0] === id) return;
        const others = recentIds.filter((other) => other !== id);
        set({ recentIds: [id, ...others].slice(0, MAX_RECENT_COUNT) });
        void recentsRecord.save(get().recentIds);
      },
    };
  });
}
