import { zipSync } from 'fflate';

import { LOG_SPECIES, PRODUCTS } from '@/domain/sale/products';
import type { Plot, TallyPlot } from '@/domain/stand/plots';
import { findPrice } from '@/domain/valuation';
import { i18n } from '@/locales/i18n';
import type { MeasurementPoint, Offer, Stand } from '@/types/api';

import { encodeCsv, formatCsvDate, protectText, type CsvColumn } from './csvFormat';
import { createMeasurementsCsv, createTreesCsv, type PriceLookup } from './measurementTables';

export type ArchiveContent = {
  points: readonly MeasurementPoint[];
  /** Every measurement with its point. */
  plots: readonly Plot[];
  /** The measurements whose trees could be read. */
  tallyPlots: readonly TallyPlot[];
  stands: readonly Stand[];
  offers: readonly Offer[];
  getPrices: PriceLookup;
};

function createPointsCsv({ points }: ArchiveContent): Uint8Array {
  const { t } = i18n;
  const columns: CsvColumn<MeasurementPoint>[] = [
    [t('report:csv.point'), (point) => protectText(point.name)],
    [t('report:csv.markerNote'), (point) => protectText(point.markerNote)],
    [t('report:csv.date'), (point) => formatCsvDate(point.createdAt)],
    [t('report:csv.lat'), (point) => point.lat],
    [t('report:csv.lon'), (point) => point.lon],
    [t('report:csv.propertyId'), (point) => point.propertyId],
    [t('report:csv.compartmentId'), (point) => protectText(point.compartmentId)],
    [t('report:csv.pointId'), (point) => point.id],
  ];
  return encodeCsv(columns, points);
}

function createStandsCsv({ stands, points }: ArchiveContent): Uint8Array {
  const { t } = i18n;
  const pointNames = new Map(points.map(({ id, name }) => [id, name]));
  const columns: CsvColumn<Stand>[] = [
    [t('report:csv.name'), (stand) => protectText(stand.name)],
    [t('report:csv.area'), (stand) => stand.areaHa],
    [
      t('report:csv.points'),
      (stand) => protectText(stand.pointIds.flatMap((id) => pointNames.get(id) ?? []).join(', ')),
    ],
    [
      t('sale:fellingMethod'),
      ({ fellingMethod }) => fellingMethod && t(`sale:methods.${fellingMethod}`),
    ],
    [t('report:csv.removal'), (stand) => stand.removalPct],
    ...LOG_SPECIES.map((species): CsvColumn<Stand> => [
      t('report:csv.logShare', { species: t(`species.${species}`) }),
      (stand) => stand.logShares.find((share) => share.species === species)?.sharePct,
    ]),
    [t('report:csv.standId'), (stand) => protectText(stand.id)],
  ];
  return encodeCsv(columns, stands);
}

function createOffersCsv({ offers }: ArchiveContent): Uint8Array {
  const { t } = i18n;
  const columns: CsvColumn<Offer>[] = [
    [t('sale:editor.buyer'), (offer) => protectText(offer.buyerName)],
    ...PRODUCTS.map(({ key, species, assortment }): CsvColumn<Offer> => [
      `${t(`sale:products.${key}`)} (${t('units.eurPerM3')})`,
      (offer) => findPrice(offer.prices, species, assortment)?.eurPerM3,
    ]),
    [t('report:csv.standId'), (offer) => protectText(offer.standId)],
  ];
  return encodeCsv(columns, offers);
}

/** Returns a ZIP file with one CSV file for each kind of record. */
export function createArchive(content: ArchiveContent): Uint8Array {
  const { t } = i18n;
  return zipSync({
    [`${t('report:files.points')}.csv`]: createPointsCsv(content),
    [`${t('report:files.measurements')}.csv`]: createMeasurementsCsv(
      content.plots,
      content.getPrices,
    ),
    [`${t('report:files.trees')}.csv`]: createTreesCsv(content.tallyPlots),
    [`${t('report:files.stands')}.csv`]: createStandsCsv(content),
    [`${t('report:files.offers')}.csv`]: createOffersCsv(content),
  });
}
