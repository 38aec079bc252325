import type { FileStorage } from '@/services/files/types';

import type { Table } from './table';

type Bytes = Uint8Array<ArrayBuffer>;

/** A file's bytes, or the URI of the bundled sample that it was imported from. */
export type FileEntry = Bytes | string;

type TableFilesOptions = {
  table: Table<FileEntry>;
  readSource(uri: string): Promise<Bytes>;
  createUri(path: string, content: Bytes): string;
};

export function createTableFiles({ table, readSource, createUri }: TableFilesOptions): FileStorage {
  async function readFile(path: string): Promise<Bytes> {
    const [entry] = await table.getMany([path]);
    if (entry === undefined) throw new Error(`No file at path ${path}.`);
    return typeof entry === 'string' ? readSource(entry) : entry;
  }

  return {
    importFile: (sourceUri, path) => table.setMany([[path, sourceUri]]),
    write: (path, content) =>
      table.setMany([
        [path, typeof content === 'string' ? new TextEncoder().encode(content) : content],
      ]),
    readText: async (path) => new TextDecoder().decode(await readFile(path)),
    readBase64: async (path) =>
      btoa(Array.from(await readFile(path), (byte) => String.fromCharCode(byte)).join('')),
    readBytes: async (path, offset, length) =>
      (await readFile(path)).slice(offset, offset + length),
    async getInfo(path) {
      const [entry] = await table.getMany([path]);
      if (entry === undefined) return undefined;
      if (typeof entry === 'string')
        return { uri: entry, sizeBytes: (await readSource(entry)).length };
      return { uri: createUri(path, entry), sizeBytes: entry.length };
    },
    async listDirectory(path) {
      const paths = await table.listKeys(`${path}/`);
      return [...new Set(paths.flatMap((child) => child.slice(path.length + 1).split('/', 1)))];
    },
    remove: async (path) => table.deleteMany([path, ...(await table.listKeys(`${path}/`))]),
  };
}
