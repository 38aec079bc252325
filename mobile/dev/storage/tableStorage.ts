import type { KeyValueStorage, SecureStorage } from '@/services/storage/types';

import type { Table } from './table';

export function createTableKeyValueStorage(table: Table<string>): KeyValueStorage {
  return {
    listKeys: table.listKeys,
    async getItems(keys) {
      const values = await table.getMany(keys);
      return keys.flatMap((key, index): [string, string][] => {
        const value = values[index];
        return value === undefined ? [] : [[key, value]];
      });
    },
    setItems: table.setMany,
    removeItems: table.deleteMany,
  };
}

export function createTableSecureStorage(table: Table<string>): SecureStorage {
  return {
    getItem: async (key) => (await table.getMany([key]))[0] ?? null,
    setItem: (key, value) => table.setMany([[key, value]]),
    removeItem: (key) => table.deleteMany([key]),
  };
}
