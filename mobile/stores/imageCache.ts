import type { Api } from '@/services/api/api';
import { ignoreNotFound, NetworkError } from '@/services/api/errors';
import type { FileStorage } from '@/services/files/types';

import { getImagePath, type ImageKind } from './storageLayout';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export type ImageCache = {
  /**
   * Returns the URI of the local file, downloading it first if needed. Resolves to undefined when
   * the server has no such image, and rejects when the download fails.
   */
  load(measurementId: string, kind: ImageKind): Promise<string | undefined>;
};

/** On Android, `fetch` resolves with a partial body when the connection drops or times out. */
function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

export function createImageCache(files: FileStorage, api: Api): ImageCache {
  const activeLoads = new Map<string, Promise<string | undefined>>();

  async function loadImage(id: string, kind: ImageKind): Promise<string | undefined> {
    const path = getImagePath(id, kind);
    const storedFile = await files.getInfo(path);
    if (storedFile) return storedFile.uri;
    const content = await api.request(
      (client) =>
        client.GET(`/measurements/{id}/${kind}`, {
          params: { path: { id } },
          parseAs: 'arrayBuffer',
        }),
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    );
    const bytes = new Uint8Array(content);
    if (!hasJpegEndMarker(bytes)) throw new NetworkError('offline');
    await files.write(path, bytes);
    return (await files.getInfo(path))?.uri;
  }

  return {
    load(measurementId, kind) {
      const path = getImagePath(measurementId, kind);
      const activeLoad =
        activeLoads.get(path) ??
        loadImage(measurementId, kind)
          .catch(ignoreNotFound)
          .finally(() => activeLoads.delete(path));
      activeLoads.set(path, activeLoad);
      return activeLoad;
    },
  };
}
