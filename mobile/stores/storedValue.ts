import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/types';

import { deserializeValue, serializeValue } from './serialization';

/** One object under one key. An update reaches `store` only after it has been stored. */
export type StoredValue<Value> = {
  store: StoreApi<Value>;
  get(): Value;
  update(patch: Partial<Value>): Promise<void>;
};

type StoredValueOptions<Value> = {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  /** Used when nothing readable is stored. */
  defaultValue: Value;
};

export async function loadStoredValue<Value extends object>({
  storage,
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): Promise<StoredValue<Value>> {
  const [entry] = await storage.getItems([key]);
  const storedValue = entry && deserializeValue(entry[1], schema, key);
  const store = createStore<Value>(() => storedValue ?? defaultValue);
  const mutex = new Mutex();

  return {
    store,
    get: store.getState,
    update: (patch) =>
      mutex.runExclusive(async () => {
        const text = serializeValue({ ...store.getState(), ...patch });
        if (text === serializeValue(store.getState())) return;
        await storage.setItems([[key, text]]);
        store.setState(patch);
      }),
  };
}
