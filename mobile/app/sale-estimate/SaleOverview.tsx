import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareIconButton, SharePdfButton } from '@/components/report/ShareButtons';
import type { ShareContent } from '@/components/report/ShareSheet';
import { MissingAreaBanner } from '@/components/stand/AreaControls';
import { NoticeBanner } from '@/components/stand/NoticeBanner';
import { TreelessBanners } from '@/components/stand/TreelessBanners';
import { Screen, Text } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import type { StandDetails } from '@/domain/stand/standInfo';
import { useSaleEstimate } from '@/hooks/useSaleEstimate';
import { getMissingPriceNotice, getRestrictionNotice } from '@/locales/descriptions/sale';
import { describeStand, getRecalculationNotice, getStandTitle } from '@/locales/descriptions/stand';
import { createSaleReport } from '@/reports/pdf/saleReport';

import { FellingMethodPicker } from './FellingMethodPicker';
import { OfferList } from './OfferList';
import { RemovalCard } from './RemovalCard';
import { SaleSettings } from './SaleSettings';
import { SaleSummaryCard } from './SaleSummaryCard';

/** The first report leaves out the offers, so that no buyer sees another's prices by accident. */
function listReports(sale: Sale): ShareContent['reports'] {
  if (sale.offers.length === 0) {
    return [{ name: 'pdf', create: (context) => createSaleReport(sale, context) }];
  }
  return [
    { name: 'buyerPdf', create: (context) => createSaleReport({ ...sale, offers: [] }, context) },
    { name: 'offersPdf', create: (context) => createSaleReport(sale, context) },
  ];
}

export function SaleOverview({ stand }: { stand: StandDetails }): ReactElement {
  const { t } = useTranslation(['sale', 'common']);
  const sale = useSaleEstimate(stand);
  const subject = getStandTitle(stand);
  const reports = listReports(sale);
  return (
    <Screen
      title={t('title')}
      subtitle={describeStand(stand)}
      headerAction={<ShareIconButton subject={subject} reports={reports} plots={stand.plots} />}
      footer={<SharePdfButton subject={subject} reports={reports} />}
    >
      <NoticeBanner tone="danger" notice={getRestrictionNotice(stand.compartments)} />
      <FellingMethodPicker sale={sale} />
      <SaleSummaryCard sale={sale} />
      <NoticeBanner icon="sync-outline" notice={getRecalculationNotice(stand.plots)} />
      <TreelessBanners exclusions={stand.exclusions} />
      <MissingAreaBanner stand={stand} />
      <NoticeBanner icon="pricetag-outline" notice={getMissingPriceNotice(sale)} />
      <OfferList sale={sale} />
      <RemovalCard sale={sale} />
      <SaleSettings sale={sale} />
      <Text variant="caption" color="secondary" align="center">
        {stand.compartments.length === 0 && `${t('restriction.unknown')} `}
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
