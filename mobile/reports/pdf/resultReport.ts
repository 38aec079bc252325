import type { TallyPlot } from '@/domain/stand/plots';
import type { StandInfo } from '@/domain/stand/standInfo';
import { numberTrees } from '@/domain/treeNumbers';
import { calculateValuePerHa, roundEuros, sumVolumePerHa } from '@/domain/valuation';
import {
  formatArea,
  formatValue,
  formatVolume,
  getCurrentFormatter,
  joinFacts,
} from '@/locales/descriptions/quantities';
import { describePriceSource, getNoPricesNotice } from '@/locales/descriptions/sale';
import { describeWarning } from '@/locales/descriptions/serverCodes';
import { describeConfirmation, getRecalculationNotice } from '@/locales/descriptions/stand';
import { i18n } from '@/locales/i18n';
import type { PriceSet, Tree } from '@/types/api';
import type { ResultSummary } from '@/types/records';

import { listCredits } from './credits';
import { createMarkedPanoramaSection } from './panoramas';
import { createDiameterSection, createStandFigure } from './plotSections';
import { drawStandMap } from './reportMaps';
import type { Report, ReportContext, ReportSection } from './types';

export type ResultReportInput = Pick<StandInfo, 'properties' | 'compartments'> & {
  plot: TallyPlot;
  summary: ResultSummary;
  priceSet: PriceSet | undefined;
};

function describeLocation({
  plot: { measurement, point },
  compartments,
}: ResultReportInput): string {
  const { t } = i18n;
  const { formatCoordinates, formatDateTime, formatNumber } = getCurrentFormatter();
  const accuracy =
    measurement.gpsAccuracyM === null
      ? t('report:result.placed')
      : t('report:result.accuracy', { accuracy: formatNumber(measurement.gpsAccuracyM) });
  return joinFacts(
    formatDateTime(measurement.recordedAt),
    point.propertyId,
    ...compartments.map(({ number }) => t('map:compartmentTitle', { number })),
    `${formatCoordinates(measurement)} (${accuracy})`,
  );
}

function createSummary(
  { plot, summary, priceSet }: ResultReportInput,
  now: Date,
): Report['summary'] {
  const { t } = i18n;
  const { areaHa } = plot.measurement;
  const valueEurHa = calculateValuePerHa(summary.species, priceSet?.prices);
  return {
    name: t('figures.value.name'),
    value: formatValue(valueEurHa) + (valueEurHa === null ? '' : '/ha'),
    captions: [
      priceSet && describePriceSource(priceSet, now),
      areaHa !== undefined &&
        t('report:result.total', {
          area: formatArea(areaHa),
          volume: formatVolume(sumVolumePerHa(summary.species) * areaHa),
          value: formatValue(valueEurHa === null ? null : valueEurHa * areaHa),
        }),
    ],
    figures: [
      createStandFigure('volume', summary.volumeM3Ha),
      createStandFigure('basalArea', summary.basalAreaM2Ha),
      createStandFigure('trunks', summary.trunksPerHa),
      createStandFigure('meanDiameter', summary.meanDiameterCm),
      createStandFigure('meanHeight', summary.meanHeightM),
    ],
  };
}

function createSpeciesSection({ plot, summary, priceSet }: ResultReportInput): ReportSection {
  const { t } = i18n;
  const { formatNumber, formatPercent } = getCurrentFormatter();
  const header = [
    t('report:columns.species'),
    t('stand:species.share'),
    { text: t('figures.meanDiameter.name'), note: t('units.cm') },
    { text: t('assortments.log'), note: t('units.m3PerHa') },
    { text: t('assortments.pulp'), note: t('units.m3PerHa') },
    { text: t('figures.volume.name'), note: t('units.m3PerHa') },
    { text: t('figures.value.name'), note: t('units.eurPerHa') },
  ];
  const rows = summary.species.map((share) => [
    { text: t(`species.${share.species}`), species: share.species },
    formatPercent(share.shareBasalPct),
    formatNumber(share.meanDiameterCm, 1),
    formatNumber(share.logM3Ha),
    formatNumber(share.pulpM3Ha),
    formatNumber(share.volumeM3Ha),
    formatNumber(roundEuros(calculateValuePerHa([share], priceSet?.prices))),
  ]);
  const provenance = joinFacts(
    describeConfirmation([plot]),
    t(`report:heightSources.${summary.heightSource}`),
    plot.measurement.isEdited && t('marks.edited'),
  );
  return {
    title: t('stand:species.title'),
    tables: [{ header, rows }],
    notes: [provenance, t('report:result.oneSpot')],
  };
}

function createTreeSection(trees: readonly Tree[]): ReportSection {
  const { t } = i18n;
  const { formatNumber } = getCurrentFormatter();
  const numbers = numberTrees(trees);
  const header = [
    t('report:result.tree'),
    t('report:columns.species'),
    t('report:result.diameter'),
    t('report:result.treeHeight'),
    t('report:result.distance'),
  ];
  const rows = trees.map((tree) => {
    const name = t(`species.${tree.species}`);
    return [
      formatNumber(numbers.get(tree.id)),
      {
        text: tree.tallyWeight < 1 ? t('report:result.borderline', { species: name }) : name,
        species: tree.species,
      },
      ...[tree.dbhCm, tree.heightM, tree.distanceM].map((value) => formatNumber(value, 1)),
    ];
  });
  const halfCount = Math.ceil(rows.length / 2);
  return {
    title: t('report:result.trees'),
    tables: [rows.slice(0, halfCount), rows.slice(halfCount)].map((half) => ({
      textColumnCount: 2,
      header,
      rows: half,
    })),
    notes: [trees.some(({ tallyWeight }) => tallyWeight < 1) && t('report:result.borderlineNote')],
  };
}

export async function createResultReport(
  input: ResultReportInput,
  context: ReportContext,
): Promise<Report> {
  const { t } = i18n;
  const { plot, summary, priceSet, properties } = input;
  return {
    kind: t('report:result.title'),
    subject: plot.point.name,
    subtitle: describeLocation(input),
    summary: createSummary(input, context.now),
    sideMap: drawStandMap(input, [plot]),
    notices: [
      getRecalculationNotice([plot]),
      getNoPricesNotice(priceSet),
      ...summary.warnings.map(describeWarning),
    ],
    sections: [
      createSpeciesSection(input),
      await createMarkedPanoramaSection(plot, context),
      plot.trees.length > 0 && createTreeSection(plot.trees),
      createDiameterSection([plot]),
    ],
    method: [
      t('report:method.relascope'),
      t('report:method.fixedShares'),
      t('report:method.prices'),
    ],
    credits: listCredits(priceSet, properties[0]),
  };
}
