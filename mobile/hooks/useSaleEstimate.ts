import { rankOffers, type Sale } from '@/domain/sale/offers';
import { estimateSale } from '@/domain/sale/saleEstimate';
import type { StandDetails } from '@/domain/stand/standInfo';

import { usePrices } from './usePrices';
import { useOffers } from './useRecords';

/** `stand` must have at least one plot. */
export function useSaleEstimate(stand: StandDetails): Sale {
  const priceSet = usePrices(stand.priceRegion);
  const offers = useOffers(stand.id);
  const estimate = estimateSale({ ...stand, priceSet });
  return { stand, priceSet, estimate, offers: rankOffers(offers, estimate) };
}
