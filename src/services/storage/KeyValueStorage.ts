export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** One value per key, in order. An absent key gives undefined. */
  readValues: (keys: readonly string[]) => Promise<(string | undefined)[]>;
  /** Atomic for this one key. */
  writeValue: (key: string, value: string) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
}
