import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { configureDestination, type DestinationSettings } from '@/core/document/destinations';
import { createUniqueName } from '@/core/document/controllerNames';
import { copyDocument } from '@/core/document/copyWithNewIds';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { chooseOrder, planMove } from '@/core/document/libraryOrder';
import { canAddController, listLockedFeatures, type Plan } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import { createDocumentRepository } from '@/services/storage/documentRepository';
import { DamagedRecordError } from '@/services/storage/storedJson';
import {
  createLibraryEntry,
  findEntry,
  type LibraryEntry,
  libraryEntrySchema,
  sortEntries,
} from './libraryEntry';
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
  /** Most recently opened first. */
  recentIds: string[];
  load: () => Promise<void>;
  /** Rejects with DamagedRecordError when a page or preset cannot be read. */
  loadDocument: (id: string) => Promise<ControllerDocument>;
  addDocument: (document: ControllerDocument) => Promise<SaveResult>;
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

export function createLibraryStore(
  { storage, clock, createId }: AppServices,
  storageStore: StoreApi<StorageState>,
  getPlan: () => Plan
): StoreApi<LibraryState> {
  const repository = createDocumentRepository(storage, 'controller', libraryEntrySchema, createId);
  const { enqueueWrite, openRecord } = storageStore.getState();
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

    return {
      entries: [],
      documents: new Map(),
      damagedIds: [],
      recentIds: [],

      async load() {
        const { headers, damagedIds, outdatedIds } = await repository.loadIndex();
        const documents = new Map<string, ControllerDocument>();
        for (const id of outdatedIds) {
          try {
            const document = await repository.loadDocument(id);
            documents.set(id, document);
            headers.push(createLibraryEntry(document));
          } catch (error) {
            if (!(error instanceof DamagedRecordError)) throw error;
            damagedIds.push(id);
          }
        }
        const ids = new Set(headers.map((entry) => entry.controller.id));
        const recentIds = ((await recentsRecord.load()) ?? []).filter((id) => ids.has(id));
        set({ entries: sortEntries(headers), damagedIds, recentIds, documents });
        for (const id of documents.keys()) await persistController(id);
      },

      async loadDocument(id) {
        const stored = get().documents.get(id) ?? (await repository.loadDocument(id));
        // Another caller may have loaded, changed or deleted the controller during the read.
        const loaded = get().documents.get(id);
        if (loaded) return loaded;
        const entry = findEntry(get().entries, id);
        if (!entry) throw new Error(`no controller has id "${id}"`);
        const document = { ...stored, controller: entry.controller };
        set({ documents: new Map(get().documents).set(id, document) });
        return document;
      },

      async addDocument(document) {
        const controllers = listControllers();
        if (!canAddController(getPlan(), controllers.length)) return 'limitReached';
        const order = chooseOrder(controllers, document.controller.order);
        const added = { ...document, controller: { ...document.controller, order } };
        return commitEntry(createLibraryEntry(added), added);
      },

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
        // Queued ahead of the draft's removal, so that a controller that survives keeps its draft.
        const saving = persistController(id);
        const documents = new Map(get().documents);
        documents.delete(id);
        set({
          entries: get().entries.filter((entry) => entry.controller.id !== id),
          documents,
          damagedIds: get().damagedIds.filter((other) => other !== id),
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
