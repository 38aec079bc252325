import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab, type ScreenParams } from '@/app/navigation';
import { ShareIconButton, SharePdfButton } from '@/components/report/ShareButtons';
import type { ShareContent } from '@/components/report/ShareSheet';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { usePrices } from '@/hooks/usePrices';
import { useProperty } from '@/hooks/useProperty';
import { joinFacts } from '@/locales/descriptions/quantities';
import { createPropertyReport } from '@/reports/pdf/propertyReport';
import type { PropertyDetails } from '@/types/property';

import { CompartmentList } from './CompartmentList';
import { usePropertySummary } from './usePropertySummary';

function PropertyOverview({ property }: { property: PropertyDetails }): ReactElement {
  const { t } = useTranslation('property');
  const priceSet = usePrices(property.priceRegion);
  const summary = usePropertySummary(property, priceSet);
  const subtitle = joinFacts(
    property.id,
    t('compartments', { count: property.compartments.length }),
  );
  if (!summary) {
    return (
      <Screen title={t('title')} subtitle={subtitle}>
        <LoadingState />
      </Screen>
    );
  }

  const input = { property, summary, priceSet };
  const reports: ShareContent['reports'] = [
    { name: 'pdf', create: (context) => createPropertyReport(input, context) },
  ];
  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      headerAction={
        <ShareIconButton
          subject={property.id}
          reports={reports}
          plots={summary.rows.flatMap(({ plots }) => plots)}
        />
      }
      footer={<SharePdfButton subject={property.id} reports={reports} />}
      isScrollable={false}
    >
      <CompartmentList {...input} />
    </Screen>
  );
}

export function PropertySummaryScreen({
  propertyId,
}: ScreenParams['PropertySummary']): ReactElement {
  const { t } = useTranslation(['property', 'stand']);
  const { property, errorCode, retry } = useProperty(propertyId);
  if (property && property.compartments.length > 0) return <PropertyOverview property={property} />;
  return (
    <Screen title={t('title')} subtitle={propertyId}>
      {property && (
        <EmptyState
          icon="map-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('stand:list.measure'), onPress: () => openTab('Measure') }}
        />
      )}
      {errorCode && <ErrorState errorCode={errorCode} onRetry={retry} />}
      {!property && !errorCode && <LoadingState />}
    </Screen>
  );
}
