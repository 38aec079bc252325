import type { Sale } from '@/domain/sale/offers';
import { calculateVolumeInterval, calculateStandMean } from '@/domain/stand/standMean';
import type { StandDetails } from '@/domain/stand/standInfo';
import {
  formatMargin,
  formatValue,
  formatVolume,
  getCurrentFormatter,
  joinFacts,
} from '@/locales/descriptions/quantities';
import {
  describeValueInterval,
  getMissingPriceNotice,
  getRestrictionNotice,
  listLogShares,
  listRemovalNotes,
} from '@/locales/descriptions/sale';
import {
  describeConfirmation,
  describeInterval,
  describeStandSize,
  getMissingAreaNotice,
  getRecalculationNotice,
  getStandTitle,
} from '@/locales/descriptions/stand';
import { i18n } from '@/locales/i18n';

import { listCredits } from './credits';
import { createOfferSections, createPriceCell } from './offerSections';
import { createPanoramasSection } from './panoramas';
import {
  createDiameterSection,
  createMeanCells,
  createPlotTable,
  createStandFigure,
} from './plotSections';
import { drawStandMap } from './reportMaps';
import type { Report, ReportContext, ReportSection } from './types';

function createSummary(sale: Sale): Report['summary'] {
  const { t } = i18n;
  const { formatPercent } = getCurrentFormatter();
  const { estimate, stand } = sale;
  const mean = calculateStandMean(stand.plots);
  const unitSuffix = stand.areaHa === undefined ? '/ha' : '';
  return {
    name: joinFacts(t(`sale:methods.${estimate.fellingMethod}`), t('sale:value.name')),
    value: formatValue(estimate.valueEur) + (estimate.valueEur === null ? '' : unitSuffix),
    captions: [
      describeValueInterval(sale),
      estimate.fellingMethod !== 'final_felling' &&
        t('sale:thinning.summary', { share: formatPercent(estimate.removalPct) }),
      describeConfirmation(stand.plots),
    ],
    figures: [
      { name: t('sale:removal.name'), value: formatVolume(estimate.volumeM3) + unitSuffix },
      { name: t('sale:logShare.title'), value: formatPercent(estimate.logSharePct) },
      {
        name: t('stand:interval.name'),
        value: formatMargin(estimate.valueInterval ?? estimate.volumeInterval),
      },
      createStandFigure('volume', mean?.volumeM3Ha),
      createStandFigure('meanDiameter', mean?.meanDiameterCm),
      createStandFigure('meanHeight', mean?.meanHeightM),
    ],
  };
}

function createRemovalSection(sale: Sale, now: Date): ReportSection {
  const { t } = i18n;
  const { estimate } = sale;
  const table = {
    header: [
      t('report:columns.product'),
      t('sale:removal.name'),
      t('report:columns.market'),
      t('figures.value.name'),
    ],
    rows: estimate.products.map((product) => [
      { text: t(`sale:products.${product.key}`), species: product.species },
      formatVolume(product.volumeM3),
      createPriceCell(product),
      formatValue(product.valueEur),
    ]),
    totals: [
      [
        t('sale:removal.total'),
        formatVolume(estimate.volumeM3),
        '',
        formatValue(estimate.valueEur),
      ],
    ],
  };
  return {
    title: t('sale:removal.title'),
    tables: [table],
    notes: [
      estimate.logShares.length > 0 &&
        t('report:sale.ownLogShares', { shares: listLogShares(estimate.logShares) }),
      ...listRemovalNotes(sale, now),
      sale.stand.compartments.length === 0 && t('sale:restriction.unknown'),
    ],
  };
}

function createPlotSection({ plots, exclusions }: StandDetails): ReportSection {
  const { t } = i18n;
  const labelledPlots = plots.map((plot, index) => ({
    ...plot,
    label: `${index + 1}. ${plot.point.name}`,
  }));
  const meanCell = {
    text: t('report:sale.mean'),
    note: describeInterval(calculateVolumeInterval(plots), plots.length, t('units.m3PerHa')),
  };
  return {
    title: t('stand:plots.title'),
    tables: [
      {
        ...createPlotTable(labelledPlots),
        totals: [[meanCell, ...createMeanCells(calculateStandMean(plots))]],
      },
    ],
    notes: [
      calculateVolumeInterval(plots) && t('stand:interval.explanation'),
      ...exclusions.map(
        ({ point, reason }) =>
          `${t('stand:exclusions.title')}: ${point.name} (${t(`stand:exclusions.${reason}`).toLowerCase()})`,
      ),
    ],
  };
}

/** Prints `sale.offers`, so a report for a buyer is made from a sale without them. */
export async function createSaleReport(sale: Sale, context: ReportContext): Promise<Report> {
  const { t } = i18n;
  const { stand, priceSet } = sale;
  return {
    kind: t('sale:title'),
    subject: getStandTitle(stand),
    subtitle: joinFacts(
      ...new Set(stand.plots.map(({ point }) => point.propertyId)),
      describeStandSize(stand.areaHa, stand.plots.length),
      stand.plots[0] && getCurrentFormatter().formatCoordinates(stand.plots[0].point),
    ),
    summary: createSummary(sale),
    sideMap: drawStandMap(stand, stand.plots),
    notices: [
      getRestrictionNotice(stand.compartments),
      getRecalculationNotice(stand.plots),
      getMissingAreaNotice(stand),
      getMissingPriceNotice(sale),
    ],
    sections: [
      createRemovalSection(sale, context.now),
      ...createOfferSections(sale),
      createDiameterSection(stand.plots),
      createPlotSection(stand),
      await createPanoramasSection(stand.plots, context),
    ],
    method: [t('report:method.relascope'), t('report:method.taper'), t('report:method.prices')],
    credits: listCredits(priceSet, stand.properties[0]),
  };
}
