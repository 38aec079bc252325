import type { Measurement, MeasurementPoint, PriceSet, UnitPrice } from '@/types/api';

import { SIMULATED_POSITION } from '../controls';
import { createSampleResult } from './sampleResults';

export { createSampleResult };

const DAY_MS = 24 * 60 * 60_000;
const METRES_PER_DEGREE = { lat: 111_450, lon: 52_600 };

const UNIT_PRICES: UnitPrice[] = [
  { species: 'pine', assortment: 'log', eurPerM3: 76.4 },
  { species: 'pine', assortment: 'pulp', eurPerM3: 24.1 },
  { species: 'spruce', assortment: 'log', eurPerM3: 80.2 },
  { species: 'spruce', assortment: 'pulp', eurPerM3: 25.6 },
  { species: 'birch', assortment: 'log', eurPerM3: 61.8 },
  { species: 'birch', assortment: 'pulp', eurPerM3: 24.9 },
];

/** Returns a UUID without `crypto`, which Hermes lacks. */
export function createSampleId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function getTimestampDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Creates a point of compartment 21, which covers 55 m around the simulated position. */
export function createSamplePoint({
  eastM = 0,
  northM = 0,
  ...overrides
}: Partial<MeasurementPoint> & { eastM?: number; northM?: number } = {}): MeasurementPoint {
  const createdAt = overrides.createdAt ?? getTimestampDaysAgo(1);
  return {
    id: createSampleId(),
    name: 'Ridge pines',
    lat: SIMULATED_POSITION.lat + northM / METRES_PER_DEGREE.lat,
    lon: SIMULATED_POSITION.lon + eastM / METRES_PER_DEGREE.lon,
    propertyId: '182-403-2-15',
    compartmentId: '31000021',
    priceRegion: 'MPKH02',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...overrides,
  };
}

/** Creates a measurement at `point`. It has the pine sample's result unless `status` is given. */
export function createSampleMeasurement(
  point: MeasurementPoint,
  overrides: Partial<Measurement> = {},
): Measurement {
  const { status = 'done', recordedAt = getTimestampDaysAgo(0.05) } = overrides;
  return {
    id: createSampleId(),
    pointId: point.id,
    recordedAt,
    lat: point.lat,
    lon: point.lon,
    gpsAccuracyM: 4,
    durationS: 16,
    coverageDeg: 360,
    status,
    counted: status === 'done',
    result: status === 'done' ? createSampleResult('pine') : undefined,
    updatedAt: recordedAt,
    deleted: false,
    ...overrides,
  };
}

/** Creates prices that were published ten days ago. */
export function createSamplePriceSet(overrides: Partial<PriceSet> = {}): PriceSet {
  const { region = 'FI', period = getTimestampDaysAgo(40).slice(0, 7) } = overrides;
  const scalePrices = (factor: number): PriceSet['prices'] =>
    UNIT_PRICES.map((price) => ({
      ...price,
      eurPerM3: Math.round(price.eurPerM3 * factor * 100) / 100,
      period,
      region,
    }));
  return {
    region,
    period,
    date: getTimestampDaysAgo(10).slice(0, 10),
    prices: scalePrices(1),
    fellingPrices: {
      final_felling: scalePrices(1.03),
      thinning: scalePrices(0.88),
      first_thinning: scalePrices(0.72),
    },
    fetchedAt: getTimestampDaysAgo(0),
    ...overrides,
  };
}
