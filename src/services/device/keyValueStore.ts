import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../types';

/** `multiGet` takes quadratic time in the number of keys, which it deduplicates with `indexOf`. */
const READ_BATCH_SIZE = 200;

export const deviceKeyValueStore: KeyValueStore = {
  async readValues(keys) {
    const values: (string | null)[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
      for (const [, value] of pairs) values.push(value ?? null);
    }
    return values;
  },
  async writeValues(pairs) {
    // `multiSet` throws for an empty list.
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  removeKeys(keys) {
    return AsyncStorage.multiRemove(keys);
  },
  listKeys() {
    return AsyncStorage.getAllKeys();
  },
};
