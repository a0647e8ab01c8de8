import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/core/common/errors';
import { migrateRecord } from '@/core/document/migrations/migrate';
import type { AppServices } from '@/services/AppServices';
import { parseEnvelope, serializeRecord } from '@/services/storage/storedJson';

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
  openRecord: <TData>(
    key: string,
    name: string,
    schema: z.ZodType<TData>,
    migrate?: typeof migrateRecord
  ) => StoredRecord<TData>;
  reportDamage: (name: string) => void;
  dismissDamage: () => void;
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
    queue = result;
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

    enqueueWrite: (key, write) => enqueueTask(() => runWrite(key, write)),

    // One task in the queue, so that an outdated write never runs after the one that replaces it.
    retryWrites: () =>
      enqueueTask(async () => {
        for (const [key, { write }] of [...failedWrites]) await runWrite(key, write);
      }),

    openRecord(key, name, schema, migrate = migrateRecord) {
      let damagedText: string | undefined;
      return {
        async load() {
          const [text] = await storage.readValues([key]);
          if (text === undefined) return undefined;
          try {
            const { schemaVersion, data } = parseEnvelope(key, text);
            return schema.parse(migrate(data, schemaVersion, key));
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

  // The system may end the app in the background, and the user may have freed space meanwhile.
  windows.onActiveChange(() => void store.getState().retryWrites());

  return store;
}
