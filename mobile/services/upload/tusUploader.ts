import { DetailedError, Upload } from 'tus-js-client';

import { createApiError, NetworkError } from '../api/errors';
import type { FileStorage } from '../files/types';
import type { Uploader } from './types';

// React Native encodes each chunk in Base64 on the JavaScript thread.
const CHUNK_SIZE_BYTES = 1024 * 1024;
// Neither tus-js-client nor React Native's HTTP client has a timeout.
const STALL_TIMEOUT_MS = 45_000;
const RETRY_DELAYS_MS = [500, 2_000];

function convertUploadError(error: Error): Error {
  const response = error instanceof DetailedError ? error.originalResponse : null;
  if (!response) return new NetworkError('offline', { cause: error });
  return createApiError(response.getStatus(), response.getBody());
}

/** Creates an uploader that holds one chunk of the file in memory at a time. */
export function createTusUploader(files: FileStorage): Uploader {
  return {
    upload({ url, token, path, sizeBytes, signal, onProgress }) {
      const source = {
        size: sizeBytes,
        async slice(start: number, end: number) {
          const bytes = await files.readBytes(path, start, Math.min(end, sizeBytes) - start);
          // tus-js-client expects a Blob and reads its `size`.
          return { value: Object.assign(bytes, { size: bytes.length }), done: end >= sizeBytes };
        },
        close() {},
      };
      let stallTimer: ReturnType<typeof setTimeout> | undefined;

      return new Promise<void>((resolve, reject) => {
        // `fileReader` supplies the bytes, so the required file argument is empty.
        const upload = new Upload(new Blob(), {
          // With an `endpoint`, any error response to the resume request would restart from byte 0.
          uploadUrl: url,
          headers: { Authorization: `Bearer ${token}` },
          fileReader: { openFile: async () => source },
          chunkSize: CHUNK_SIZE_BYTES,
          retryDelays: RETRY_DELAYS_MS,
          fingerprint: async () => path,
          storeFingerprintForResuming: false,
          onBeforeRequest: restartStallTimer,
          onProgress(sentBytes) {
            restartStallTimer();
            onProgress(sentBytes);
          },
          onSuccess: () => resolve(),
          onError: (error) => reject(convertUploadError(error)),
        });

        function abortUpload(error: NetworkError): void {
          void upload.abort();
          reject(error);
        }

        function restartStallTimer(): void {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(() => abortUpload(new NetworkError('timeout')), STALL_TIMEOUT_MS);
        }

        if (signal.aborted) return reject(new NetworkError('offline'));
        signal.addEventListener('abort', () => abortUpload(new NetworkError('offline')));
        upload.start();
      }).finally(() => clearTimeout(stallTimer));
    },
  };
}
