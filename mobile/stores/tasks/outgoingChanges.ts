import { isPending } from '@/domain/quota';
import type { SyncRecords } from '@/types/api';
import type { StoredMeasurement, SyncedRecord } from '@/types/records';

import type { Collection } from '../collection';
import { convertToApi } from '../measurementConversion';
import { readAnalysisFile } from '../measurementStorage';
import type { Profile } from '../profile';
import { findRejection } from './syncRejections';

const RECORD_BATCH_SIZE = 200;
// A measurement carries up to three tree lists.
const MEASUREMENT_BATCH_SIZE = 20;

function listUnsentRecords<Stored extends SyncedRecord>(
  profile: Profile,
  collection: Collection<Stored>,
): Stored[] {
  return collection.list().filter((record) => record.isDirty && !findRejection(profile, record));
}

/** A pending measurement reaches the server through the upload queue, and syncs afterwards. */
function listUnsentMeasurements(profile: Profile): StoredMeasurement[] {
  return listUnsentRecords(profile, profile.measurements).filter(
    (record) => record.deleted || !isPending(record),
  );
}

function listOtherUnsentRecords(profile: Profile): SyncedRecord[] {
  return [
    ...listUnsentRecords(profile, profile.points),
    ...listUnsentRecords(profile, profile.stands),
    ...listUnsentRecords(profile, profile.offers),
  ];
}

/** Counts the changes that sync can send, which excludes the rejected ones. */
export function countUnsentChanges(profile: Profile): number {
  return listOtherUnsentRecords(profile).length + listUnsentMeasurements(profile).length;
}

export function selectNextBatch(profile: Profile): SyncedRecord[] {
  return [
    ...listOtherUnsentRecords(profile).slice(0, RECORD_BATCH_SIZE),
    ...listUnsentMeasurements(profile).slice(0, MEASUREMENT_BATCH_SIZE),
  ];
}

/** Returns the current versions of the records in `batch`. Call it inside `runExclusive`. */
export async function collectChanges(
  profile: Profile,
  batch: readonly SyncedRecord[],
): Promise<SyncRecords> {
  const batchIds = new Set(batch.map(({ id }) => id));
  const isInBatch = ({ id }: SyncedRecord): boolean => batchIds.has(id);

  function collectRecords<Stored extends SyncedRecord>(
    collection: Collection<Stored>,
  ): Omit<Stored, 'isDirty'>[] {
    return listUnsentRecords(profile, collection)
      .filter(isInBatch)
      .map(({ isDirty, ...record }) => record);
  }

  const measurements = listUnsentMeasurements(profile)
    .filter(isInBatch)
    .map(async (record) => convertToApi(record, await readAnalysisFile(profile, record)));
  return {
    points: collectRecords(profile.points),
    measurements: await Promise.all(measurements),
    stands: collectRecords(profile.stands),
    offers: collectRecords(profile.offers),
  };
}
