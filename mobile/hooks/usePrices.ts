import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { isRequestError } from '@/services/api/errors';
import { NATIONAL_REGION } from '@/stores/priceCache';
import type { PriceRegion, PriceSet } from '@/types/api';

import { useAppData } from './useAppData';
import { useIsOnline } from './useIsOnline';
import { usePublicApi } from './usePublicApi';

/** Returns a function that finds a region's cached prices, or else the national ones. */
export function usePriceLookup(): (region?: PriceRegion) => PriceSet | undefined {
  const { records } = useStore(useAppData().prices.store);
  return useCallback(
    (region = NATIONAL_REGION) => (records.get(region) ?? records.get(NATIONAL_REGION))?.priceSet,
    [records],
  );
}

/** Returns the cached prices as `usePriceLookup` does, and refreshes them when online. */
export function usePrices(region: PriceRegion = NATIONAL_REGION): PriceSet | undefined {
  const { prices } = useAppData();
  const api = usePublicApi();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    prices.refresh(api, region).catch((error: unknown) => {
      if (!isRequestError(error)) console.warn(`Could not store the prices of ${region}.`, error);
    });
  }, [prices, api, region, isOnline]);

  return usePriceLookup()(region);
}
