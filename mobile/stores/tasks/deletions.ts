import { hasStatus, ignoreNotFound } from '@/services/api/errors';
import { sendRequest } from '@/services/api/sendRequest';

import type { AppData } from '../appData';
import type { Profile } from '../profile';
import { getTokenKey } from '../storageLayout';
import { processEach } from './processEach';

/** Tells the server of deleted measurements, on every plan, so that it cancels their jobs. */
export function sendMeasurementDeletions(profile: Profile): Promise<void> {
  const tombstones = profile.measurements.list().filter((record) => record.isDeletionPending);
  return processEach(tombstones, async ({ id }) => {
    await profile.api
      .request((client) => client.DELETE('/measurements/{id}', { params: { path: { id } } }))
      .catch(ignoreNotFound);
    await profile.runExclusive(async () => {
      const tombstone = profile.measurements.get(id);
      if (tombstone) await profile.measurements.put({ ...tombstone, isDeletionPending: undefined });
    });
  });
}

/** Sends each "Delete my data" request with the token that was kept for it. */
export function sendAccountDeletions({ accountDeletions, services }: AppData): Promise<void> {
  return processEach(accountDeletions.list(), async ({ id }) => {
    const token = await services.secureStorage.getItem(getTokenKey(id));
    try {
      if (token) await sendRequest(services, (client) => client.DELETE('/me'), { token });
    } catch (error) {
      // The token of an account that is already deleted gets 401.
      if (!hasStatus(error, 401)) throw error;
    }
    await services.secureStorage.removeItem(getTokenKey(id));
    await accountDeletions.remove(id);
  });
}
