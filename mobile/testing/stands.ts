import type { TallyPlot } from '@/domain/stand/plots';
import type {
  FellingMethod,
  MarketPrice,
  Measurement,
  MeasurementPoint,
  PriceSet,
  Stand,
} from '@/types/api';

import {
  buildMeasurement,
  buildPoint,
  buildPriceSet,
  buildResult,
  buildSpeciesShare,
  buildStand,
  buildStoredMeasurement,
  buildTree,
} from './builders';

export const TREELESS: Partial<Measurement> = {
  status: 'failed',
  errorCode: 'no_trees',
  result: undefined,
};

/** Each pine adds 1 m²/ha and 10 m³/ha, and by taper 6.5 m³/ha of logs and 3 m³/ha of pulpwood. */
function buildPineResult(treeCount: number) {
  return buildResult({
    basalAreaM2Ha: treeCount,
    trunksPerHa: Math.round(20.37 * treeCount),
    volumeM3Ha: 10 * treeCount,
    species: [buildSpeciesShare({ logM3Ha: 4.5 * treeCount, pulpM3Ha: 5.5 * treeCount })],
    trees: Array.from({ length: treeCount }, (_, index) =>
      buildTree({ id: index + 1, azimuthDeg: (360 * index) / treeCount }),
    ),
  });
}

export function buildPlot(
  overrides: Partial<Measurement> = {},
  point: Partial<MeasurementPoint> = {},
): TallyPlot {
  return {
    point: { ...buildPoint(point), isDirty: false },
    measurement: buildStoredMeasurement(overrides),
    trees: buildMeasurement(overrides).result?.trees ?? [],
  };
}

export function buildPinePlots(...treeCounts: number[]) {
  return treeCounts.map((treeCount) => buildPlot({ result: buildPineResult(treeCount) }));
}

/** Builds "Point 1", "Point 2" … with a pine result each, its species confirmed by default. */
export function buildPineRecords(
  treeCounts: number[],
  { isConfirmed = true, point = {} as Partial<MeasurementPoint> } = {},
) {
  const points = treeCounts.map((_, index) =>
    buildPoint({ id: `point-${index + 1}`, name: `Point ${index + 1}`, ...point }),
  );
  const measurements = treeCounts.map((treeCount, index) => {
    const result = buildPineResult(treeCount);
    return buildMeasurement({
      id: `measurement-${index + 1}`,
      pointId: `point-${index + 1}`,
      result,
      ...(isConfirmed && {
        correction: { trees: result.trees, confirmedSpecies: ['pine'] },
        correctedResult: result,
      }),
    });
  });
  return { points, measurements };
}

/** Spruce costs 5 €/m³ more than pine, and birch 10 €/m³ less. */
function buildPrices(pineLogEurM3: number, pinePulpEurM3: number): MarketPrice[] {
  const origin = { period: '2026-11', region: 'FI' } as const;
  return (
    [
      ['pine', 0],
      ['spruce', 5],
      ['birch', -10],
    ] as const
  ).flatMap(([species, premium]) => [
    { ...origin, species, assortment: 'log', eurPerM3: pineLogEurM3 + premium },
    { ...origin, species, assortment: 'pulp', eurPerM3: pinePulpEurM3 + premium },
  ]);
}

/** Builds prices in whole euros, so that expected values can be checked without a calculator. */
export function buildRoundPriceSet(overrides: Partial<PriceSet> = {}): PriceSet {
  const fellingPrices: Record<FellingMethod, MarketPrice[]> = {
    final_felling: buildPrices(80, 30),
    thinning: buildPrices(70, 20),
    first_thinning: buildPrices(50, 15),
  };
  return buildPriceSet({ prices: buildPrices(75, 25), fellingPrices, ...overrides });
}

export const GROUP_STAND_ID = buildStand().id;

/** Builds the seed of a 2 ha group whose final felling yields 312 m³ of logs and 144 m³ of pulpwood. */
export function buildPineGroup(overrides: Partial<Stand> = {}) {
  const records = buildPineRecords([20, 24, 28]);
  const pointIds = records.points.map(({ id }) => id);
  const stand = buildStand({
    name: 'North slope',
    areaHa: 2,
    pointIds,
    fellingMethod: 'final_felling',
    ...overrides,
  });
  return { ...records, stands: [stand], prices: [buildRoundPriceSet()] };
}
