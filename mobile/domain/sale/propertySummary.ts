import { sumBy } from '@/domain/aggregation';
import type { TallyPlot } from '@/domain/stand/plots';
import { getPlotVolumeM3Ha } from '@/domain/stand/standMean';
import { calculateValue, type AssortmentVolumes } from '@/domain/valuation';
import type { Compartment, UnitPrice } from '@/types/api';

import { getOfficialVolumes } from './officialVolumes';
import { getTaperVolumes, scaleVolumes } from './removal';

/** In the order of the summary. */
const FIGURE_SOURCES = ['official', 'measured', 'none'] as const;
export type FigureSource = (typeof FIGURE_SOURCES)[number];

export type CompartmentPlots = { compartment: Compartment; plots: readonly TallyPlot[] };

/** Unrounded figures. An unknown figure is null. */
export type CompartmentSummary = CompartmentPlots & {
  source: FigureSource;
  volumeM3Ha: number | null;
  volumeM3: number | null;
  valueEur: number | null;
};

export type PropertyTotals = {
  areaHa: number;
  /** The sum of the known volumes; null when none is known. */
  volumeM3: number | null;
  /** The sum of the known values; null when none is known. */
  valueEur: number | null;
  /** The number of compartments that `valueEur` leaves out. */
  unvaluedCount: number;
};

export type PropertySummary = PropertyTotals & {
  /** Unmeasured compartments first, each source by descending value. */
  rows: CompartmentSummary[];
  measuredAreaPct: number;
};

function getFiguresPerHa({ compartment, plots }: CompartmentPlots): {
  source: FigureSource;
  volumeM3Ha?: number;
  volumes?: AssortmentVolumes[];
} {
  if (plots.length > 0) {
    const taperVolumes = plots.flatMap(({ trees }) => trees.map(getTaperVolumes));
    return {
      source: 'measured',
      volumeM3Ha: sumBy(plots, getPlotVolumeM3Ha) / plots.length,
      volumes: scaleVolumes(taperVolumes, 1 / plots.length),
    };
  }
  const { volumeM3Ha } = compartment;
  if (volumeM3Ha === undefined) return { source: 'none' };
  return { source: 'official', volumeM3Ha, volumes: getOfficialVolumes(compartment) };
}

function summarizeCompartment(
  { compartment, plots }: CompartmentPlots,
  prices: readonly UnitPrice[] | undefined,
): CompartmentSummary {
  const { source, volumeM3Ha = null, volumes } = getFiguresPerHa({ compartment, plots });
  return {
    compartment,
    plots,
    source,
    volumeM3Ha,
    volumeM3: volumeM3Ha === null ? null : volumeM3Ha * compartment.areaHa,
    valueEur: volumes ? calculateValue(scaleVolumes(volumes, compartment.areaHa), prices) : null,
  };
}

function sumKnown(values: readonly (number | null)[]): number | null {
  return values.every((value) => value === null) ? null : sumBy(values, (value) => value ?? 0);
}

export function calculateTotals(rows: readonly CompartmentSummary[]): PropertyTotals {
  return {
    areaHa: sumBy(rows, ({ compartment }) => compartment.areaHa),
    volumeM3: sumKnown(rows.map(({ volumeM3 }) => volumeM3)),
    valueEur: sumKnown(rows.map(({ valueEur }) => valueEur)),
    unvaluedCount: rows.filter(({ valueEur }) => valueEur === null).length,
  };
}

/** Values the standing timber: by its plots where a compartment has any, else by official data. */
export function summarizeProperty(
  compartments: readonly CompartmentPlots[],
  prices: readonly UnitPrice[] | undefined,
): PropertySummary {
  const rows = compartments
    .map((compartment) => summarizeCompartment(compartment, prices))
    .sort(
      (a, b) =>
        FIGURE_SOURCES.indexOf(a.source) - FIGURE_SOURCES.indexOf(b.source) ||
        (b.valueEur ?? -1) - (a.valueEur ?? -1) ||
        (b.volumeM3 ?? -1) - (a.volumeM3 ?? -1),
    );
  const totals = calculateTotals(rows);
  const measuredAreaHa = calculateTotals(rows.filter(({ source }) => source === 'measured')).areaHa;
  return {
    ...totals,
    rows,
    measuredAreaPct: totals.areaHa > 0 ? (100 * measuredAreaHa) / totals.areaHa : 0,
  };
}
