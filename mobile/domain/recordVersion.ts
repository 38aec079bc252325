import type { SyncedRecord } from '@/types/records';

/** Replaces a tombstone's name, which the API does not allow to be empty. */
export const ERASED_NAME = '-';

type Version = Pick<SyncedRecord, 'updatedAt' | 'isDirty'>;

/**
 * Returns the sync fields of an edit made at `now`. Its `updatedAt` is later than that of the
 * `previous` version, even when this phone's clock is behind the one that wrote it.
 */
export function createVersion(now: Date, previous?: { updatedAt: string }): Version {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return { updatedAt: new Date(Math.max(now.getTime(), earliestMs)).toISOString(), isDirty: true };
}

/** Versions a change that the app derived by itself, so that it loses to any later user edit. */
export function createDerivedVersion(previous: { updatedAt: string }): Version {
  return createVersion(new Date(previous.updatedAt), previous);
}

/** `erasedFields` replace the user's input, so that input which the server refuses can be deleted. */
export function createTombstone<Stored extends SyncedRecord>(
  record: Stored,
  now: Date,
  erasedFields: Partial<Stored>,
): Stored {
  return { ...record, ...erasedFields, ...createVersion(now, record), deleted: true };
}
