import { createSamplePriceSet } from '@/dev/scenarios/sampleRecords';
import { summarizeAnalysis } from '@/domain/analysis';
import type { RecordingInput } from '@/stores/actions/saveRecording';
import { convertFromApi } from '@/stores/measurementConversion';
import type {
  Measurement,
  MeasurementPoint,
  Offer,
  PriceSet,
  SpeciesShare,
  Stand,
  StandResult,
  Tree,
  User,
} from '@/types/api';
import type { StoredMeasurement } from '@/types/records';

/** The time of the test clock. The builders' records are an hour old. */
export const TEST_TIME = '2027-01-09T10:00:00.000Z';
const RECORD_TIME = '2027-01-09T09:00:00.000Z';
const POSITION = { lat: 61.86412, lon: 25.19034 };
const VERSION = { updatedAt: RECORD_TIME, deleted: false };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: null,
    plan: 'free',
    freeUsed: 0,
    locale: 'en',
    createdAt: RECORD_TIME,
    ...overrides,
  };
}

export function buildPoint(overrides: Partial<MeasurementPoint> = {}): MeasurementPoint {
  return {
    ...POSITION,
    ...VERSION,
    id: 'point-1',
    name: 'Ridge pines',
    createdAt: RECORD_TIME,
    ...overrides,
  };
}

export function buildTree(overrides: Partial<Tree> = {}): Tree {
  return {
    id: 1,
    azimuthDeg: 10,
    elevationDeg: 0,
    angularWidthDeg: 2.39,
    distanceM: 6,
    dbhCm: 25,
    species: 'pine',
    speciesProbabilities: { pine: 0.85, spruce: 0.1, birch: 0.04, other_broadleaf: 0.01 },
    tallyWeight: 1,
    heightM: 20,
    trunksPerHa: 20.37,
    taperLogM3Ha: 6.5,
    taperPulpM3Ha: 3,
    ...overrides,
  };
}

export function buildSpeciesShare(overrides: Partial<SpeciesShare> = {}): SpeciesShare {
  const { logM3Ha = 90, pulpM3Ha = 110 } = overrides;
  return {
    species: 'pine',
    shareBasalPct: 100,
    meanDiameterCm: 25,
    volumeM3Ha: logM3Ha + pulpM3Ha,
    logM3Ha,
    pulpM3Ha,
    unroundedLogM3Ha: logM3Ha,
    unroundedPulpM3Ha: pulpM3Ha,
    ...overrides,
  };
}

/** Builds a pure stand of 20 equal pines: 20 m²/ha and 200 m³/ha. */
export function buildResult(overrides: Partial<StandResult> = {}): StandResult {
  return {
    trunksPerHa: 407,
    meanDiameterCm: 25,
    basalAreaM2Ha: 20,
    meanHeightM: 20,
    heightSource: 'curve',
    heightScale: 1,
    volumeM3Ha: 200,
    species: [buildSpeciesShare()],
    valueEurHa: 9530,
    priceDate: '2026-12-30',
    modelVersion: 'test',
    warnings: [],
    panorama: { topElevationDeg: 25, bottomElevationDeg: -25 },
    trees: Array.from({ length: 20 }, (_, index) =>
      buildTree({ id: index + 1, azimuthDeg: 9 + 18 * index }),
    ),
    ...overrides,
  };
}

/** Builds a measurement of `buildPoint()`. It has a result unless another `status` is given. */
export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  const { status = 'done' } = overrides;
  return {
    ...POSITION,
    ...VERSION,
    id: 'measurement-1',
    pointId: 'point-1',
    recordedAt: RECORD_TIME,
    gpsAccuracyM: 4,
    durationS: 16,
    coverageDeg: 360,
    status,
    counted: status === 'done',
    result: status === 'done' ? buildResult() : undefined,
    ...overrides,
  };
}

export function buildStoredMeasurement(overrides: Partial<Measurement> = {}): StoredMeasurement {
  const { measurement, analysis } = convertFromApi(buildMeasurement(overrides));
  return analysis
    ? { ...measurement, ...summarizeAnalysis(analysis), analysisRevision: 1 }
    : measurement;
}

export function buildRecording(overrides: Partial<RecordingInput> = {}): RecordingInput {
  return {
    target: { position: POSITION, gpsAccuracyM: 4 },
    newPointName: 'Point 1',
    videoUri: 'file:///cache/recording.mp4',
    motion: {
      version: 1,
      cameraHeightM: 1.3,
      samples: [{ timeS: 0, headingDeg: 0, tiltDeg: 90, rollDeg: 0 }],
    },
    durationS: 16,
    coverageDeg: 360,
    ...overrides,
  };
}

export function buildStand(overrides: Partial<Stand> = {}): Stand {
  return { ...VERSION, id: 'group:stand-1', pointIds: [], logShares: [], ...overrides };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    ...VERSION,
    id: 'offer-1',
    standId: 'group:stand-1',
    buyerName: 'Sawmill',
    prices: [
      { species: 'pine', assortment: 'log', eurPerM3: 80 },
      { species: 'pine', assortment: 'pulp', eurPerM3: 25 },
    ],
    ...overrides,
  };
}

/** Builds prices that are ten days old on the test clock. */
export function buildPriceSet(overrides: Partial<PriceSet> = {}): PriceSet {
  return createSamplePriceSet({
    date: '2026-12-30',
    period: '2026-11',
    fetchedAt: RECORD_TIME,
    ...overrides,
  });
}
