import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '../core/common/errors';
import type { AppServices } from '../services/AppServices';
import { parseRecord, serializeRecord } from '../services/storage/storedJson';

/** One small JSON value, such as the settings. Documents use DocumentRepository instead. */
export interface StoredRecord<TData> {
  /** Resolves to undefined when the record is absent or damaged. Rejects when storage fails. */
  load: () => Promise<TData | undefined>;
  /** Never rejects: a failure is shown to the user with Retry, and resolves to false. */
  save: (data: TData) => Promise<boolean>;
}

export interface StorageState {
  /** The cause of the latest write that failed and has not succeeded since. */
  writeFailure: string | undefined;
  /** What could not be read, in the user's words, such as "settings". */
  damagedRecordNames: string[];
  /**
   * Runs `write` after every earlier write. A failure is kept under `key` until a retry or a
   * later write with that key succeeds, so `write` must store the whole latest state.
   */
  enqueueWrite: (key: string, write: () => Promise<void>) => Promise<boolean>;
  retryWrites: () => Promise<void>;
  /** `name` tells the user what was damaged. */
  openRecord: <TData>(key: string, name: string, schema: z.ZodType<TData>) => StoredRecord<TData>;
  reportDamage: (name: string) => void;
  dismissDamage: () => void;
}

interface FailedWrite {
  write: () => Promise<void>;
  cause: string;
}

export function createStorageStore({ storage, createId }: AppServices): StoreApi<StorageState> {
  const failedWrites = new Map<string, FailedWrite>();
  let queue: Promise<unknown> = Promise.resolve();

  return createStore<StorageState>((set, get) => ({
    writeFailure: undefined,
    damagedRecordNames: [],

    enqueueWrite(key, write) {
      const result = queue.then(async () => {
        try {
          await write();
          failedWrites.delete(key);
        } catch (error) {
          failedWrites.set(key, { write, cause: getErrorMessage(error) });
        }
        const writeFailure = [...failedWrites.values()].at(-1)?.cause;
        if (writeFailure !== get().writeFailure) set({ writeFailure });
        return !failedWrites.has(key);
      });
      queue = result;
      return result;
    },

    async retryWrites() {
      // A queued write may supersede a failed one, so the queue drains first.
      await queue;
      await Promise.all(
        [...failedWrites].map(([key, { write }]) => get().enqueueWrite(key, write))
      );
    },

    openRecord(key, name, schema) {
      let damagedText: string | undefined;
      return {
        async load() {
          const [text] = await storage.readValues([key]);
          if (text === undefined) return undefined;
          try {
            return parseRecord(key, text, schema);
          } catch {
            damagedText = text;
            get().reportDamage(name);
            return undefined;
          }
        },
        save: (data) =>
          get().enqueueWrite(key, async () => {
            // Unreadable data is moved aside, never overwritten.
            if (damagedText !== undefined) {
              await storage.writeValue(`damaged/${key}/${createId()}`, damagedText);
              damagedText = undefined;
            }
            await storage.writeValue(key, serializeRecord(data, schema));
          }),
      };
    },

    reportDamage: (name) =>
      set({ damagedRecordNames: [...new Set([...get().damagedRecordNames, name])] }),
    dismissDamage: () => set({ damagedRecordNames: [] }),
  }));
}
