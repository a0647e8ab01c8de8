import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '@/core/common/clock';
import { type ControllerDocument, controllerSchema } from '@/core/document/documentSchema';
import type { AppServices } from '@/services/AppServices';
import { createDocumentRepository } from '@/services/storage/documentRepository';
import { NewerRecordError, UnreadableRecordError } from '@/services/storage/storedJson';
import type { StorageState } from './storageStore';

export const DRAFT_WRITE_DELAY_MS = 1_000;

const RECORD_NAME = 'unsaved changes from the Editor';

const draftHeaderSchema = z.object({ controller: controllerSchema });

export interface DraftStorage {
  /** Resolves to the readable drafts of `controllerIds`, and removes those of other controllers. */
  loadDrafts: (controllerIds: ReadonlySet<string>) => Promise<ControllerDocument[]>;
  /** Writes at most DRAFT_WRITE_DELAY_MS later, or as soon as a window becomes inactive. */
  scheduleWrite: (controllerId: string) => void;
  /** Makes storage match `getDraft(controllerId)`. */
  writeNow: (controllerId: string) => Promise<boolean>;
}

/** `getDraft` returns undefined for a controller without unsaved changes. */
export function createDraftStorage(
  { storage, clock, windows, createId }: AppServices,
  storageStore: StoreApi<StorageState>,
  getDraft: (controllerId: string) => ControllerDocument | undefined
): DraftStorage {
  const repository = createDocumentRepository({
    storage,
    namespace: 'draft',
    headerSchema: draftHeaderSchema,
    createId,
  });
  const { enqueueWrite, reportDamage, reportNewerData } = storageStore.getState();
  const timers = new Map<string, CancelTimer>();
  const storedIds = new Set<string>();
  const damagedIds = new Set<string>();
  // A newer version wrote these drafts, so they are neither replaced nor removed.
  const newerIds = new Set<string>();

  async function removeDraft(id: string): Promise<void> {
    if (storedIds.has(id)) await repository.remove(id);
    storedIds.delete(id);
  }

  /** Damaged data is moved aside, never overwritten. */
  async function moveDamagedDraft(id: string): Promise<void> {
    const keys = (await storage.listKeys()).filter(
      (key) => key === `draft/${id}` || key.startsWith(`draft-part/${id}/`)
    );
    const values = await storage.readValues(keys);
    for (const [index, key] of keys.entries()) {
      await storage.writeValue(`damaged/${key}/${createId()}`, values[index] ?? '');
    }
    await removeDraft(id);
    damagedIds.delete(id);
  }

  function writeNow(id: string): Promise<boolean> {
    timers.get(id)?.();
    timers.delete(id);
    return enqueueWrite(`draft/${id}`, async () => {
      if (newerIds.has(id)) return;
      if (damagedIds.has(id)) await moveDamagedDraft(id);
      const draft = getDraft(id);
      if (!draft) return removeDraft(id);
      await repository.save({ controller: draft.controller }, { ...draft, presets: [] });
      storedIds.add(id);
    });
  }

  async function readDraft(id: string): Promise<ControllerDocument[]> {
    try {
      return [await repository.loadDocument(id)];
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      (error instanceof NewerRecordError ? newerIds : damagedIds).add(id);
      return [];
    }
  }

  windows.onActiveChange(() => [...timers.keys()].forEach((id) => void writeNow(id)));

  return {
    writeNow,

    scheduleWrite(id) {
      if (timers.has(id)) return;
      timers.set(
        id,
        clock.startTimer(() => void writeNow(id), DRAFT_WRITE_DELAY_MS)
      );
    },

    async loadDrafts(controllerIds) {
      const index = await repository.loadIndex();
      const readableIds = [
        ...index.headers.map(({ controller }) => controller.id),
        ...index.outdatedIds,
      ];
      for (const id of [...readableIds, ...index.unreadableIds]) storedIds.add(id);
      for (const id of index.unreadableIds) {
        (index.newerIds.includes(id) ? newerIds : damagedIds).add(id);
      }
      const ownedIds = readableIds.filter((id) => controllerIds.has(id));
      const drafts = (await Promise.all(ownedIds.map(readDraft))).flat();
      if (damagedIds.size > 0) reportDamage(RECORD_NAME);
      if ([...newerIds].some((id) => controllerIds.has(id))) reportNewerData(RECORD_NAME);
      for (const id of storedIds) {
        if (damagedIds.has(id) || !controllerIds.has(id)) void writeNow(id);
      }
      return drafts;
    },
  };
}
