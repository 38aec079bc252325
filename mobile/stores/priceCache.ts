import { z } from 'zod';

import type { Api } from '@/services/api/api';
import type { Services } from '@/services/types';
import type { PriceRegion, PriceSet } from '@/types/api';

import { createCollection, type Collection } from './collection';
import { priceSetSchema } from './schemas/prices';

export const NATIONAL_REGION: PriceRegion = 'FI';
const REFRESH_INTERVAL_MS = 6 * 60 * 60_000;

/** The latest prices of each region. They are public, so the phone's accounts share them. */
export type PriceCache = {
  /** A record's ID is its region. */
  store: Collection<{ id: string; priceSet: PriceSet }>['store'];
  save(priceSet: PriceSet): Promise<void>;
  /** Fetches the region's prices, unless that was done or begun in the last six hours. */
  refresh(api: Api, region: PriceRegion): Promise<void>;
};

export async function loadPriceCache({ clock, keyValueStorage }: Services): Promise<PriceCache> {
  const collection = createCollection({
    storage: keyValueStorage,
    prefix: 'prices/',
    schema: z.object({ id: z.string(), priceSet: priceSetSchema }),
  });
  await collection.load();
  const refreshTimesMs = new Map<PriceRegion, number>();
  const save: PriceCache['save'] = (priceSet) => collection.put({ id: priceSet.region, priceSet });

  return {
    store: collection.store,
    save,
    async refresh(api, region) {
      const nowMs = clock.now().getTime();
      if (nowMs - (refreshTimesMs.get(region) ?? 0) < REFRESH_INTERVAL_MS) return;
      refreshTimesMs.set(region, nowMs);
      try {
        const params = { query: { region } };
        await save(await api.request((client) => client.GET('/prices', { params })));
      } catch (error) {
        refreshTimesMs.delete(region);
        throw error;
      }
    },
  };
}
