import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { Panorama } from '@/components/panorama/Panorama';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { ResultSummary } from '@/types/records';

const PANORAMA_HEIGHT = 136;

type TreesCardProps = { measurementId: string; summary: ResultSummary };

export function TreesCard({ measurementId, summary }: TreesCardProps): ReactElement {
  const { t } = useTranslation('result');
  const colors = useColors();
  const countText = t('trees.counted', { count: summary.countedTreeCount });
  const openTrees = (): void => pushScreen('CountedTrees', { measurementId });

  return (
    <Card style={styles.card}>
      <Panorama measurementId={measurementId} height={PANORAMA_HEIGHT} onPress={openTrees} />
      <Touchable label={`${t('trees.check')}, ${countText}`} onPress={openTrees} style={styles.row}>
        <View style={styles.counts}>
          <Text variant="bodyStrong">{countText}</Text>
          {summary.borderlineTreeCount > 0 && (
            <Text variant="caption" color="secondary">
              {t('trees.borderline', { count: summary.borderlineTreeCount })}
            </Text>
          )}
        </View>
        <Text variant="bodyStrong" color="action">
          {t('trees.check')}
        </Text>
        <Icon name="chevron-forward" size={18} color={colors.action} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  counts: { flex: 1, marginEnd: spacing.sm },
});
