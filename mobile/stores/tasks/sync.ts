import { ApiError } from '@/services/api/errors';

import type { Profile } from '../profile';
import type { SessionState } from '../session';
import { getImagePath } from '../storageLayout';
import { refreshUser } from './account';
import { applyChanges, collectChanges, countUnsentChanges } from './syncChanges';

const REQUEST_OPTIONS = { timeoutMs: 120_000 };

function canSync({ user, tokenError }: SessionState): boolean {
  return user?.plan === 'pro' && user.email !== null && tokenError === null;
}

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
  if (!(error instanceof ApiError && [400, 404, 413].includes(error.status))) throw error;
}

/** Sends one batch and stores one page. Resolves to whether the server has more pages. */
async function exchangeChanges(profile: Profile): Promise<boolean> {
  const records = await profile.runExclusive(() => collectChanges(profile));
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
    const lastSyncedAt = profile.services.clock.now().toISOString();
    await profile.syncCursor.update({ since: response.since, lastSyncedAt });
  });
  return response.hasMore;
}

/** Exchanges changes until neither side has any. It does nothing without a Pro account. */
export async function syncRecords(profile: Profile): Promise<void> {
  try {
    let hasMore = canSync(profile.session.get());
    while (hasMore) {
      hasMore = (await exchangeChanges(profile)) || countUnsentChanges(profile) > 0;
    }
  } catch (error) {
    if (!(error instanceof ApiError && error.errorCode === 'pro_required')) throw error;
    await refreshUser(profile);
  }
}
