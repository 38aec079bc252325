import { ApiError } from '@/services/api/errors';
import type { SyncedRecord, SyncRejection } from '@/types/records';

import type { Profile } from '../profile';

/** Whether the server refused the content of a request, so that repeating it cannot help. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 413].includes(error.status);
}

/** Returns the rejection of the record's current version. A later edit is sent again. */
export function findRejection(profile: Profile, record: SyncedRecord): SyncRejection | undefined {
  const rejection = profile.syncRejections.getState()[record.id];
  return record.isDirty && rejection?.updatedAt === record.updatedAt ? rejection : undefined;
}

export function addRejection(profile: Profile, record: SyncedRecord, error: ApiError): void {
  console.warn(`The server refused to sync record ${record.id}.`, error);
  // A 413 from a proxy has no `errorCode`.
  const errorCode = error.status === 413 ? 'request_too_large' : 'invalid_request';
  profile.syncRejections.setState({ [record.id]: { updatedAt: record.updatedAt, errorCode } });
}

export function clearRejections(profile: Profile): void {
  profile.syncRejections.setState({}, true);
}
