import { sumBy } from '@/domain/aggregation';
import type { TallyPlot } from '@/domain/stand/plots';
import { getPlotVolumeM3Ha } from '@/domain/stand/standMean';
import { calculateValue, type AssortmentVolumes } from '@/domain/valuation';
import type { Compartment, Stand, UnitPrice } from '@/types/api';

import { getOfficialVolumes } from './officialVolumes';
import { applyLogShares, getResidualVolumes, scaleVolumes, thinFromBelow } from './removal';
import { resolveFelling } from './saleEstimate';

/** In the order of the summary. */
const FIGURE_SOURCES = ['official', 'measured', 'none'] as const;
export type FigureSource = (typeof FIGURE_SOURCES)[number];

export type CompartmentPlots = {
  compartment: Compartment;
  plots: readonly TallyPlot[];
  /** Absent until the user has set something. */
  settings?: Stand;
};

/** Unrounded figures. An unknown figure is null. */
export type CompartmentSummary = CompartmentPlots & {
  source: FigureSource;
  /** The user's area, or else the official one. */
  areaHa: number;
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

/** The user's log shares describe the sale estimate's removal, so the residual keeps its taper. */
function getStandingVolumesPerHa({
  compartment,
  plots,
  settings,
}: CompartmentPlots): AssortmentVolumes[] {
  const { developmentClass } = compartment;
  const { removalPct } = resolveFelling({ plots, settings, developmentClass });
  const volumes = plots.flatMap(({ trees }) => [
    ...applyLogShares(thinFromBelow(trees, removalPct), settings?.logShares ?? []),
    ...getResidualVolumes(trees, removalPct),
  ]);
  return scaleVolumes(volumes, 1 / plots.length);
}

function getFiguresPerHa(input: CompartmentPlots): {
  source: FigureSource;
  volumeM3Ha?: number;
  volumes?: AssortmentVolumes[];
} {
  const { compartment, plots } = input;
  if (plots.length > 0) {
    return {
      source: 'measured',
      volumeM3Ha: sumBy(plots, getPlotVolumeM3Ha) / plots.length,
      volumes: getStandingVolumesPerHa(input),
    };
  }
  const { volumeM3Ha } = compartment;
  if (volumeM3Ha === undefined) return { source: 'none' };
  return { source: 'official', volumeM3Ha, volumes: getOfficialVolumes(compartment) };
}

function summarizeCompartment(
  input: CompartmentPlots,
  prices: readonly UnitPrice[] | undefined,
): CompartmentSummary {
  const { source, volumeM3Ha = null, volumes } = getFiguresPerHa(input);
  const areaHa = input.settings?.areaHa ?? input.compartment.areaHa;
  return {
    ...input,
    source,
    areaHa,
    volumeM3Ha,
    volumeM3: volumeM3Ha === null ? null : volumeM3Ha * areaHa,
    valueEur: volumes ? calculateValue(scaleVolumes(volumes, areaHa), prices) : null,
  };
}

function sumKnown(values: readonly (number | null)[]): number | null {
  return values.every((value) => value === null) ? null : sumBy(values, (value) => value ?? 0);
}

export function calculateTotals(rows: readonly CompartmentSummary[]): PropertyTotals {
  return {
    areaHa: sumBy(rows, ({ areaHa }) => areaHa),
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
