import type { Api } from '@/services/api/api';
import { fetchProperty, type PropertyQuery } from '@/services/api/fetchProperty';
import { StorageFullError } from '@/services/files/types';
import type { Services } from '@/services/types';
import type { Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import type { PropertyStorage } from './propertyStorage';

const HOUR_MS = 60 * 60_000;
const REFRESH_INTERVAL_MS = 7 * 24 * HOUR_MS;
/** For a copy that the server marked as stale during a provider outage. */
const STALE_REFRESH_INTERVAL_MS = HOUR_MS;

type PropertyRequest = Promise<PropertyDetails | undefined>;

/**
 * Loads a property from storage, refreshing an old copy in the background, or else from the server.
 * A load resolves to undefined when there is no such property.
 */
export type PropertyCache = PropertyStorage & {
  load(id: string): PropertyRequest;
  loadAt(position: Position): PropertyRequest;
};

export function createPropertyCache(
  storage: PropertyStorage,
  clock: Services['clock'],
  getApi: () => Api,
): PropertyCache {
  const activeRequests = new Map<string, PropertyRequest>();

  async function fetchAndSave(query: PropertyQuery): PropertyRequest {
    const property = await fetchProperty(getApi(), query);
    try {
      if (property) await storage.save(property);
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
    }
    return property;
  }

  function fetchOnce(query: PropertyQuery): PropertyRequest {
    const key = JSON.stringify(query);
    const request =
      activeRequests.get(key) ?? fetchAndSave(query).finally(() => activeRequests.delete(key));
    activeRequests.set(key, request);
    return request;
  }

  function refreshIfDue(stored: PropertyDetails): PropertyDetails {
    const storedAt = storage.index.get(stored.id)?.storedAt;
    const ageMs = storedAt ? clock.now().getTime() - Date.parse(storedAt) : 0;
    if (ageMs >= (stored.isStale ? STALE_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS)) {
      // After a failure the stored copy stays in use, and the next load tries again.
      fetchOnce({ propertyId: stored.id }).catch(() => undefined);
    }
    return stored;
  }

  return {
    ...storage,
    async load(id) {
      const stored = await storage.read(id);
      return stored ? refreshIfDue(stored) : fetchOnce({ propertyId: id });
    },
    async loadAt({ lat, lon }) {
      const stored = await storage.readAt({ lat, lon });
      return stored ? refreshIfDue(stored) : fetchOnce({ lat, lon });
    },
  };
}
