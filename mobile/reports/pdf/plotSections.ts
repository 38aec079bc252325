import { FIGURE_DECIMALS } from '@/constants/figureDecimals';
import {
  calculateDiameterDistribution,
  formatDiameterClass,
} from '@/domain/stand/diameterDistribution';
import { hasTrees, type Plot, type TallyPlot } from '@/domain/stand/plots';
import { calculateStandMean, type StandMean } from '@/domain/stand/standMean';
import { getCurrentFormatter, joinFacts } from '@/locales/descriptions/quantities';
import { describeConfirmation, getRecalculationNotice } from '@/locales/descriptions/stand';
import { i18n } from '@/locales/i18n';

import type { Cell, CellDetails, ReportSection, ReportTable, SummaryFigure } from './types';

const CHART_HEIGHT_PX = 90;
const FIGURES = ['basalArea', 'trunks', 'meanDiameter', 'meanHeight', 'volume'] as const;

export function createStandFigure(
  name: (typeof FIGURES)[number],
  value: number | undefined,
): SummaryFigure {
  return {
    name: i18n.t(`figures.${name}.name`),
    value: `${getCurrentFormatter().formatDecimal(value, FIGURE_DECIMALS[name])} ${i18n.t(`figures.${name}.unit`)}`,
  };
}

/** Returns the cells under the `FIGURES` columns. */
export function createMeanCells(mean: StandMean | undefined): Cell[] {
  const { formatNumber } = getCurrentFormatter();
  return [
    formatNumber(mean?.basalAreaM2Ha, 1),
    formatNumber(mean?.trunksPerHa),
    formatNumber(mean?.meanDiameterCm, 1),
    formatNumber(mean?.meanHeightM, 1),
    formatNumber(mean?.volumeM3Ha),
  ];
}

function describePlot(plot: Plot): Omit<CellDetails, 'text'> {
  const { t } = i18n;
  const { summary, recordedAt, isEdited } = plot.measurement;
  const heightSource = summary?.heightSource ?? 'curve';
  return {
    note: joinFacts(
      getCurrentFormatter().formatDate(recordedAt),
      hasTrees(plot) ? describeConfirmation([plot]) : t('stand:plots.treeless'),
      isEdited && t('marks.edited'),
      heightSource !== 'curve' && t(`report:heightSources.${heightSource}`),
    ),
    warning: getRecalculationNotice([plot])?.title,
  };
}

/** `label` names the plot in the first column. */
export function createPlotTable(plots: readonly (Plot & { label: string })[]): ReportTable {
  const { t } = i18n;
  return {
    header: [
      t('report:columns.point'),
      ...FIGURES.map((name) => ({
        text: t(`figures.${name}.name`),
        note: t(`figures.${name}.unit`),
      })),
    ],
    rows: plots.map((plot) => [
      { text: plot.label, ...describePlot(plot) },
      ...createMeanCells(calculateStandMean([plot])),
    ]),
  };
}

/** Returns undefined when the plots have no trees. */
export function createDiameterSection(plots: readonly TallyPlot[]): ReportSection | undefined {
  const { t } = i18n;
  const classes = calculateDiameterDistribution(plots);
  if (classes.length === 0) return undefined;
  const presentSpecies = calculateStandMean(plots)?.species ?? [];
  const maxTrunksPerHa = Math.max(...classes.map(({ totalTrunksPerHa }) => totalTrunksPerHa));
  return {
    title: t('stand:diameters.title'),
    chart: {
      bars: classes.map((diameterClass) => ({
        label: formatDiameterClass(diameterClass),
        total: getCurrentFormatter().formatNumber(diameterClass.totalTrunksPerHa),
        segments: presentSpecies.map(({ species }) => ({
          species,
          heightPx: (CHART_HEIGHT_PX * diameterClass.trunksPerHa[species]) / maxTrunksPerHa,
        })),
      })),
      legend: presentSpecies.map(({ species }) => ({ species, label: t(`species.${species}`) })),
      axis: t('stand:diameters.axis'),
    },
  };
}
