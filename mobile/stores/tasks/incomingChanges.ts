import type { Measurement, SyncRecords } from '@/types/api';
import type { StoredMeasurement, SyncedRecord } from '@/types/records';

import type { Collection } from '../collection';
import { convertFromApi } from '../measurementConversion';
import { writeMeasurements, type MeasurementChange } from '../measurementStorage';
import type { Profile } from '../profile';
import { findRejection } from './syncRejections';

type RemoteRecord = Omit<SyncedRecord, 'isDirty'>;

/**
 * Decides what a response does to a collection. The server resolves conflicts, so a received record
 * is skipped while the phone has an unsent version: sending that version returns the winner. A
 * rejected version cannot be sent, so a later one from another phone replaces it.
 */
function reconcileRecords<Stored extends SyncedRecord, Remote extends RemoteRecord>(
  profile: Profile,
  collection: Collection<Stored>,
  sent: Remote[],
  received: Remote[],
): { accepted: Remote[]; confirmed: Stored[] } {
  const sentVersions = new Map(sent.map((record) => [record.id, record.updatedAt]));
  const receivedIds = new Set(received.map((record) => record.id));
  const hasUnsentVersion = (id: string): boolean => {
    const local = collection.get(id);
    return local?.isDirty === true && local.updatedAt !== sentVersions.get(id);
  };
  const replacesRejectedVersion = ({ id, updatedAt }: Remote): boolean => {
    const local = collection.get(id);
    const rejection = local && findRejection(profile, local);
    return rejection !== undefined && Date.parse(updatedAt) > Date.parse(rejection.updatedAt);
  };
  return {
    accepted: received.filter(
      (remote) => !hasUnsentVersion(remote.id) || replacesRejectedVersion(remote),
    ),
    confirmed: sent
      .filter(({ id }) => !hasUnsentVersion(id) && !receivedIds.has(id))
      .flatMap(({ id }) => collection.get(id) ?? [])
      .map((record) => ({ ...record, isDirty: false })),
  };
}

function applyRecords<Remote extends RemoteRecord>(
  profile: Profile,
  collection: Collection<Remote & SyncedRecord>,
  sent: Remote[],
  received: Remote[],
): Promise<void> {
  const { accepted, confirmed } = reconcileRecords(profile, collection, sent, received);
  return collection.put(...confirmed, ...accepted.map((record) => ({ ...record, isDirty: false })));
}

function mergeMeasurement(
  local: StoredMeasurement | undefined,
  remote: Measurement,
): MeasurementChange {
  const { measurement, analysis } = convertFromApi(remote);
  if (!local) return { measurement, analysis };
  const { analysisRevision, videoPath, summary, isRetryPending } = local;
  // Until the server has a result, the phone's result or its queue's status is the better one.
  if (!analysis && (videoPath || summary || isRetryPending)) {
    const { areaHa, isTreelessConfirmed, updatedAt, deleted } = remote;
    return {
      measurement: { ...local, areaHa, isTreelessConfirmed, updatedAt, deleted, isDirty: false },
    };
  }
  return { measurement: { ...measurement, analysisRevision, videoPath }, analysis };
}

/** Stores the response to a request that carried `sent`. Call it inside `runExclusive`. */
export async function applyChanges(
  profile: Profile,
  sent: SyncRecords,
  received: SyncRecords,
): Promise<void> {
  const { points, measurements, stands, offers } = profile;
  await applyRecords(profile, points, sent.points, received.points);
  const { accepted, confirmed } = reconcileRecords(
    profile,
    measurements,
    sent.measurements,
    received.measurements,
  );
  await writeMeasurements(profile, [
    ...confirmed.map((measurement) => ({ measurement })),
    ...accepted.map((remote) => mergeMeasurement(measurements.get(remote.id), remote)),
  ]);
  await applyRecords(profile, stands, sent.stands, received.stands);
  await applyRecords(profile, offers, sent.offers, received.offers);
}
