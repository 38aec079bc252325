import type { StandDetails } from '@/domain/stand/standInfo';
import { calculateValue } from '@/domain/valuation';
import type { Offer, PriceSet } from '@/types/api';

import { priceProducts, type ProductValue } from './products';
import type { SaleEstimate } from './saleEstimate';

/** Unrounded figures. `valueEur` and all that follows from it are null when a price is missing. */
export type OfferValue = {
  products: ProductValue[];
  unpricedProducts: ProductValue[];
  valueEur: number | null;
  meanPriceEurM3: number | null;
  /** Positive when the offer is above the market value. */
  marketDifferenceEur: number | null;
};

export type RankedOffer = OfferValue & {
  offer: Offer;
  /** 0 for the best offer. Null unless this offer and at least one other are complete. */
  shortfallEur: number | null;
};

/** A stand's sale estimate with the prices behind it and the offers made for it. */
export type Sale = {
  stand: StandDetails;
  priceSet: PriceSet | undefined;
  estimate: SaleEstimate;
  offers: RankedOffer[];
};

export function valueOffer(prices: Offer['prices'], estimate: SaleEstimate): OfferValue {
  const products = priceProducts(estimate.volumes, prices);
  const valueEur = calculateValue(estimate.volumes, prices);
  return {
    products,
    unpricedProducts: products.filter(({ price }) => !price),
    valueEur,
    meanPriceEurM3:
      valueEur === null || estimate.volumeM3 === 0 ? null : valueEur / estimate.volumeM3,
    marketDifferenceEur:
      valueEur === null || estimate.valueEur === null ? null : valueEur - estimate.valueEur,
  };
}

/** Values the offers on the same volumes, best first. Incomplete offers come last, unranked. */
export function rankOffers(offers: readonly Offer[], estimate: SaleEstimate): RankedOffer[] {
  const valuedOffers = offers.map((offer) => ({ offer, ...valueOffer(offer.prices, estimate) }));
  const completeValues = valuedOffers.flatMap(({ valueEur }) => valueEur ?? []);
  const bestValueEur = Math.max(...completeValues);
  return valuedOffers
    .map((valued) => ({
      ...valued,
      shortfallEur:
        valued.valueEur === null || completeValues.length < 2
          ? null
          : bestValueEur - valued.valueEur,
    }))
    .sort((a, b) => (b.valueEur ?? -1) - (a.valueEur ?? -1));
}
