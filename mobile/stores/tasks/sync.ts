import { ApiError, hasStatus } from '@/services/api/errors';
import type { SyncedRecord } from '@/types/records';

import type { Profile } from '../profile';
import { canSync } from '../session';
import { getImagePath } from '../storageLayout';
import { refreshUser } from './account';
import { applyChanges } from './incomingChanges';
import { collectChanges, countUnsentChanges, selectNextBatch } from './outgoingChanges';
import { addRejection, clearRejections, isRejection } from './syncRejections';

const REQUEST_OPTIONS = { timeoutMs: 120_000 };

async function uploadPanorama({ api, services }: Profile, id: string): Promise<void> {
  const path = getImagePath(id, 'panorama');
  const file = await services.files.getInfo(path);
  if (!file) return;
  const content = await services.files.readBytes(path, 0, file.sizeBytes);
  await api.request(
    (client) =>
      client.PUT('/measurements/{id}/panorama', {
        params: { path: { id } },
        headers: { 'Content-Type': 'image/jpeg' },
        // The generated type of a binary body is `string`.
        body: path,
        bodySerializer: () => content,
      }),
    REQUEST_OPTIONS,
  );
}

/** A corrupt or oversized image, or one of a deleted measurement, must not block the records. */
function ignoreRefusedPanorama(error: unknown): void {
  if (!isRejection(error) && !hasStatus(error, 404)) throw error;
}

/** Sends one batch and stores one page. Resolves to whether the server has more pages. */
async function exchangeChanges(profile: Profile, batch: readonly SyncedRecord[]): Promise<boolean> {
  const records = await profile.runExclusive(() => collectChanges(profile, batch));
  const body = { since: profile.syncCursor.get().since, records };
  const response = await profile.api.request(
    (client) => client.PUT('/sync', { body }),
    REQUEST_OPTIONS,
  );
  // Measurements stay dirty until this succeeds, so an interrupted backup is listed again.
  for (const id of response.missingPanoramaIds) {
    await uploadPanorama(profile, id).catch(ignoreRefusedPanorama);
  }
  await profile.runExclusive(async () => {
    await applyChanges(profile, records, response.records);
    // The cursor was reset during the request, to download every record again.
    if (profile.syncCursor.get().since !== body.since) return;
    const lastSyncedAt = profile.services.clock.now().toISOString();
    await profile.syncCursor.update({ since: response.since, lastSyncedAt });
  });
  return response.hasMore;
}

/** The server refuses a batch as a whole, so it is halved until each invalid record is alone. */
async function exchangeOrBisect(
  profile: Profile,
  batch: readonly SyncedRecord[],
): Promise<boolean> {
  try {
    return await exchangeChanges(profile, batch);
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (batch.length > 1) {
      const middleIndex = Math.floor(batch.length / 2);
      await exchangeOrBisect(profile, batch.slice(0, middleIndex));
      return exchangeOrBisect(profile, batch.slice(middleIndex));
    }
    const [record] = batch;
    if (record) {
      addRejection(profile, record, error);
      return exchangeOrBisect(profile, []);
    }
    // An empty batch was refused too, so no record is the cause.
    clearRejections(profile);
    throw error;
  }
}

/** Exchanges changes until neither side has any. It does nothing without a Pro account. */
export async function syncRecords(profile: Profile): Promise<void> {
  try {
    let hasMore = canSync(profile.session.get());
    while (hasMore) {
      const hasMorePages = await exchangeOrBisect(profile, selectNextBatch(profile));
      hasMore = hasMorePages || countUnsentChanges(profile) > 0;
    }
  } catch (error) {
    if (!(error instanceof ApiError && error.errorCode === 'pro_required')) throw error;
    await refreshUser(profile);
  }
}
