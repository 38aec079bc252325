/** A write failed because the phone has no free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(options?: ErrorOptions) {
    super('The device has no free storage space.', options);
  }
}

/**
 * The app's permanent files. Paths are relative, because the absolute path of the document
 * directory changes between iOS updates. Writes create parent directories, and reject with
 * `StorageFullError` on a full disk.
 */
export type FileStorage = {
  /** Moves a temporary file, such as a camera recording, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Writes the whole file or none of it. */
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to undefined when there is no file at `path`. */
  getInfo(path: string): Promise<{ uri: string; sizeBytes: number } | undefined>;
  /** Returns the names of the directory's children, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
};
