import { groupBy, sumBy } from '@/domain/aggregation';
import { sumVolumePerHa } from '@/domain/valuation';
import type { Species } from '@/types/api';
import type { RejectedInput } from '@/types/records';

import type { Plot } from './plots';
import { calculateInterval, type Interval } from './sampling';

export type SpeciesMean = { species: Species; shareBasalPct: number; volumeM3Ha: number };

/** Unrounded means over a stand's plots. A treeless plot counts as zero. */
export type StandMean = {
  plotCount: number;
  volumeM3Ha: number;
  basalAreaM2Ha: number;
  trunksPerHa: number;
  /** Weighted by basal area, and absent when no plot has trees. */
  meanDiameterCm?: number;
  /** Weighted by basal area, and absent when no plot has trees. */
  meanHeightM?: number;
  /** Largest basal area first. */
  species: SpeciesMean[];
  isAwaitingRecalculation: boolean;
  /** That of the first plot whose correction the server rejected. */
  rejectedInput?: RejectedInput;
};

export function getPlotVolumeM3Ha({ measurement }: Plot): number {
  return sumVolumePerHa(measurement.summary?.species ?? []);
}

/** Returns the interval of the mean volume per hectare. */
export function calculateVolumeInterval(plots: readonly Plot[]): Interval | undefined {
  return calculateInterval(plots.map(getPlotVolumeM3Ha));
}

/** Returns undefined when `plots` is empty. */
export function calculateStandMean(plots: readonly Plot[]): StandMean | undefined {
  const plotCount = plots.length;
  if (plotCount === 0) return undefined;

  const summaries = plots.flatMap(({ measurement }) => measurement.summary ?? []);
  const basalAreaSum = sumBy(summaries, (summary) => summary.basalAreaM2Ha);
  const getWeightedMean = (figure: 'meanDiameterCm' | 'meanHeightM'): number | undefined =>
    basalAreaSum > 0
      ? sumBy(summaries, (summary) => summary[figure] * summary.basalAreaM2Ha) / basalAreaSum
      : undefined;

  const shares = summaries.flatMap(({ species, basalAreaM2Ha }) =>
    species.map((share) => ({ ...share, plotWeight: basalAreaM2Ha / basalAreaSum })),
  );
  const speciesMeans = [...groupBy(shares, (share) => share.species)].map(([species, group]) => ({
    species,
    shareBasalPct: sumBy(group, (share) => share.shareBasalPct * share.plotWeight),
    volumeM3Ha: sumVolumePerHa(group) / plotCount,
  }));

  return {
    plotCount,
    volumeM3Ha: sumBy(plots, getPlotVolumeM3Ha) / plotCount,
    basalAreaM2Ha: basalAreaSum / plotCount,
    trunksPerHa: sumBy(summaries, (summary) => summary.trunksPerHa) / plotCount,
    meanDiameterCm: getWeightedMean('meanDiameterCm'),
    meanHeightM: getWeightedMean('meanHeightM'),
    species: speciesMeans.sort((a, b) => b.shareBasalPct - a.shareBasalPct),
    isAwaitingRecalculation: plots.some(({ measurement }) => measurement.isAwaitingRecalculation),
    rejectedInput: plots.map(({ measurement }) => measurement.rejectedInput).find(Boolean),
  };
}
