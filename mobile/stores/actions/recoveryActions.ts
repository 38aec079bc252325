import type { Profile } from '../profile';
import { listRecordCollections } from '../recordCollections';
import { getMeasurementDirectory } from '../storageLayout';

/** Has the next sync download every record, which replaces the corrupt records and tree lists. */
export function resetSyncCursor(profile: Profile): Promise<void> {
  return profile.syncCursor.update({ since: undefined });
}

/** Removes the corrupt records and their files. Sync restores those that have a backup. */
export async function discardUnreadableRecords(profile: Profile): Promise<void> {
  await resetSyncCursor(profile);
  for (const id of profile.measurements.store.getState().unreadableIds) {
    await profile.services.files.remove(getMeasurementDirectory(id));
  }
  for (const collection of listRecordCollections(profile)) {
    await collection.remove(...collection.store.getState().unreadableIds);
  }
}
