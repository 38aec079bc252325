import { useStore } from 'zustand';

import { useProfile } from '@/hooks/useProfile';
import type { Collection } from '@/stores/collection';
import { findRejection } from '@/stores/tasks/syncRejections';
import type {
  StoredMeasurement,
  StoredOffer,
  StoredPoint,
  StoredStand,
  SyncedRecord,
  SyncRejection,
} from '@/types/records';

export type Rejected<Stored> = { record: Stored; errorCode: SyncRejection['errorCode'] };

type RejectedRecords = {
  points: Rejected<StoredPoint>[];
  measurements: Rejected<StoredMeasurement>[];
  stands: Rejected<StoredStand>[];
  offers: Rejected<StoredOffer>[];
  count: number;
};

function useRejected<Stored extends SyncedRecord>(
  collection: Collection<Stored>,
): Rejected<Stored>[] {
  const profile = useProfile();
  const { records } = useStore(collection.store);
  return Object.keys(useStore(profile.syncRejections)).flatMap((id) => {
    const record = records.get(id);
    const rejection = record && findRejection(profile, record);
    return rejection ? { record, errorCode: rejection.errorCode } : [];
  });
}

/** Returns the records whose current version the server has refused to sync. */
export function useRejectedRecords(): RejectedRecords {
  const profile = useProfile();
  const lists = {
    points: useRejected(profile.points),
    measurements: useRejected(profile.measurements),
    stands: useRejected(profile.stands),
    offers: useRejected(profile.offers),
  };
  return { ...lists, count: Object.values(lists).flat().length };
}
