import { buildTree } from '@/testing/builders';
import { buildPinePlots, buildPlot, buildRoundPriceSet, TREELESS } from '@/testing/stands';

import { estimateSale, type SaleInput } from './saleEstimate';

// The mean plot has 24 pines, so 2 ha hold 312 m³ of logs and 144 m³ of pulpwood.
function estimateStand(overrides: Partial<SaleInput> = {}) {
  return estimateSale({
    plots: buildPinePlots(20, 24, 28),
    areaHa: 2,
    settings: undefined,
    developmentClass: 'mature',
    priceSet: buildRoundPriceSet(),
    ...overrides,
  });
}

test('a final felling takes all taper volumes at final felling prices', () => {
  expect(estimateStand()).toMatchObject({
    volumeM3: expect.closeTo(456),
    valueEur: expect.closeTo(312 * 80 + 144 * 30),
    products: [
      { key: 'pineLog', volumeM3: expect.closeTo(312), valueEur: expect.closeTo(24_960) },
      { key: 'pinePulp', volumeM3: expect.closeTo(144), valueEur: expect.closeTo(4320) },
    ],
  });
});

test('the value has the t interval of the plots’ values', () => {
  // The plots are worth 24 400, 29 280 and 34 160 €: a margin of 4.30265 × 4880 / √3 = 12 122.6 €.
  expect(estimateStand().valueInterval).toMatchObject({
    lower: expect.closeTo(17_157.4, 0),
    upper: expect.closeTo(41_402.6, 0),
  });
});

test('a thinning takes 30% at thinning prices by default', () => {
  expect(estimateStand({ settings: { fellingMethod: 'thinning' } }).valueEur).toBeCloseTo(
    0.3 * (312 * 70 + 144 * 20),
  );
});

test('a thinning takes the share that the user set', () => {
  expect(
    estimateStand({ settings: { fellingMethod: 'first_thinning', removalPct: 50 } }).valueEur,
  ).toBeCloseTo(156 * 50 + 72 * 15);
});

test('a final felling ignores the share set for a thinning', () => {
  expect(estimateStand({ settings: { removalPct: 25 } }).volumeM3).toBeCloseTo(456);
});

test('the user’s log share replaces the taper’s', () => {
  expect(
    estimateStand({ settings: { logShares: [{ species: 'pine', sharePct: 50 }] } }),
  ).toMatchObject({
    valueEur: expect.closeTo(228 * 80 + 228 * 30),
    taperLogShares: [{ species: 'pine', sharePct: expect.closeTo(68.42) }],
  });
});

test('a log share of 100% leaves no pulpwood to price', () => {
  expect(
    estimateStand({ settings: { logShares: [{ species: 'pine', sharePct: 100 }] } }).products,
  ).toMatchObject([{ key: 'pineLog' }]);
});

test('a treeless plot lowers the value', () => {
  expect(
    estimateStand({ plots: [...buildPinePlots(20, 24, 28), buildPlot(TREELESS)] }).valueEur,
  ).toBeCloseTo(0.75 * 29_280);
});

test('without an area the figures are for one hectare', () => {
  expect(estimateStand({ areaHa: undefined }).valueEur).toBeCloseTo(14_640);
});

test('other broadleaves are sold as birch pulpwood', () => {
  const trees = [buildTree({ species: 'other_broadleaf', taperLogM3Ha: 0, taperPulpM3Ha: 8 })];
  expect(estimateStand({ plots: [{ ...buildPlot(), trees }] })).toMatchObject({
    valueEur: 320,
    products: [{ key: 'birchPulp', volumeM3: 16, valueEur: 320 }],
  });
});

test('a missing market price leaves the total unknown', () => {
  const priceSet = buildRoundPriceSet();
  priceSet.fellingPrices.final_felling.shift();
  expect(estimateStand({ priceSet })).toMatchObject({
    valueEur: null,
    valueInterval: undefined,
    products: [{ valueEur: null }, { valueEur: expect.closeTo(4320) }],
  });
});

test('without prices the volumes are still known', () => {
  expect(estimateStand({ priceSet: undefined })).toMatchObject({
    valueEur: null,
    volumeM3: expect.closeTo(456),
  });
});

test('Result’s value uses the fixed log share and all-sales prices', () => {
  expect(estimateStand().resultValueEur).toBeCloseTo(480 * (0.45 * 75 + 0.55 * 25));
});
