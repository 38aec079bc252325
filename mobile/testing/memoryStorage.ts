import type { DevControls } from '@/dev/controls';
import { limitTable, type Table } from '@/dev/storage/table';
import { createTableFiles, type FileEntry } from '@/dev/storage/tableFiles';
import { createTableKeyValueStorage, createTableSecureStorage } from '@/dev/storage/tableStorage';

/** The size of every imported file. */
const TEST_VIDEO_SIZE_BYTES = 3000;

function createMemoryTable<Value>(): Table<Value> {
  const entries = new Map<string, Value>();
  return {
    listKeys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
    getMany: async (keys) => keys.map((key) => entries.get(key)),
    setMany: async (changes) => changes.forEach(([key, value]) => entries.set(key, value)),
    deleteMany: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function createMemoryStorage(controls: DevControls) {
  const isFull = () => controls.getState().isDiskFull;
  const fileTable = createMemoryTable<FileEntry>();
  return {
    keyValueStorage: createTableKeyValueStorage(limitTable(createMemoryTable(), isFull)),
    secureStorage: createTableSecureStorage(createMemoryTable()),
    files: createTableFiles({
      table: limitTable(fileTable, isFull),
      readSource: async () => new Uint8Array(TEST_VIDEO_SIZE_BYTES),
      createUri: (path) => `file:///documents/${path}`,
    }),
    listFiles: () => fileTable.listKeys(''),
  };
}
