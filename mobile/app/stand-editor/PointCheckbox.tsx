import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useCompartment } from '@/hooks/useProperty';
import { useMeasurements } from '@/hooks/useRecords';
import { useColors } from '@/hooks/useTheme';
import { joinFacts } from '@/locales/descriptions/quantities';
import type { StoredPoint } from '@/types/records';

type PointCheckboxProps = { point: StoredPoint; isChecked: boolean; onPress: () => void };

export function PointCheckbox({ point, isChecked, onPress }: PointCheckboxProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDate } = useFormat();
  const colors = useColors();
  const [latest] = useMeasurements(point.id);
  const compartment = useCompartment(point);
  const details = joinFacts(
    formatDate(latest?.recordedAt ?? point.createdAt),
    compartment && t('compartmentTitle', { number: compartment.number }),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={joinFacts(point.name, details)}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{point.name}</Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        </View>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? colors.action : colors.border}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1 },
});
