import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/types';

import { deserializeValue, serializeValue } from './serialization';

type CollectionState<Stored> = {
  records: ReadonlyMap<string, Stored>;
  /** The records that are corrupt. They stay in storage until they are replaced or removed. */
  unreadableIds: readonly string[];
};

/** Records stored under one key each. A write reaches `store` only after it has been stored. */
export type Collection<Stored> = {
  store: StoreApi<CollectionState<Stored>>;
  load(): Promise<void>;
  get(id: string): Stored | undefined;
  list(): Stored[];
  put(...records: Stored[]): Promise<void>;
  remove(...ids: string[]): Promise<void>;
};

type CollectionOptions<Stored> = {
  storage: KeyValueStorage;
  /** A record's key is this prefix followed by its ID. */
  prefix: string;
  schema: z.ZodType<Stored>;
};

export function createCollection<Stored extends { id: string }>({
  storage,
  prefix,
  schema,
}: CollectionOptions<Stored>): Collection<Stored> {
  const store = createStore<CollectionState<Stored>>(() => ({
    records: new Map(),
    unreadableIds: [],
  }));

  return {
    store,
    async load() {
      const records = new Map<string, Stored>();
      const keys = await storage.listKeys(prefix);
      for (const [key, text] of await storage.getItems(keys)) {
        const record = deserializeValue(text, schema, key);
        if (record) records.set(record.id, record);
      }
      const ids = keys.map((key) => key.slice(prefix.length));
      store.setState({ records, unreadableIds: ids.filter((id) => !records.has(id)) });
    },
    get: (id) => store.getState().records.get(id),
    list: () => [...store.getState().records.values()],
    async put(...changes) {
      if (changes.length === 0) return;
      await storage.setItems(changes.map((record) => [prefix + record.id, serializeValue(record)]));
      const records = new Map(store.getState().records);
      changes.forEach((record) => records.set(record.id, record));
      const unreadableIds = store.getState().unreadableIds.filter((id) => !records.has(id));
      store.setState({ records, unreadableIds });
    },
    async remove(...ids) {
      await storage.removeItems(ids.map((id) => prefix + id));
      const records = new Map(store.getState().records);
      ids.forEach((id) => records.delete(id));
      const unreadableIds = store.getState().unreadableIds.filter((id) => !ids.includes(id));
      store.setState({ records, unreadableIds });
    },
  };
}
