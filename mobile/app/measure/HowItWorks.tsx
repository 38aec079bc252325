import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

const STEPS = [
  { key: 'upright', icon: 'phone-portrait-outline' },
  { key: 'straps', icon: 'finger-print' },
  { key: 'turn', icon: 'sync-outline' },
] as const;

export function HowItWorks(): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Card style={styles.card}>
      {STEPS.map(({ key, icon }) => (
        <View key={key} style={styles.step}>
          <IconTile icon={icon} />
          <Text variant="caption" color="secondary" align="center">
            {t(`steps.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
