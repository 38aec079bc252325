import type { Services } from '../types';
import { hasStatus, type ApiError } from './errors';
import { sendRequest, type Operation } from './sendRequest';

export type Credentials = {
  getToken(): Promise<string>;
  /** Called when the server has answered the token with 401. */
  invalidateToken(error: ApiError): Promise<void>;
};

/** Authenticated access to the server. Calls reject with `ApiError` or `NetworkError`. */
export type Api = {
  request<Data>(operation: Operation<Data>, options?: { timeoutMs: number }): Promise<Data>;
  /** Passes the bearer token to a transport other than the generated client. */
  runWithToken<Result>(run: (token: string) => Promise<Result>): Promise<Result>;
};

/** Creates an API whose requests end when `signal` aborts. */
export function createApi(services: Services, credentials: Credentials, signal: AbortSignal): Api {
  async function runWithToken<Result>(run: (token: string) => Promise<Result>): Promise<Result> {
    try {
      return await run(await credentials.getToken());
    } catch (error) {
      if (hasStatus(error, 401) && !signal.aborted) await credentials.invalidateToken(error);
      throw error;
    }
  }

  return {
    runWithToken,
    request: (operation, options) =>
      runWithToken((token) => sendRequest(services, operation, { ...options, token, signal })),
  };
}
