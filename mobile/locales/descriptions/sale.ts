import { groupBy } from '@/domain/aggregation';
import type { OfferValue, RankedOffer, Sale } from '@/domain/sale/offers';
import type { Product } from '@/domain/sale/products';
import type { SaleEstimate } from '@/domain/sale/saleEstimate';
import { arePricesStale, roundEuros } from '@/domain/valuation';
import type { Compartment, LogShare, MarketPrice, PriceSet } from '@/types/api';

import { i18n } from '../i18n';
import { formatValue, formatVolume, getCurrentFormatter, joinFacts } from './quantities';
import { describeInterval, type Notice } from './stand';

type PriceOrigin = Pick<MarketPrice, 'region' | 'period'>;

function getProductName({ key }: Product): string {
  return i18n.t(`sale:products.${key}`).toLowerCase();
}

function getOriginNames({ region, period }: PriceOrigin): { region: string; month: string } {
  return {
    region: i18n.t(`priceRegions.${region}`),
    month: getCurrentFormatter().formatMonth(period),
  };
}

export function describeStalePrices(priceSet: PriceSet, now: Date): string | undefined {
  if (!arePricesStale(priceSet, now)) return undefined;
  return i18n.t('result:prices.stale', { date: getCurrentFormatter().formatDate(priceSet.date) });
}

export function describePriceSource(priceSet: PriceSet, now: Date): string {
  return joinFacts(
    i18n.t('sale:prices.source', getOriginNames(priceSet)),
    describeStalePrices(priceSet, now),
  );
}

/** Returns the removal table's footnotes, which name each price from another month or region. */
export function listRemovalNotes({ estimate, priceSet }: Sale, now: Date): string[] {
  const fallbacks = estimate.products.flatMap(({ price, ...product }) =>
    price && (price.region !== priceSet?.region || price.period !== priceSet.period)
      ? { product, origin: i18n.t('sale:prices.source', getOriginNames(price)) }
      : [],
  );
  const hasBroadleaves = estimate.volumes.some(({ species }) => species === 'other_broadleaf');
  return [
    ...(priceSet ? [describePriceSource(priceSet, now)] : []),
    ...[...groupBy(fallbacks, ({ origin }) => origin)].map(
      ([origin, group]) =>
        `${origin}: ${group.map(({ product }) => getProductName(product)).join(', ')}`,
    ),
    ...(hasBroadleaves ? [i18n.t('sale:removal.broadleaves')] : []),
    i18n.t('report:roundingNote'),
  ];
}

export function describeValueInterval({ stand, estimate }: Sale): string | undefined {
  if (estimate.valueEur === null) return undefined;
  const interval = estimate.valueInterval;
  const limits = interval && {
    lower: roundEuros(interval.lower),
    upper: roundEuros(interval.upper),
  };
  return describeInterval(limits, stand.plots.length, i18n.t('units.eur'));
}

export function listLogShares(logShares: readonly LogShare[]): string {
  const { formatPercent } = getCurrentFormatter();
  return logShares
    .map(({ species, sharePct }) => `${i18n.t(`species.${species}`)} ${formatPercent(sharePct)}`)
    .join(', ')
    .toLowerCase();
}

export function describeUnpricedProducts({ unpricedProducts }: OfferValue): string {
  const products = unpricedProducts
    .map((product) => `${getProductName(product)} (${formatVolume(product.volumeM3)})`)
    .join(', ');
  return i18n.t('sale:offers.unpriced', { products });
}

/** Returns undefined for an offer that has no other to be compared with. */
export function describeRank({ shortfallEur }: RankedOffer): string | undefined {
  if (shortfallEur === null) return undefined;
  if (shortfallEur === 0) return i18n.t('sale:offers.best');
  if (roundEuros(shortfallEur) === 0) return i18n.t('sale:offers.tied');
  return i18n.t('sale:offers.shortfall', { difference: formatValue(shortfallEur) });
}

/** Says why the estimate differs from Result's value. Returns undefined without both values. */
export function describeDifference(estimate: SaleEstimate): string | undefined {
  const { fellingMethod, removalPct, logShares, valueEur, resultValueEur } = estimate;
  if (!valueEur || !resultValueEur) return undefined;
  const value = formatValue(resultValueEur);
  if (fellingMethod !== 'final_felling') {
    const share = getCurrentFormatter().formatPercent(removalPct);
    return i18n.t('sale:difference.thinning', { value, share });
  }
  const basis = i18n.t(`sale:difference.${logShares.length > 0 ? 'ownBasis' : 'taperBasis'}`);
  return i18n.t('sale:difference.final_felling', { value, basis });
}

export function getNoPricesNotice(priceSet: PriceSet | undefined): Notice | undefined {
  if (priceSet) return undefined;
  return { title: i18n.t('sale:prices.noneTitle'), message: i18n.t('sale:prices.noneMessage') };
}

export function getMissingPriceNotice({ estimate, priceSet }: Sale): Notice | undefined {
  const unpriced = estimate.products.filter(({ price }) => !price);
  if (!priceSet || unpriced.length === 0) return getNoPricesNotice(priceSet);
  const products = unpriced.map(getProductName).join(', ');
  return {
    title: i18n.t('sale:prices.missingTitle'),
    message: i18n.t('sale:prices.missingMessage', { products }),
  };
}

export function getRestrictionNotice(compartments: readonly Compartment[]): Notice | undefined {
  const restricted = compartments.filter(({ hasFellingRestriction }) => hasFellingRestriction);
  if (restricted.length === 0) return undefined;
  const numbers = restricted.map(({ number }) => number).join(', ');
  return {
    title: i18n.t('sale:restriction.title'),
    message: i18n.t('sale:restriction.message', { count: restricted.length, numbers }),
  };
}
