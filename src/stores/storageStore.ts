import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/core/common/errors';
import type { AppServices } from '@/services/AppServices';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createSingleValueFormat, type RecordFormat } from '@/services/storage/recordFormat';
import {
  NewerRecordError,
  parseEnvelope,
  UnreadableRecordError,
} from '@/services/storage/storedJson';

/** One JSON value, such as the settings. Documents use DocumentRepository instead. */
export interface StoredRecord<TData> {
  /** Resolves to undefined when the record is absent or unreadable. Rejects when storage fails. */
  load: () => Promise<TData | undefined>;
  /**
   * Never rejects: a failure is shown to the user with Retry, and resolves to false. It also
   * resolves to false, and writes nothing, when a newer version of the app wrote the record.
   */
  save: (data: TData) => Promise<boolean>;
}

export interface StorageState {
  /** The cause of the latest write that failed and has not succeeded since. */
  writeFailure: string | undefined;
  /** What could not be read, in the user's words, such as "settings". */
  damagedRecordNames: string[];
  /** What a newer version of the app wrote, in the user's words. */
  newerRecordNames: string[];
  /**
   * Runs `write` after every earlier write. A failure is kept under `key` until a retry or a
   * later write with that key succeeds, so `write` must store the whole latest state.
   */
  enqueueWrite: (key: string, write: () => Promise<void>) => Promise<boolean>;
  /** Runs `task` after every earlier write. Its failure goes to the caller and is not retried. */
  enqueueTask: <TResult>(task: () => Promise<TResult>) => Promise<TResult>;
  retryWrites: () => Promise<void>;
  /** Opens a small record. `name` tells the user what could not be read. */
  openRecord: <TData>(key: string, name: string, schema: z.ZodType<TData>) => StoredRecord<TData>;
  openFormattedRecord: <TData>(
    key: string,
    name: string,
    createFormat: (storage: KeyValueStorage) => RecordFormat<TData>
  ) => StoredRecord<TData>;
  reportDamage: (name: string) => void;
  dismissDamage: () => void;
  reportNewerData: (name: string) => void;
  dismissNewerData: () => void;
}

interface FailedWrite {
  write: () => Promise<void>;
  cause: string;
}

export function createStorageStore({
  storage,
  windows,
  createId,
}: AppServices): StoreApi<StorageState> {
  const failedWrites = new Map<string, FailedWrite>();
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function runWrite(key: string, write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      failedWrites.delete(key);
    } catch (error) {
      failedWrites.set(key, { write, cause: getErrorMessage(error) });
    }
    const writeFailure = [...failedWrites.values()].at(-1)?.cause;
    if (writeFailure !== store.getState().writeFailure) store.setState({ writeFailure });
    return !failedWrites.has(key);
  }

  const store = createStore<StorageState>((set, get) => ({
    writeFailure: undefined,
    damagedRecordNames: [],
    newerRecordNames: [],

    enqueueTask,
    enqueueWrite: (key, write) => enqueueTask(() => runWrite(key, write)),

    // One task in the queue, so that an outdated write never runs after the one that replaces it.
    retryWrites: () =>
      enqueueTask(async () => {
        for (const [key, { write }] of [...failedWrites]) await runWrite(key, write);
      }),

    openRecord: (key, name, schema) =>
      get().openFormattedRecord(key, name, () => createSingleValueFormat(storage, key, schema)),

    openFormattedRecord(key, name, createFormat) {
      const format = createFormat(storage);
      let damagedText: string | undefined;
      let isNewer = false;
      return {
        async load() {
          const [text] = await storage.readValues([key]);
          if (text === undefined) return undefined;
          try {
            return await format.read(parseEnvelope(key, text));
          } catch (error) {
            if (!(error instanceof UnreadableRecordError)) throw error;
            isNewer = error instanceof NewerRecordError;
            if (isNewer) {
              get().reportNewerData(name);
            } else {
              damagedText = text;
              get().reportDamage(name);
            }
            return undefined;
          }
        },
        async save(data) {
          if (isNewer) return false;
          return get().enqueueWrite(key, async () => {
            // Damaged data is moved aside, never overwritten.
            if (damagedText !== undefined) {
              await storage.writeValue(`damaged/${key}/${createId()}`, damagedText);
              damagedText = undefined;
            }
            await format.write(data);
          });
        },
      };
    },

    reportDamage: (name) =>
      set({ damagedRecordNames: [...new Set([...get().damagedRecordNames, name])] }),
    dismissDamage: () => set({ damagedRecordNames: [] }),
    reportNewerData: (name) =>
      set({ newerRecordNames: [...new Set([...get().newerRecordNames, name])] }),
    dismissNewerData: () => set({ newerRecordNames: [] }),
  }));

  // The system may end the app in the background, and the user may have freed space meanwhile.
  windows.onActiveChange(() => void store.getState().retryWrites());

  return store;
}
