import fc from 'fast-check';

import { buildResult, buildStand, buildTree } from '@/testing/builders';
import { buildCompartment } from '@/testing/properties';
import { buildPinePlots, buildPlot, buildRoundPriceSet, TREELESS } from '@/testing/stands';
import type { Compartment } from '@/types/api';

import { summarizeProperty } from './propertySummary';
import { estimateSale } from './saleEstimate';

const { prices } = buildRoundPriceSet();
const NO_TREE_DATA = { volumeM3Ha: undefined, logM3Ha: undefined, pulpM3Ha: undefined };

// Logs average 0.5 × 75 + 0.3 × 80 + 0.2 × 65 = 74.5 €/m³ and pulpwood 24.5 €/m³: 9410 €/ha.
function buildEntry(overrides: Partial<Compartment> = {}, plots = buildPinePlots()) {
  const speciesShares = { pinePct: 50, sprucePct: 30, otherPct: 20 };
  return {
    compartment: buildCompartment({
      areaHa: 2,
      volumeM3Ha: 190,
      logM3Ha: 100,
      pulpM3Ha: 80,
      speciesShares,
      ...overrides,
    }),
    plots,
  };
}

const summarizeRow = (...parameters: Parameters<typeof buildEntry>) =>
  summarizeProperty([buildEntry(...parameters)], prices).rows[0];

test('values an unmeasured compartment by its official volumes and species shares', () => {
  expect(summarizeRow()).toMatchObject({ source: 'official', volumeM3: 380, valueEur: 18_820 });
});

test('values a measured compartment by its taper volumes', () => {
  expect(summarizeRow({}, buildPinePlots(20, 28))).toMatchObject({
    source: 'measured',
    volumeM3: 480,
    valueEur: 312 * 75 + 144 * 25,
  });
});

test('a compartment measured as treeless is worth nothing, whatever the official data says', () => {
  expect(summarizeRow({}, [buildPlot(TREELESS)])).toMatchObject({
    source: 'measured',
    volumeM3: 0,
    valueEur: 0,
  });
});

test('falls back to the main species without shares', () => {
  expect(summarizeRow({ speciesShares: undefined, mainSpecies: 'spruce' }).valueEur).toBe(
    200 * 80 + 160 * 30,
  );
});

test('an open area is worth zero rather than unknown', () => {
  expect(summarizeRow({ ...NO_TREE_DATA, volumeM3Ha: 0 }).valueEur).toBe(0);
});

test('a volume without its log share has no value', () => {
  expect(summarizeRow({ logM3Ha: undefined })).toMatchObject({ volumeM3: 380, valueEur: null });
});

describe('with the user’s settings', () => {
  const trees = [
    buildTree({ dbhCm: 18, taperLogM3Ha: 3, taperPulpM3Ha: 3 }),
    buildTree({ dbhCm: 30, taperLogM3Ha: 12, taperPulpM3Ha: 2 }),
  ];
  const plots = [buildPlot({ result: buildResult({ trees }) })];
  const summarizeWithSettings = (settings, entry = buildEntry({}, plots)) =>
    summarizeProperty([{ ...entry, settings: buildStand(settings) }], prices);

  test('their area replaces the official one', () => {
    expect(summarizeWithSettings({ areaHa: 1 }, buildEntry())).toMatchObject({
      areaHa: 1,
      volumeM3: 190,
      valueEur: 9410,
    });
  });

  test('the log share of a thinning leaves the residual trees as they are', () => {
    // The removal of 30% is the thinner tree, which becomes 6 m³/ha of pulpwood.
    const settings = { fellingMethod: 'thinning', logShares: [{ species: 'pine', sharePct: 0 }] };

    expect(summarizeWithSettings(settings).valueEur).toBe(2 * (12 * 75 + 8 * 25));
  });

  test('the value equals that of a final felling at the same prices', () => {
    const priceSet = buildRoundPriceSet({ fellingPrices: { final_felling: prices } });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50 }), fc.nat(100), (areaHa, sharePct) => {
        const logShares = [{ species: 'pine', sharePct }];
        const settings = { areaHa, fellingMethod: 'final_felling', logShares };
        const sale = estimateSale({ plots, areaHa, settings, priceSet });
        expect(summarizeWithSettings(settings).valueEur).toBeCloseTo(sale.valueEur, 6);
      }),
      { seed: 1 },
    );
  });
});

describe('a mixed property', () => {
  const entries = [
    buildEntry({ number: 'no data', ...NO_TREE_DATA }),
    buildEntry({ number: 'measured' }, buildPinePlots(24)),
    buildEntry({ number: 'small', areaHa: 1 }),
    buildEntry({ number: 'large', areaHa: 3 }),
  ];

  test('lists the valuable unmeasured compartments first', () => {
    expect(
      summarizeProperty(entries, prices).rows.map(({ compartment }) => compartment.number),
    ).toEqual(['large', 'small', 'measured', 'no data']);
  });

  test('sums the known figures and counts the rest', () => {
    expect(summarizeProperty(entries, prices)).toMatchObject({
      areaHa: 8,
      volumeM3: 1240,
      valueEur: 4 * 9410 + 27_000,
      unvaluedCount: 1,
      measuredAreaPct: 25,
    });
  });

  test('has no value without prices', () => {
    expect(summarizeProperty(entries, undefined)).toMatchObject({ volumeM3: 1240, valueEur: null });
  });
});
