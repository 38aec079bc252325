import type { TranslatedErrorCode } from '@/locales/en/errors';

import { isRequestError } from './api/errors';
import { StorageFullError } from './files/types';

/** Returns the code of the text that explains a failed request or write. */
export function getErrorCode(error: unknown): TranslatedErrorCode {
  if (isRequestError(error)) return error.errorCode;
  return error instanceof StorageFullError ? 'device_storage_full' : 'save_failed';
}
