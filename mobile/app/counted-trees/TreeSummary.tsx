import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getCompassDirection } from '@/domain/compassDirection';
import { numberTrees } from '@/domain/treeNumbers';
import { useFormat } from '@/hooks/useFormat';
import type { TreeObservation } from '@/types/api';

type TreeSummaryProps = {
  trees: readonly TreeObservation[];
  tree: TreeObservation;
  onSelect: (tree: TreeObservation) => void;
};

/** Describes the selected tree, and steps to its neighbours without a gesture. */
export function TreeSummary({ trees, tree, onSelect }: TreeSummaryProps): ReactElement {
  const { t } = useTranslation(['trees', 'common']);
  const { formatNumber } = useFormat();
  const number = numberTrees(trees).get(tree.id);
  const direction = t(`common:directions.${getCompassDirection(tree.azimuthDeg)}`);
  const selectNeighbour = (step: number): void =>
    onSelect(trees.at((trees.indexOf(tree) + step) % trees.length) ?? tree);

  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite">
        <Text variant="overline" color="secondary">
          {number === undefined ? t('tree.unnumbered') : t('tree.number', { number })}
        </Text>
        <Text variant="section">
          {t('tree.title', {
            diameter: formatNumber(tree.dbhCm),
            species: t(`common:species.${tree.species}`),
          })}
        </Text>
        <Text variant="caption" color="secondary">
          {tree.isUserAdded
            ? t('tree.added')
            : t('tree.position', { distance: formatNumber(tree.distanceM, 1), direction })}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="arrow-back"
          variant="inset"
          label={t('tree.previous')}
          onPress={() => selectNeighbour(-1)}
        />
        <IconButton
          icon="arrow-forward"
          variant="inset"
          label={t('tree.next')}
          onPress={() => selectNeighbour(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.sm },
  stepper: { flexDirection: 'row', gap: spacing.sm },
});
