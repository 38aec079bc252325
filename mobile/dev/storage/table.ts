import { StorageFullError } from '@/services/files/types';

/** The asynchronous map under the storage stand-ins: IndexedDB in a browser, a Map in tests. */
export type Table<Value> = {
  listKeys(prefix: string): Promise<string[]>;
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  deleteMany(keys: string[]): Promise<void>;
};

/** Wraps `table` so that writes fail while `isFull` returns true. */
export function limitTable<Value>(table: Table<Value>, isFull: () => boolean): Table<Value> {
  return {
    ...table,
    async setMany(entries) {
      if (isFull()) throw new StorageFullError();
      await table.setMany(entries);
    },
  };
}
