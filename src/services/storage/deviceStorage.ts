import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

export const deviceStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readValues(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? undefined);
  },
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
  async removeKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
