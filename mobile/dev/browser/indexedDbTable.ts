import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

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
    getMany: (keys) => getMany(keys, store),
    setMany: (entries) => setMany(entries, store),
    deleteMany: (keys) => delMany(keys, store),
  };
}
