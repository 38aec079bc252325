import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/types';

import { deserializeValue, serializeValue } from './serialization';

/** Records stored under one key each. A write reaches `store` only after it has been stored. */
export type Collection<Stored> = {
  store: StoreApi<{ records: ReadonlyMap<string, Stored> }>;
  /** Reads the stored records. Corrupt ones are skipped and left in storage. */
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
  const store = createStore<{ records: ReadonlyMap<string, Stored> }>(() => ({
    records: new Map(),
  }));

  return {
    store,
    async load() {
      const records = new Map<string, Stored>();
      for (const [key, text] of await storage.getItems(await storage.listKeys(prefix))) {
        const record = deserializeValue(text, schema, key);
        if (record) records.set(record.id, record);
      }
      store.setState({ records });
    },
    get: (id) => store.getState().records.get(id),
    list: () => [...store.getState().records.values()],
    async put(...changes) {
      if (changes.length === 0) return;
      await storage.setItems(changes.map((record) => [prefix + record.id, serializeValue(record)]));
      const records = new Map(store.getState().records);
      changes.forEach((record) => records.set(record.id, record));
      store.setState({ records });
    },
    async remove(...ids) {
      await storage.removeItems(ids.map((id) => prefix + id));
      const records = new Map(store.getState().records);
      ids.forEach((id) => records.delete(id));
      store.setState({ records });
    },
  };
}
