import { sumBy } from '@/domain/aggregation';
import { findPrice, type AssortmentVolumes } from '@/domain/valuation';
import type { UnitPrice } from '@/types/api';

/** The species that yield logs. Other broadleaves are sold as birch pulpwood. */
export const LOG_SPECIES = ['pine', 'spruce', 'birch'] as const;
export type LogSpecies = (typeof LOG_SPECIES)[number];

/** The six products that have a price, in the order in which buyers list them. */
export const PRODUCTS = [
  { key: 'pineLog', species: 'pine', assortment: 'log' },
  { key: 'spruceLog', species: 'spruce', assortment: 'log' },
  { key: 'birchLog', species: 'birch', assortment: 'log' },
  { key: 'pinePulp', species: 'pine', assortment: 'pulp' },
  { key: 'sprucePulp', species: 'spruce', assortment: 'pulp' },
  { key: 'birchPulp', species: 'birch', assortment: 'pulp' },
] as const;

export type Product = (typeof PRODUCTS)[number];
export type ProductKey = Product['key'];
export type ProductVolume = Product & { volumeM3: number };

/** `valueEur` is null when the product has no price. */
export type ProductValue<Price extends UnitPrice = UnitPrice> = ProductVolume & {
  price: Price | undefined;
  valueEur: number | null;
};

/** Sums `volumes` by product, and omits the products without volume. */
export function listProductVolumes(volumes: readonly AssortmentVolumes[]): ProductVolume[] {
  return PRODUCTS.map((product) => ({
    ...product,
    volumeM3: sumBy(volumes, ({ species, logM3, pulpM3 }) => {
      if (species === 'other_broadleaf') return product.key === 'birchPulp' ? logM3 + pulpM3 : 0;
      if (species !== product.species) return 0;
      return product.assortment === 'log' ? logM3 : pulpM3;
    }),
  })).filter(({ volumeM3 }) => volumeM3 > 0);
}

export function priceProducts<Price extends UnitPrice>(
  volumes: readonly AssortmentVolumes[],
  prices: readonly Price[] = [],
): ProductValue<Price>[] {
  return listProductVolumes(volumes).map((product) => {
    const price = findPrice(prices, product.species, product.assortment);
    return { ...product, price, valueEur: price ? product.volumeM3 * price.eurPerM3 : null };
  });
}
