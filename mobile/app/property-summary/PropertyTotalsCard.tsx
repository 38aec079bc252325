import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticeBanner } from '@/components/stand/NoticeBanner';
import { Banner, Figure, FigureRow, SummaryCard } from '@/components/ui';
import { AREA_DECIMALS } from '@/constants/figureDecimals';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { formatArea, formatValue, formatVolumeNumber } from '@/locales/descriptions/quantities';
import { describePriceSource, getNoPricesNotice } from '@/locales/descriptions/sale';
import { getRecalculationNotice } from '@/locales/descriptions/stand';
import type { PropertyReportInput } from '@/reports/pdf/propertyReport';

/** The property's totals and what they leave out. */
export function PropertyTotalsCard({
  property,
  summary,
  priceSet,
}: PropertyReportInput): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const { formatDecimal, formatPercent } = useFormat();
  const { clock } = useServices();
  return (
    <View style={styles.container}>
      <SummaryCard
        overline={t('value.name')}
        value={formatValue(summary.valueEur)}
        caption={priceSet && describePriceSource(priceSet, clock.now())}
        explanation={t('value.explanation')}
      >
        <FigureRow>
          <Figure
            name={t('volume.name')}
            value={formatVolumeNumber(summary.volumeM3)}
            unit={t('common:units.m3')}
            explanation={t('volume.explanation')}
          />
          <Figure
            name={t('area.name')}
            value={formatDecimal(summary.areaHa, AREA_DECIMALS)}
            unit={t('common:units.ha')}
            explanation={t('area.explanation', { area: formatArea(property.areaHa) })}
          />
          <Figure
            name={t('measuredShare.name')}
            value={formatPercent(summary.measuredAreaPct)}
            explanation={t('measuredShare.explanation')}
          />
        </FigureRow>
      </SummaryCard>
      <NoticeBanner icon="pricetag-outline" notice={getNoPricesNotice(priceSet)} />
      <NoticeBanner
        icon="sync-outline"
        notice={getRecalculationNotice(summary.rows.flatMap(({ plots }) => plots))}
      />
      {priceSet && summary.unvaluedCount > 0 && (
        <Banner tone="warning" message={t('unvalued', { count: summary.unvaluedCount })} />
      )}
      <Banner title={t('notPrice.title')} message={t('notPrice.message')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
