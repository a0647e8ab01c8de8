import type { ControllerDocument } from '@/core/document/documentSchema';
import { migrateLiveState } from '@/core/document/migrations/migrate';
import type { ControllerModel } from '@/core/runtime/ControllerModel';
import { createSplitFormat } from '@/services/storage/splitFormat';
import type { StorageState, StoredRecord } from './storageStore';

/** The control values that one controller keeps between launches. */
export interface LiveStateRecord {
  restoreModel: (model: ControllerModel) => void;
  /** Writes only what differs from the state that was last restored or saved. */
  saveModel: (model: ControllerModel) => void;
}

/** The id of the controller whose live values the storage key `key` holds. */
export function findLiveStateOwner(key: string): string | undefined {
  return /^live(?:-part)?\/([^/]+)/.exec(key)?.[1];
}

function openLiveStateRecord(
  { openFormattedRecord }: StorageState,
  document: ControllerDocument,
  changedKeys = new Set<string>()
): StoredRecord<unknown> {
  const { id } = document.controller;
  const key = `live/${id}`;
  return openFormattedRecord(key, 'the last control values', (storage) =>
    createSplitFormat(storage, key, `live-part/${id}/`, changedKeys, (liveState, version) =>
      migrateLiveState(liveState, version, document)
    )
  );
}

/** Rewrites the live values of `document` in the current format, before it can be edited. */
export async function migrateLiveStateRecord(
  storage: StorageState,
  document: ControllerDocument
): Promise<void> {
  const record = openLiveStateRecord(storage, document);
  const liveState = await record.load();
  if (liveState !== undefined) await record.save(liveState);
}

export async function loadLiveStateRecord(
  storage: StorageState,
  document: ControllerDocument
): Promise<LiveStateRecord> {
  const changedKeys = new Set<string>();
  const record = openLiveStateRecord(storage, document, changedKeys);
  const storedState = await record.load();

  function saveModel(model: ControllerModel): void {
    const liveState = model.getLiveState?.();
    for (const key of model.takeChangedLiveKeys?.() ?? []) changedKeys.add(key);
    if (liveState !== undefined) void record.save(liveState);
  }

  return {
    restoreModel(model) {
      if (storedState === undefined) return;
      model.restoreLiveState?.(storedState);
      // The first save compares every value, which must not happen while the user plays.
      saveModel(model);
    },
    saveModel,
  };
}
