import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValueStore';

export const deviceKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
