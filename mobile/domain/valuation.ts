import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Assortment, PriceSet, Species, SpeciesShare, UnitPrice } from '@/types/api';

const MAX_PRICE_AGE_DAYS = 30;
const EURO_ROUNDING_STEP = 10;

export type AssortmentVolumes = { species: Species; logM3: number; pulpM3: number };

type UnroundedShare = Pick<SpeciesShare, 'species' | 'unroundedLogM3Ha' | 'unroundedPulpM3Ha'>;

/** Other broadleaves have no price of their own and sell as birch pulpwood. */
export function findPrice<Price extends UnitPrice>(
  prices: readonly Price[],
  species: Species,
  assortment: Assortment,
): Price | undefined {
  if (species === 'other_broadleaf') return findPrice(prices, 'birch', 'pulp');
  return prices.find((price) => price.species === species && price.assortment === assortment);
}

/** Returns the unrounded value in euros, or null when any of the volumes has no price. */
export function calculateValue(
  volumes: readonly AssortmentVolumes[],
  prices: readonly UnitPrice[] | undefined,
): number | null {
  if (!prices) return null;
  let valueEur = 0;
  for (const { species, logM3, pulpM3 } of volumes) {
    for (const [assortment, volumeM3] of [
      ['log', logM3],
      ['pulp', pulpM3],
    ] as const) {
      if (volumeM3 === 0) continue;
      const price = findPrice(prices, species, assortment);
      if (!price) return null;
      valueEur += volumeM3 * price.eurPerM3;
    }
  }
  return valueEur;
}

/** Returns a result's unrounded value in €/ha, or null without prices. */
export function calculateValuePerHa(
  shares: readonly UnroundedShare[],
  prices: readonly UnitPrice[] | undefined,
): number | null {
  const volumes = shares.map((share) => ({
    species: share.species,
    logM3: share.unroundedLogM3Ha,
    pulpM3: share.unroundedPulpM3Ha,
  }));
  return calculateValue(volumes, prices);
}

/** Returns a result's unrounded volume in m³/ha. */
export function sumVolumePerHa(shares: readonly UnroundedShare[]): number {
  return shares.reduce((sum, share) => sum + share.unroundedLogM3Ha + share.unroundedPulpM3Ha, 0);
}

/** Rounds a final value to 10 €. */
export function roundEuros(valueEur: number): number;
export function roundEuros(valueEur: number | null): number | null;
export function roundEuros(valueEur: number | null): number | null {
  return valueEur === null ? null : Math.round(valueEur / EURO_ROUNDING_STEP) * EURO_ROUNDING_STEP;
}

/** Whether the prices were published more than 30 days before `now`. */
export function arePricesStale(priceSet: Pick<PriceSet, 'date'>, now: Date): boolean {
  return differenceInCalendarDays(now, parseISO(priceSet.date)) > MAX_PRICE_AGE_DAYS;
}
