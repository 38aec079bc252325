import { MISSING_VALUE } from '@/domain/format';
import type { RankedOffer, Sale } from '@/domain/sale/offers';
import type { ProductValue } from '@/domain/sale/products';
import type { SaleEstimate } from '@/domain/sale/saleEstimate';
import {
  formatUnitPrice,
  formatValue,
  formatValueDifference,
  formatVolume,
  joinFacts,
} from '@/locales/descriptions/quantities';
import { describeRank, describeUnpricedProducts } from '@/locales/descriptions/sale';
import { i18n } from '@/locales/i18n';

import type { Cell, ReportSection } from './types';

const OFFERS_PER_TABLE = 3;

export function createPriceCell(product: ProductValue | undefined): Cell {
  return product?.price
    ? formatUnitPrice(product.price.eurPerM3)
    : { text: '', warning: i18n.t('sale:removal.noPrice') };
}

function createOfferSection(estimate: SaleEstimate, offers: readonly RankedOffer[]): ReportSection {
  const { t } = i18n;
  const table = {
    header: [
      t('report:columns.product'),
      t('sale:removal.name'),
      t('report:columns.market'),
      ...offers.map(({ offer }) => offer.buyerName),
    ],
    rows: estimate.products.map((product, index) => [
      { text: t(`sale:products.${product.key}`), species: product.species },
      formatVolume(product.volumeM3),
      createPriceCell(product),
      ...offers.map(({ products }) => createPriceCell(products[index])),
    ]),
    totals: [
      [
        t('sale:removal.total'),
        formatVolume(estimate.volumeM3),
        formatValue(estimate.valueEur),
        ...offers.map((offer) => ({
          text: formatValue(offer.valueEur),
          note: describeRank(offer),
        })),
      ],
      [
        t('report:columns.marketDifference'),
        '',
        '',
        ...offers.map(({ marketDifferenceEur }) =>
          marketDifferenceEur === null ? MISSING_VALUE : formatValueDifference(marketDifferenceEur),
        ),
      ],
    ],
  };
  const notes = offers
    .filter(({ valueEur }) => valueEur === null)
    .map((ranked) => joinFacts(ranked.offer.buyerName, describeUnpricedProducts(ranked)));
  return { title: t('sale:offers.title'), tables: [table], notes };
}

/** Returns as many sections as the offers need to fit the width of the page. */
export function createOfferSections({ estimate, offers }: Sale): ReportSection[] {
  return Array.from({ length: Math.ceil(offers.length / OFFERS_PER_TABLE) }, (_, index) =>
    createOfferSection(
      estimate,
      offers.slice(index * OFFERS_PER_TABLE, (index + 1) * OFFERS_PER_TABLE),
    ),
  );
}
