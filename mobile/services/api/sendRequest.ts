import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/types/api.gen';

import type { Services } from '../types';
import { ApiError, createApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 45_000;

/** One call of the generated client, such as `(client) => client.GET('/me')`. */
export type Operation<Data> = (client: Client<paths>) => Promise<{ data?: Data }>;

export type RequestOptions = {
  token?: string;
  /** Covers the response body too. */
  timeoutMs?: number;
  signal?: AbortSignal;
};

/** Resolves to the response's data, or rejects with `ApiError` or `NetworkError`. */
export async function sendRequest<Data>(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  operation: Operation<Data>,
  { token, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Data> {
  if (signal?.aborted) throw new NetworkError('offline');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    async fetch(request) {
      const response = await services.fetch(request, { signal: controller.signal });
      if (response.ok) return response;
      const error = createApiError(response.status, await response.text());
      error.retryAfterS = Number(response.headers.get('Retry-After')) || undefined;
      throw error;
    },
  });

  try {
    return (await operation(client)).data as Data;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw new NetworkError(isTimeout ? 'timeout' : 'offline', { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
