import { createDevControls } from '@/dev/controls';
import { createFakeApi } from '@/dev/fake-api/fakeApi';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createSampleId } from '@/dev/scenarios/sampleRecords';
import { createApiError, NetworkError } from '@/services/api/errors';
import type { Services } from '@/services/types';
import type { Uploader } from '@/services/upload/types';

import { TEST_TIME } from './builders';
import { createMemoryStorage } from './memoryStorage';

const UPLOAD_CHUNK_SIZE_BYTES = 1000;

function createTestObservable(initialValue: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value: boolean) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
  };
}

function createTestClock() {
  let timeMs = Date.parse(TEST_TIME);
  return { now: () => new Date(timeMs), advance: (durationMs: number) => (timeMs += durationMs) };
}

/** Speaks tus through `fetch`, where the real uploader needs XMLHttpRequest or a socket. */
function createFetchUploader(fetch: Services['fetch']): Uploader {
  async function fetchOffset(request: Request) {
    const response = await fetch(request).catch(() => Promise.reject(new NetworkError('offline')));
    if (!response.ok) throw createApiError(response.status, await response.text());
    return Number(response.headers.get('Upload-Offset'));
  }

  return {
    async upload({ url, sizeBytes, signal, onProgress }) {
      let offset = await fetchOffset(new Request(url, { method: 'HEAD' }));
      while (offset < sizeBytes) {
        if (signal.aborted) throw new NetworkError('offline');
        const body = new Uint8Array(Math.min(UPLOAD_CHUNK_SIZE_BYTES, sizeBytes - offset));
        offset = await fetchOffset(new Request(url, { method: 'PATCH', body }));
        onProgress(offset);
      }
    },
  };
}

/**
 * Creates in-memory versions of the services that the stores use, with no React Native in them.
 * They start offline, and their server is the fake API.
 */
export function createDataServices() {
  const controls = createDevControls();
  const clock = createTestClock();
  const network = createTestObservable(false);
  const { app, user } = createFakeApi({
    clock,
    analysisDurationMs: 0,
    readImage: async () => new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
  });
  /** Tests replace `handleRequest` to observe requests or to inject faults. */
  const server = { user, handleRequest: async (request: Request) => app.fetch(request) };
  const fetch: Services['fetch'] = async (request) => {
    if (!network.get()) throw new TypeError('The test network is off.');
    return server.handleRequest(request);
  };

  return {
    ...createMemoryStorage(controls),
    controls,
    server,
    apiUrl: 'http://api.test',
    deviceLocale: 'en' as Services['deviceLocale'],
    network,
    foreground: createTestObservable(true),
    clock,
    createId: createSampleId,
    fetch,
    openSocket: (() => ({ send() {}, close() {} })) as Services['openSocket'],
    uploader: createFetchUploader(fetch),
    keepAwake: { acquireLock: () => () => {} },
    billing: createFakeBilling(controls),
  };
}
