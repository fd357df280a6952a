import { delMany, getMany, keys as getAllKeys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

/** Uses IndexedDB, because AsyncStorage on the web is localStorage, which holds about 5 MB. */
export const deviceKeyValueStore: KeyValueStore = {
  getAllKeys: () => getAllKeys<string>(),
  getMany: async (keys) => {
    const values = await getMany<string | undefined>(keys);
    return values.map((value) => value ?? null);
  },
  setMany: (entries) => setMany(entries),
  removeMany: (keys) => delMany(keys),
};
