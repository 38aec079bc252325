import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SectionTitle, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { groupBy } from '@/domain/aggregation';
import {
  calculateTotals,
  type CompartmentSummary,
  type FigureSource,
} from '@/domain/sale/propertySummary';
import { formatValue, joinFacts } from '@/locales/descriptions/quantities';
import { listCredits } from '@/reports/pdf/credits';
import type { PropertyReportInput } from '@/reports/pdf/propertyReport';

import { CompartmentRow } from './CompartmentRow';
import { PropertyTotalsCard } from './PropertyTotalsCard';

function SourceHeader({
  source,
  rows,
}: {
  source: FigureSource;
  rows: readonly CompartmentSummary[];
}): ReactElement {
  const { t } = useTranslation('property');
  const { valueEur } = calculateTotals(rows);
  return (
    <View>
      <SectionTitle title={t(`sections.${source}`)} />
      <Text variant="caption" color="secondary">
        {joinFacts(
          t('compartments', { count: rows.length }),
          valueEur !== null && formatValue(valueEur),
          valueEur !== null && rows.length > 1 && t('mostValuableFirst'),
        )}
      </Text>
    </View>
  );
}

export function CompartmentList(input: PropertyReportInput): ReactElement {
  const { t } = useTranslation(['common', 'report']);
  const sections = [...groupBy(input.summary.rows, (row) => row.source)].map(([key, data]) => ({
    key,
    data,
  }));
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ compartment }) => compartment.id}
      renderItem={({ item }) => <CompartmentRow row={item} />}
      renderSectionHeader={({ section }) => (
        <SourceHeader source={section.key} rows={section.data} />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<PropertyTotalsCard {...input} />}
      ListFooterComponent={
        <Text variant="caption" color="secondary">
          {[
            t('disclaimer'),
            ...listCredits(input.priceSet, input.property),
            t('report:credits.licence'),
          ].join(' ')}
        </Text>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.gutter, paddingTop: 0 },
});
