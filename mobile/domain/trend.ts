import type { StoredMeasurement } from '@/types/records';

import { hasFigures } from './stand/plots';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const MS_PER_YEAR = 365.25 * MS_PER_DAY;
/** Two visits on the same date of consecutive years span this much at any time of day. */
const MIN_GROWTH_SPAN_MS = 364 * MS_PER_DAY;
/** An exact relascope count varies by 11–19% between nearby spots in a uniform stand. */
const NOISE_SHARE = 0.15;

export type TrendSample = { timeMs: number; value: number };

export type TrendSummary = {
  /** From the first sample to the last. */
  change: number;
  /** The size of a change that measuring alone can cause. */
  noise: number;
  isWithinNoise: boolean;
  /** The least-squares slope. Absent when the samples span less than a year. */
  growthPerYear?: number;
};

/** Returns one figure of each analysed measurement, oldest first. */
export function getTrendSamples(
  measurements: readonly StoredMeasurement[],
  figure: 'volumeM3Ha' | 'basalAreaM2Ha',
): TrendSample[] {
  return measurements
    .filter(hasFigures)
    .map(({ recordedAt, summary }) => ({
      timeMs: Date.parse(recordedAt),
      value: summary?.[figure] ?? 0,
    }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** `samples` must be in order of time. Returns undefined for fewer than two. */
export function summarizeTrend(samples: readonly TrendSample[]): TrendSummary | undefined {
  const [first, ...laterSamples] = samples;
  const last = laterSamples.at(-1);
  if (!first || !last) return undefined;

  const change = last.value - first.value;
  const noise = NOISE_SHARE * getMean([first.value, last.value]);
  return {
    change,
    noise,
    isWithinNoise: Math.abs(change) <= noise,
    growthPerYear: spansYear(samples) ? getSlopePerMs(samples) * MS_PER_YEAR : undefined,
  };
}

export function spansYear(samples: readonly TrendSample[]): boolean {
  const timesMs = samples.map(({ timeMs }) => timeMs);
  return Math.max(...timesMs) - Math.min(...timesMs) >= MIN_GROWTH_SPAN_MS;
}

function getSlopePerMs(samples: readonly TrendSample[]): number {
  const meanTimeMs = getMean(samples.map(({ timeMs }) => timeMs));
  const covariance = getMean(samples.map(({ timeMs, value }) => (timeMs - meanTimeMs) * value));
  return covariance / getMean(samples.map(({ timeMs }) => (timeMs - meanTimeMs) ** 2));
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
