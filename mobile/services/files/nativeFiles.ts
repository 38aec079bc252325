import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError, type FileStorage } from './types';

const FULL_DISK_THRESHOLD_BYTES = 20_000_000;

/** Runs `write` and identifies a full disk, for which native errors have no common code. */
export async function runDiskWrite(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    const isDiskFull = Paths.availableDiskSpace < FULL_DISK_THRESHOLD_BYTES;
    throw isDiskFull ? new StorageFullError({ cause: error }) : error;
  }
}

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

export const nativeFiles: FileStorage = {
  importFile: (sourceUri, path) =>
    runDiskWrite(async () => {
      createParentDirectory(path);
      await new File(sourceUri).move(getFile(path), { overwrite: true });
    }),
  write: (path, content) =>
    runDiskWrite(async () => {
      createParentDirectory(path);
      const temporaryFile = getFile(`${path}.tmp`);
      temporaryFile.write(content);
      temporaryFile.moveSync(getFile(path), { overwrite: true });
    }),
  // File.text() rejects a corrupt file on iOS, where TextDecoder replaces the invalid bytes.
  readText: async (path) => new TextDecoder().decode(await getFile(path).bytes()),
  readBase64: (path) => getFile(path).base64(),
  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async getInfo(path) {
    const file = getFile(path);
    return file.exists ? { uri: file.uri, sizeBytes: file.size } : undefined;
  },
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
};
