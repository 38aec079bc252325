import type { ErrorBody, ErrorCode } from '@/types/api';

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly errorCode: ErrorCode;
  /** From the `Retry-After` header of a 429 response. */
  retryAfterS?: number;

  constructor(status: number, errorCode: ErrorCode, message: string = errorCode) {
    super(`HTTP ${status}: ${message}`);
    this.status = status;
    this.errorCode = errorCode;
  }
}

/** No response arrived. The server may still have handled the request. */
export class NetworkError extends Error {
  override name = 'NetworkError';
  readonly errorCode: 'offline' | 'timeout';

  constructor(errorCode: 'offline' | 'timeout', options?: ErrorOptions) {
    super(`The request got no response (${errorCode}).`, options);
    this.errorCode = errorCode;
  }
}

export type RequestErrorCode = (ApiError | NetworkError)['errorCode'];

/** Converts an error response, whose body is not JSON when a proxy sent it. */
export function createApiError(status: number, body: string): ApiError {
  try {
    const { errorCode = 'unavailable', message } = JSON.parse(body) as Partial<ErrorBody>;
    return new ApiError(status, errorCode, message);
  } catch {
    return new ApiError(status, 'unavailable');
  }
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** A rejection handler that turns a 404 response into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (hasStatus(error, 404)) return undefined;
  throw error;
}
