import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { CompartmentChip } from '@/components/map/CompartmentChip';
import { Banner, Button, SheetPanel } from '@/components/ui';
import { AREA_DECIMALS } from '@/constants/figureDecimals';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Compartment } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

type PropertyPanelProps = {
  property: PropertyDetails;
  onCompartmentPress: (compartment: Compartment) => void;
  onClose: () => void;
};

/** Its chips reach every compartment, including those too small to tap on the map. */
export function PropertyPanel({
  property,
  onCompartmentPress,
  onClose,
}: PropertyPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDecimal, formatDate } = useFormat();
  const { id, areaHa, compartments } = property;
  const hasCompartments = compartments.length > 0;

  return (
    <SheetPanel
      title={id}
      subtitle={t('property.size', {
        area: formatDecimal(areaHa, AREA_DECIMALS),
        count: compartments.length,
      })}
      onClose={onClose}
      footer={
        hasCompartments && (
          <Button
            icon="document-text-outline"
            label={t('property.summary')}
            onPress={() => pushScreen('PropertySummary', { propertyId: id })}
          />
        )
      }
    >
      {property.isStale && (
        <Banner
          tone="warning"
          message={t('property.stale', { date: formatDate(property.fetchedAt) })}
        />
      )}
      {hasCompartments ? (
        <FlatList
          horizontal
          data={compartments}
          showsHorizontalScrollIndicator={false}
          style={styles.chips}
          contentContainerStyle={styles.chipContent}
          renderItem={({ item }) => (
            <CompartmentChip compartment={item} onPress={onCompartmentPress} />
          )}
        />
      ) : (
        <Banner title={t('property.emptyTitle')} message={t('property.emptyMessage')} />
      )}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.gutter },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
