import type { Measurement, MeasurementPoint } from '@/types/api';

import {
  createSampleMeasurement,
  createSamplePoint,
  createSamplePriceSet,
  getTimestampDaysAgo,
} from './sampleRecords';
import { createSampleResult, type SampleName } from './sampleResults';
import type { Seed } from './seed';

export type ScenarioName = 'firstLaunch' | 'empty' | 'history' | 'queue' | 'largeHistory';

const MEASUREMENTS_PER_POINT = 5;
const EMPTY: Seed = { settings: { phoneHeightCm: 130 } };

function createVisit(
  point: MeasurementPoint,
  daysAgo: number,
  sample: [name: SampleName, uncountedTreeCount: number],
): Measurement {
  return createSampleMeasurement(point, {
    recordedAt: getTimestampDaysAgo(daysAgo),
    result: createSampleResult(...sample),
  });
}

/** Four points of one compartment. The first point has five yearly measurements, newest first. */
function createHistory(): Seed {
  const ridge = createSamplePoint({ eastM: 14, northM: 14, markerNote: 'Orange stake' });
  const brook = createSamplePoint({ name: 'Brook side', northM: -41 });
  const field = createSamplePoint({ name: 'Old field', eastM: -48, northM: 22 });
  const boulder = createSamplePoint({ name: 'Big boulder', eastM: 47, northM: -24 });
  return {
    ...EMPTY,
    points: [ridge, brook, field, boulder],
    measurements: [
      ...[0, 1, 2, 3, 4].map((yearsAgo) =>
        createVisit(ridge, 0.05 + 366.02 * yearsAgo, ['pine', yearsAgo]),
      ),
      createVisit(brook, 0.08, ['spruce', 0]),
      createVisit(field, 41.1, ['pine', 5]),
      createVisit(boulder, 41.13, ['pine', 2]),
    ],
    prices: [createSamplePriceSet(), createSamplePriceSet({ region: 'MPKH02' })],
  };
}

/** Two recordings that wait for a connection, and one that the analysis refused. */
function createQueue(): Seed {
  const point = createSamplePoint();
  return {
    ...EMPTY,
    points: [point],
    measurements: [
      createSampleMeasurement(point, { status: 'queued' }),
      createSampleMeasurement(point, { status: 'queued' }),
      createSampleMeasurement(point, { status: 'failed', errorCode: 'too_dark' }),
    ],
  };
}

/** Creates `measurementCount` results at points on a 40 m grid. */
export function createLargeHistory(measurementCount: number): Seed {
  const points = Array.from({ length: measurementCount / MEASUREMENTS_PER_POINT }, (_, index) =>
    createSamplePoint({
      name: `Plot ${index + 1}`,
      eastM: 40 * (index % 20),
      northM: 40 * Math.floor(index / 20),
    }),
  );
  const measurements = points.flatMap((point, index) =>
    Array.from({ length: MEASUREMENTS_PER_POINT }, (_, yearsAgo) =>
      createVisit(point, index / 2 + 365 * yearsAgo, [index % 3 ? 'pine' : 'spruce', yearsAgo]),
    ),
  );
  return { ...createHistory(), points, measurements };
}

/** Creates a scenario's records, with new IDs on each call. */
export function createScenario(name: ScenarioName): Seed {
  switch (name) {
    case 'firstLaunch':
      return { settings: { hasSeenSignIn: false } };
    case 'empty':
      return EMPTY;
    case 'history':
      return createHistory();
    case 'queue':
      return createQueue();
    case 'largeHistory':
      return createLargeHistory(2000);
  }
}
