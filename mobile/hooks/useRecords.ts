import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Collection } from '@/stores/collection';
import type {
  StoredMeasurement,
  StoredOffer,
  StoredPoint,
  StoredStand,
  SyncedRecord,
} from '@/types/records';

import { useProfile } from './useProfile';

function useRecord<Stored extends SyncedRecord>(
  collection: Collection<Stored>,
  id: string | undefined,
): Stored | undefined {
  const record = useStore(collection.store, ({ records }) => (id ? records.get(id) : undefined));
  return record?.deleted ? undefined : record;
}

function useRecordList<Stored extends SyncedRecord>(
  collection: Collection<Stored>,
  isIncluded: (record: Stored) => boolean = () => true,
): Stored[] {
  return useStore(
    collection.store,
    useShallow(({ records }) =>
      [...records.values()].filter((record) => !record.deleted && isIncluded(record)),
    ),
  );
}

/** Returns the points, oldest first. */
export function usePoints(): StoredPoint[] {
  return useStore(useProfile().history, ({ points }) => points);
}

export function usePoint(id?: string): StoredPoint | undefined {
  return useStore(useProfile().history, ({ pointsById }) => (id ? pointsById.get(id) : undefined));
}

/** Returns all measurements, or those of one point, newest first. */
export function useMeasurements(pointId?: string): StoredMeasurement[] {
  return useStore(
    useProfile().history,
    useShallow(({ measurements }) =>
      pointId ? measurements.filter((record) => record.pointId === pointId) : measurements,
    ),
  );
}

export function useMeasurement(id?: string): StoredMeasurement | undefined {
  return useRecord(useProfile().measurements, id);
}

export function useStands(): StoredStand[] {
  return useRecordList(useProfile().stands);
}

export function useStand(id?: string): StoredStand | undefined {
  return useRecord(useProfile().stands, id);
}

/** Returns all offers, or those for one stand. */
export function useOffers(standId?: string): StoredOffer[] {
  return useRecordList(useProfile().offers, (offer) => !standId || offer.standId === standId);
}
