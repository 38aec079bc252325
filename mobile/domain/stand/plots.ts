import { subYears } from 'date-fns/subYears';

import { getCurrentResult } from '@/domain/analysis';
import type { Species, Tree } from '@/types/api';
import type { Analysis, StoredMeasurement, StoredPoint } from '@/types/records';

const MAX_RESULT_AGE_YEARS = 2;

/** A point and the measurement that represents it. A treeless plot has no `summary`. */
export type Plot = { point: StoredPoint; measurement: StoredMeasurement };

/** A plot with its counted and borderline trees. */
export type TallyPlot = Plot & { trees: Tree[] };

export type ExclusionReason = 'pending' | 'treeless' | 'outdated' | 'failed' | 'unreadable';
export type Exclusion = Plot & { reason: ExclusionReason };

export type PlotSelection<SelectedPlot extends Plot = Plot> = {
  plots: SelectedPlot[];
  exclusions: Exclusion[];
};

/** A point's measurements, newest first. */
export type PointHistory = { point: StoredPoint; measurements: readonly StoredMeasurement[] };

export type SpeciesConfirmation = {
  /** The plots that have trees. */
  plotCount: number;
  confirmedPlotCount: number;
  species: Species[];
};

function isTreeless({ status, errorCode }: StoredMeasurement): boolean {
  return status === 'failed' && errorCode === 'no_trees';
}

/** A confirmed treeless measurement has no `summary`, and all of its figures are zero. */
export function hasFigures(measurement: StoredMeasurement): boolean {
  return isTreeless(measurement)
    ? measurement.isTreelessConfirmed === true
    : measurement.summary !== undefined;
}

/**
 * Takes each point's latest result of the last two years. A point without one is excluded. An
 * unconfirmed treeless measurement is listed as excluded even while an earlier result is in use.
 */
export function selectPlots(histories: readonly PointHistory[], now: Date): PlotSelection {
  const cutoffTime = subYears(now, MAX_RESULT_AGE_YEARS).getTime();
  const isRecent = ({ recordedAt }: StoredMeasurement): boolean =>
    Date.parse(recordedAt) >= cutoffTime;

  function getReason(measurement: StoredMeasurement): ExclusionReason {
    if (!isRecent(measurement)) return 'outdated';
    if (isTreeless(measurement)) return 'treeless';
    return measurement.status === 'failed' ? 'failed' : 'pending';
  }

  const selection: PlotSelection = { plots: [], exclusions: [] };
  for (const { point, measurements } of histories) {
    const [latest] = measurements;
    const selected = measurements.find((candidate) => hasFigures(candidate) && isRecent(candidate));
    if (selected) selection.plots.push({ point, measurement: selected });
    if (latest && latest !== selected && (!selected || isTreeless(latest))) {
      selection.exclusions.push({ point, measurement: latest, reason: getReason(latest) });
    }
  }
  return selection;
}

/** Returns the IDs of the measurements whose tree lists `attachTrees` needs. */
export function listAnalysisIds(plots: readonly Plot[]): string[] {
  return plots.flatMap(({ measurement }) => (measurement.summary ? measurement.id : []));
}

export function listTallyTrees(analysis: Analysis | undefined): Tree[] {
  return analysis ? getCurrentResult(analysis).trees.filter((tree) => tree.tallyWeight > 0) : [];
}

/** A plot whose tree list is missing from `analyses` is excluded, so it never counts as zero. */
export function attachTrees(
  { plots, exclusions }: PlotSelection,
  analyses: ReadonlyMap<string, Analysis>,
): PlotSelection<TallyPlot> {
  const selection: PlotSelection<TallyPlot> = { plots: [], exclusions: [...exclusions] };
  for (const plot of plots) {
    const analysis = analyses.get(plot.measurement.id);
    if (plot.measurement.summary && !analysis) {
      selection.exclusions.push({ ...plot, reason: 'unreadable' });
    } else {
      selection.plots.push({ ...plot, trees: listTallyTrees(analysis) });
    }
  }
  return selection;
}

export function hasTrees({ measurement }: Plot): boolean {
  return (measurement.summary?.basalAreaM2Ha ?? 0) > 0;
}

export function needsSpeciesAnswer(plot: Plot): boolean {
  return hasTrees(plot) && !plot.measurement.confirmedSpecies;
}

export function summarizeConfirmation(plots: readonly Plot[]): SpeciesConfirmation {
  const answers = plots.filter(hasTrees).map(({ measurement }) => measurement.confirmedSpecies);
  const givenAnswers = answers.filter((answer) => answer !== undefined);
  return {
    plotCount: answers.length,
    confirmedPlotCount: givenAnswers.length,
    species: [...new Set(givenAnswers.flat())],
  };
}
