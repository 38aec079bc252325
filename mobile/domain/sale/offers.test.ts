import { buildOffer } from '@/testing/builders';
import { buildPinePlots, buildRoundPriceSet } from '@/testing/stands';

import { rankOffers } from './offers';
import { estimateSale } from './saleEstimate';

// 130 m³ of logs and 60 m³ of pulpwood, worth 12 200 € on the market.
const estimate = estimateSale({
  plots: buildPinePlots(20),
  areaHa: 1,
  settings: undefined,
  developmentClass: 'mature',
  priceSet: buildRoundPriceSet(),
});

function buildPineOffer(id: string, prices: { log?: number; pulp?: number }) {
  return buildOffer({
    id,
    prices: Object.entries(prices).map(([assortment, eurPerM3]) => ({
      species: 'pine',
      assortment,
      eurPerM3,
    })),
  });
}

const highLogPrice = buildPineOffer('high-log-price', { log: 84, pulp: 20 });
const highTotal = buildPineOffer('high-total', { log: 81, pulp: 32 });
const incomplete = buildPineOffer('incomplete', { log: 120 });

test('ranks offers by their total on the same volumes', () => {
  expect(rankOffers([highLogPrice, highTotal], estimate)).toMatchObject([
    { offer: highTotal, valueEur: 12_450, marketDifferenceEur: 250, shortfallEur: 0 },
    { offer: highLogPrice, valueEur: 12_120, marketDifferenceEur: -80, shortfallEur: 330 },
  ]);
});

test('flags a missing price instead of taking it as zero', () => {
  expect(rankOffers([incomplete], estimate)).toMatchObject([
    {
      valueEur: null,
      marketDifferenceEur: null,
      unpricedProducts: [{ key: 'pinePulp', volumeM3: 60 }],
    },
  ]);
});

test('lists an incomplete offer last', () => {
  expect(rankOffers([incomplete, highLogPrice], estimate).at(-1)?.offer).toBe(incomplete);
});

test('does not call the only complete offer the best', () => {
  expect(rankOffers([incomplete, highLogPrice], estimate)[0].shortfallEur).toBeNull();
});

test('ranks offers without a market value', () => {
  expect(rankOffers([highLogPrice, highTotal], { ...estimate, valueEur: null })[0]).toMatchObject({
    offer: highTotal,
    marketDifferenceEur: null,
    shortfallEur: 0,
  });
});
