import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card, IconButton, ListRow, Text } from '@/components/ui';
import { AREA_DECIMALS } from '@/constants/figureDecimals';
import { shadows, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { useRecentProperties } from '@/hooks/useProperty';
import { useSave } from '@/hooks/useSave';

type RecentPropertiesProps = {
  onSelect: (propertyId: string) => void;
  /** Explains the property ID while there are no recent properties. */
  hasHint: boolean;
};

export function RecentProperties({
  onSelect,
  hasHint,
}: RecentPropertiesProps): ReactElement | null {
  const { t } = useTranslation('map');
  const { formatDecimal } = useFormat();
  const { properties } = useProfile();
  const entries = useRecentProperties();
  const save = useSave();

  if (entries.length === 0) {
    return hasHint ? (
      <Card style={shadows.floating}>
        <Text color="secondary">{t('search.hint')}</Text>
      </Card>
    ) : null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="secondary" isHeader>
        {t('search.recent')}
      </Text>
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item: { id, areaHa, compartmentCount } }) => (
          <View style={styles.row}>
            <View style={styles.entry}>
              <ListRow
                icon="time-outline"
                title={id}
                subtitle={t('property.size', {
                  area: formatDecimal(areaHa, AREA_DECIMALS),
                  count: compartmentCount,
                })}
                onPress={() => onSelect(id)}
              />
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t('search.remove', { id })}
              onPress={() => void save(properties.setSearchTime(id, undefined))}
            />
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs, paddingEnd: 0, ...shadows.floating },
  // Stays above the keyboard of a small phone.
  list: { maxHeight: 216 },
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
});
