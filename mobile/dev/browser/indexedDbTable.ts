import { createStore, delMany, promisifyRequest, setMany } from 'idb-keyval';

import type { Table } from '../storage/table';

/** Opens a table that survives a reload. */
export function openIndexedDbTable<Value>(name: string): Table<Value> {
  const store = createStore(`hahlo-${name}`, name);
  return {
    async listKeys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await store('readonly', (entries) =>
        promisifyRequest(entries.getAllKeys(range)),
      );
      return keys.map(String);
    },
    // One range read, like AsyncStorage's one query, in place of a request for each key.
    async getMany(keys) {
      if (keys.length === 0) return [];
      const sortedKeys = [...keys].sort();
      const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
      const [storedKeys, values] = await store('readonly', (entries) =>
        Promise.all([
          promisifyRequest(entries.getAllKeys(range)),
          promisifyRequest<Value[]>(entries.getAll(range)),
        ]),
      );
      const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
      return keys.map((key) => valuesByKey.get(key));
    },
    setMany: (entries) => setMany(entries, store),
    deleteMany: (keys) => delMany(keys, store),
  };
}
