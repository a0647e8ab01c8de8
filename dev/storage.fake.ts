import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  /** Writes and removals fail once this many have succeeded, as on a full disk or a crash. */
  remainingWriteCount: number;
  failsReads: boolean;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    listKeys: () => Promise.resolve([...values.keys()]),
    readValues: (keys) => Promise.resolve(keys.map((key) => values.get(key))),
    writeValue: (key, value) => Promise.resolve(void values.set(key, value)),
    removeKeys: (keys) => Promise.resolve(keys.forEach((key) => values.delete(key))),
  };
}

/** Adds fault injection to `backend`. */
export function createFakeStorage(backend: KeyValueStorage = createMemoryStorage()): FakeStorage {
  function countWrite(): void {
    if (storage.remainingWriteCount <= 0) throw new Error('database or disk is full');
    storage.remainingWriteCount--;
  }
  const storage: FakeStorage = {
    remainingWriteCount: Infinity,
    failsReads: false,
    listKeys: backend.listKeys,
    async readValues(keys) {
      if (storage.failsReads) throw new Error('disk I/O error');
      return backend.readValues(keys);
    },
    async writeValue(key, value) {
      countWrite();
      await backend.writeValue(key, value);
    },
    async removeKeys(keys) {
      if (keys.length > 0) countWrite();
      await backend.removeKeys(keys);
    },
  };
  return storage;
}
