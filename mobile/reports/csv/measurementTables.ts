import { lightFormat } from 'date-fns/lightFormat';

import { ALL_SPECIES } from '@/domain/speciesAnswer';
import type { Plot, TallyPlot } from '@/domain/stand/plots';
import { numberTrees } from '@/domain/treeNumbers';
import { calculateValuePerHa, roundEuros } from '@/domain/valuation';
import { listSpeciesNames } from '@/locales/descriptions/stand';
import { i18n } from '@/locales/i18n';
import type { PriceRegion, PriceSet, Tree } from '@/types/api';
import type { ResultSummary } from '@/types/records';

import { encodeCsv, formatCsvDate, protectText, type CsvColumn } from './csvFormat';

export type PriceLookup = (region?: PriceRegion) => PriceSet | undefined;

type MeasurementRow = Plot & { summary?: ResultSummary; priceSet?: PriceSet };
type TreeRow = Plot & { tree: Tree; number?: number };
type FigureName = 'volume' | 'basalArea' | 'meanDiameter' | 'meanHeight' | 'trunks' | 'value';

function getFigureTitle(figure: FigureName): string {
  return `${i18n.t(`figures.${figure}.name`)} (${i18n.t(`figures.${figure}.unit`)})`;
}

/** Surrounds `columns` with those that identify the measurement and give its state. */
function addPlotColumns<Row extends Plot>(columns: CsvColumn<Row>[]): CsvColumn<Row>[] {
  const { t } = i18n;
  return [
    [t('report:csv.point'), ({ point }) => protectText(point.name)],
    [t('report:csv.date'), ({ measurement }) => formatCsvDate(measurement.recordedAt)],
    [t('report:csv.time'), ({ measurement }) => lightFormat(measurement.recordedAt, 'HH:mm')],
    ...columns,
    [
      t('report:csv.confirmedSpecies'),
      ({ measurement }) => listSpeciesNames(measurement.confirmedSpecies ?? []),
    ],
    [t('marks.edited'), ({ measurement }) => measurement.isEdited],
    [
      t('marks.awaitingRecalculation'),
      ({ measurement }) => measurement.isAwaitingRecalculation && !measurement.rejectedInput,
    ],
    [t('report:csv.measurementId'), ({ measurement }) => measurement.id],
    [t('marks.rejected'), ({ measurement }) => measurement.rejectedInput !== undefined],
  ];
}

export function createMeasurementsCsv(plots: readonly Plot[], getPrices: PriceLookup): Uint8Array {
  const { t } = i18n;
  const columns = addPlotColumns<MeasurementRow>([
    [t('report:csv.status'), ({ measurement }) => t(`statuses.${measurement.status}`)],
    [getFigureTitle('volume'), ({ summary }) => summary?.volumeM3Ha],
    [getFigureTitle('basalArea'), ({ summary }) => summary?.basalAreaM2Ha],
    [getFigureTitle('trunks'), ({ summary }) => summary?.trunksPerHa],
    [getFigureTitle('meanDiameter'), ({ summary }) => summary?.meanDiameterCm],
    [getFigureTitle('meanHeight'), ({ summary }) => summary?.meanHeightM],
    [
      t('report:csv.heightSource'),
      ({ summary }) => summary && t(`heightSources.${summary.heightSource}`),
    ],
    ...ALL_SPECIES.map((species): CsvColumn<MeasurementRow> => [
      t('report:csv.speciesVolume', { species: t(`species.${species}`) }),
      ({ summary }) =>
        summary && (summary.species.find((share) => share.species === species)?.volumeM3Ha ?? 0),
    ]),
    [
      getFigureTitle('value'),
      ({ summary, priceSet }) =>
        summary && roundEuros(calculateValuePerHa(summary.species, priceSet?.prices)),
    ],
    [t('report:csv.priceDate'), ({ summary, priceSet }) => summary && priceSet?.date],
    [t('report:csv.area'), ({ measurement }) => measurement.areaHa],
    [t('report:csv.lat'), ({ measurement }) => measurement.lat],
    [t('report:csv.lon'), ({ measurement }) => measurement.lon],
    [t('report:csv.gpsAccuracy'), ({ measurement }) => measurement.gpsAccuracyM],
    [t('report:csv.propertyId'), ({ point }) => point.propertyId],
    [t('report:csv.pointId'), ({ point }) => point.id],
    [t('report:csv.treeless'), ({ measurement }) => measurement.isTreelessConfirmed],
  ]);
  const rows = plots.map((plot) => ({
    ...plot,
    summary: plot.measurement.summary,
    priceSet: getPrices(plot.point.priceRegion),
  }));
  return encodeCsv(columns, rows);
}

export function createTreesCsv(plots: readonly TallyPlot[]): Uint8Array {
  const { t } = i18n;
  const columns = addPlotColumns<TreeRow>([
    [t('report:csv.tree'), ({ number }) => number],
    [t('report:csv.species'), ({ tree }) => t(`species.${tree.species}`)],
    [t('report:csv.diameter'), ({ tree }) => tree.dbhCm],
    [t('report:csv.height'), ({ tree }) => tree.heightM],
    [t('report:csv.distance'), ({ tree }) => tree.distanceM],
    [t('report:csv.azimuth'), ({ tree }) => tree.azimuthDeg],
    [t('report:csv.tallyWeight'), ({ tree }) => tree.tallyWeight],
    [getFigureTitle('trunks'), ({ tree }) => tree.trunksPerHa],
    [t('report:csv.taperLogs'), ({ tree }) => tree.taperLogM3Ha],
    [t('report:csv.taperPulp'), ({ tree }) => tree.taperPulpM3Ha],
  ]);
  const rows = plots.flatMap(({ point, measurement, trees }) => {
    const numbers = numberTrees(trees);
    return trees.map((tree) => ({ point, measurement, tree, number: numbers.get(tree.id) }));
  });
  return encodeCsv(columns, rows);
}
