import { MISSING_VALUE } from '@/domain/format';
import type { CompartmentSummary, PropertySummary } from '@/domain/sale/propertySummary';
import { hasTrees } from '@/domain/stand/plots';
import { calculateStandMean } from '@/domain/stand/standMean';
import { roundEuros } from '@/domain/valuation';
import {
  formatArea,
  formatValue,
  formatVolume,
  formatVolumeNumber,
  getCurrentFormatter,
  joinFacts,
} from '@/locales/descriptions/quantities';
import { describePriceSource, getNoPricesNotice } from '@/locales/descriptions/sale';
import {
  describeConfirmation,
  describeOwnSettings,
  getRecalculationNotice,
} from '@/locales/descriptions/stand';
import { i18n } from '@/locales/i18n';
import type { PriceSet } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import { listCredits } from './credits';
import { createPanoramasSection } from './panoramas';
import { createPlotTable } from './plotSections';
import { drawPropertyMaps } from './reportMaps';
import type { Cell, Report, ReportContext, ReportSection } from './types';

export type PropertyReportInput = {
  property: PropertyDetails;
  summary: PropertySummary;
  priceSet: PriceSet | undefined;
};

function createTreesCell({ compartment, plots }: CompartmentSummary): Cell {
  const { t } = i18n;
  const { developmentClass, hasFellingRestriction } = compartment;
  const mainSpecies =
    plots.length > 0 ? calculateStandMean(plots)?.species[0]?.species : compartment.mainSpecies;
  return {
    text: mainSpecies ? t(`species.${mainSpecies}`) : MISSING_VALUE,
    note: developmentClass && t(`map:developmentClasses.${developmentClass}`),
    warning: hasFellingRestriction ? t('property:restricted') : undefined,
  };
}

function createSourceCell({ compartment, plots, source, settings }: CompartmentSummary): Cell {
  const { t } = i18n;
  const text = t(`property:sources.${source}`);
  const ownSettings = describeOwnSettings(settings, plots);
  if (source !== 'measured') {
    const year = source === 'official' ? compartment.inventoryDate?.slice(0, 4) : undefined;
    return {
      text,
      note: joinFacts(year && t('report:property.inventoried', { year }), ownSettings),
    };
  }
  return {
    text: joinFacts(text, t('counts.points', { count: plots.length })),
    note: joinFacts(plots.some(hasTrees) && describeConfirmation(plots), ownSettings),
    warning: getRecalculationNotice(plots)?.title,
  };
}

/** Lists the compartments by number, so that a reader finds each one from the map. */
function createCompartmentSection({ property, summary }: PropertyReportInput): ReportSection {
  const { t } = i18n;
  const { formatNumber } = getCurrentFormatter();
  const rowsById = new Map(summary.rows.map((row) => [row.compartment.id, row]));
  const rows = property.compartments.flatMap(({ id }) => rowsById.get(id) ?? []);
  const table = {
    textColumnCount: 3,
    header: [
      t('report:columns.compartment'),
      t('report:columns.trees'),
      t('report:columns.source'),
      ...(['ha', 'm3PerHa', 'm3', 'eur'] as const).map((unit) => t(`units.${unit}`)),
    ],
    rows: rows.map((row) => [
      row.compartment.number,
      createTreesCell(row),
      createSourceCell(row),
      formatNumber(row.areaHa, 2),
      formatNumber(row.volumeM3Ha),
      formatVolumeNumber(row.volumeM3),
      formatNumber(roundEuros(row.valueEur)),
    ]),
    totals: [
      [
        t('sale:removal.total'),
        '',
        '',
        formatNumber(summary.areaHa, 2),
        '',
        formatVolumeNumber(summary.volumeM3),
        formatNumber(roundEuros(summary.valueEur)),
      ],
    ],
  };
  return {
    title: t('report:property.compartments'),
    tables: [table],
    notes: [t('report:roundingNote')],
  };
}

function createSummary({ summary, priceSet }: PropertyReportInput, now: Date): Report['summary'] {
  const { t } = i18n;
  return {
    name: t('property:value.name'),
    value: formatValue(summary.valueEur),
    captions: [
      priceSet && describePriceSource(priceSet, now),
      priceSet &&
        summary.unvaluedCount > 0 &&
        t('property:unvalued', { count: summary.unvaluedCount }),
    ],
    figures: [
      {
        name: t('property:volume.name'),
        value: summary.volumeM3 === null ? MISSING_VALUE : formatVolume(summary.volumeM3),
      },
      { name: t('property:area.name'), value: formatArea(summary.areaHa) },
      {
        name: t('property:measuredShare.name'),
        value: getCurrentFormatter().formatPercent(summary.measuredAreaPct),
      },
    ],
  };
}

export async function createPropertyReport(
  input: PropertyReportInput,
  context: ReportContext,
): Promise<Report> {
  const { t } = i18n;
  const { property, summary, priceSet } = input;
  const measuredRows = summary.rows.filter(({ source }) => source === 'measured');
  const plotsByRow = measuredRows.map(({ compartment: { number }, plots }) =>
    plots.map((plot) => ({
      ...plot,
      label: joinFacts(t('map:compartmentTitle', { number }), plot.point.name),
    })),
  );
  const plots = plotsByRow.flat();
  return {
    kind: t('property:title'),
    subject: property.id,
    subtitle: joinFacts(
      formatArea(property.areaHa),
      t('property:compartments', { count: summary.rows.length }),
    ),
    summary: createSummary(input, context.now),
    wideMaps: drawPropertyMaps(property, measuredRows),
    notices: [
      t('property:notPrice', { returnObjects: true }),
      getRecalculationNotice(plots),
      getNoPricesNotice(priceSet),
    ],
    sections: [
      createCompartmentSection(input),
      plots.length > 0 && { title: t('stand:plots.title'), tables: [createPlotTable(plots)] },
      await createPanoramasSection(
        plotsByRow.flatMap((rowPlots) => rowPlots.find(hasTrees) ?? []),
        context,
      ),
    ],
    method: [
      ...(plots.length > 0 ? [t('report:method.relascope'), t('report:method.taper')] : []),
      t('report:method.official'),
      t('report:method.prices'),
    ],
    credits: listCredits(priceSet, property),
  };
}
