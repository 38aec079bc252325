import { isPending } from '@/domain/quota';
import type { Unsubscribe } from '@/services/types';
import type { Measurement, SyncRecords } from '@/types/api';
import type { StoredMeasurement, SyncedRecord } from '@/types/records';

import type { Collection } from '../collection';
import { convertFromApi, convertToApi } from '../measurementConversion';
import { readAnalysisFile, writeMeasurements, type MeasurementChange } from '../measurementStorage';
import type { Profile } from '../profile';
import { combineSubscriptions } from './combineSubscriptions';

const RECORD_BATCH_SIZE = 200;
// A measurement carries up to three tree lists.
const MEASUREMENT_BATCH_SIZE = 20;

type RemoteRecord = Omit<SyncedRecord, 'isDirty'>;

/** A pending measurement reaches the server through the upload queue, and syncs afterwards. */
function listUnsentMeasurements(profile: Profile): StoredMeasurement[] {
  return profile.measurements
    .list()
    .filter((record) => record.isDirty && (record.deleted || !isPending(record)));
}

export function countUnsentChanges(profile: Profile): number {
  const records = [...profile.points.list(), ...profile.stands.list(), ...profile.offers.list()];
  return records.filter((record) => record.isDirty).length + listUnsentMeasurements(profile).length;
}

export function subscribeToRecords(profile: Profile, listener: () => void): Unsubscribe {
  const collections = [profile.points, profile.measurements, profile.stands, profile.offers];
  return combineSubscriptions(collections.map(({ store }) => store.subscribe(listener)));
}

function collectRecords<Stored extends SyncedRecord>(
  collection: Collection<Stored>,
): Omit<Stored, 'isDirty'>[] {
  return collection
    .list()
    .filter((record) => record.isDirty)
    .slice(0, RECORD_BATCH_SIZE)
    .map(({ isDirty, ...record }) => record);
}

/** Returns the next batch of records to send. Call it inside `runExclusive`. */
export async function collectChanges(profile: Profile): Promise<SyncRecords> {
  const measurements = listUnsentMeasurements(profile)
    .slice(0, MEASUREMENT_BATCH_SIZE)
    .map(async (record) => convertToApi(record, await readAnalysisFile(profile, record)));
  return {
    points: collectRecords(profile.points),
    measurements: await Promise.all(measurements),
    stands: collectRecords(profile.stands),
    offers: collectRecords(profile.offers),
  };
}

/**
 * Decides what a response does to a collection. The server resolves conflicts, so a received record
 * is skipped while the phone has an unsent version: sending that version returns the winner.
 */
function reconcileRecords<Stored extends SyncedRecord, Remote extends RemoteRecord>(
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
  return {
    accepted: received.filter(({ id }) => !hasUnsentVersion(id)),
    confirmed: sent
      .filter(({ id }) => !hasUnsentVersion(id) && !receivedIds.has(id))
      .flatMap(({ id }) => collection.get(id) ?? [])
      .map((record) => ({ ...record, isDirty: false })),
  };
}

function applyRecords<Remote extends RemoteRecord>(
  collection: Collection<Remote & SyncedRecord>,
  sent: Remote[],
  received: Remote[],
): Promise<void> {
  const { accepted, confirmed } = reconcileRecords(collection, sent, received);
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
  await applyRecords(points, sent.points, received.points);
  const { accepted, confirmed } = reconcileRecords(
    measurements,
    sent.measurements,
    received.measurements,
  );
  await writeMeasurements(profile, [
    ...confirmed.map((measurement) => ({ measurement })),
    ...accepted.map((remote) => mergeMeasurement(measurements.get(remote.id), remote)),
  ]);
  await applyRecords(stands, sent.stands, received.stands);
  await applyRecords(offers, sent.offers, received.offers);
}
