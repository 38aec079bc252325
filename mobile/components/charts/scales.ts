import type { TrendSample } from '@/domain/trend';

const STEP_MULTIPLES = [1, 2, 5, 10];
const TARGET_SECTION_COUNT = 3;
/** The axis spans at least this share of the largest value, so that noise does not look steep. */
const MIN_RANGE_SHARE = 0.2;

export type ValueAxis = { min: number; step: number; sectionCount: number };

/** Returns an axis of round, whole steps that contains the non-negative `values`. */
export function getValueAxis(values: readonly number[]): ValueAxis {
  const smallest = Math.min(...values);
  const largest = Math.max(...values);
  const padding = Math.max(0, largest * MIN_RANGE_SHARE - (largest - smallest)) / 2;
  const low = Math.max(0, smallest - padding);
  const high = largest + padding;

  const roughStep = Math.max(1, (high - low) / TARGET_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_MULTIPLES.find((factor) => factor * magnitude >= roughStep) ?? 10);
  const min = Math.floor(low / step) * step;
  return { min, step, sectionCount: Math.max(1, Math.ceil((high - min) / step)) };
}

/** Returns each sample's offset from the first, in proportion to time, within `width`. */
export function getTimeOffsets(samples: readonly TrendSample[], width: number): number[] {
  const startMs = samples[0]?.timeMs ?? 0;
  const spanMs = Math.max(1, (samples.at(-1)?.timeMs ?? 0) - startMs);
  return samples.map(({ timeMs }) => ((timeMs - startMs) / spanMs) * width);
}

export type AxisLabel = { text: string; offset: number };

/** Drops the labels that would repeat or overlap a later one. */
export function selectLabels(labels: readonly AxisLabel[], labelWidth: number): AxisLabel[] {
  return labels.reduceRight<AxisLabel[]>((selected, label) => {
    const [next] = selected;
    const isRedundant =
      next && (next.text === label.text || next.offset - label.offset < labelWidth);
    return isRedundant ? selected : [label, ...selected];
  }, []);
}
