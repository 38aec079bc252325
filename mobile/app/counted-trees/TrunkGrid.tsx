import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PanoramaImage } from '@/components/panorama/usePanoramaImage';
import { Banner, SpeciesDot, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { groupBySpecies } from '@/domain/treeEdits';
import { numberTrees } from '@/domain/treeNumbers';
import type { PanoramaExtent, TreeObservation } from '@/types/api';

import { TrunkTile } from './TrunkTile';

const COLUMN_COUNT = 4;

type TrunkGridProps = {
  image: PanoramaImage;
  extent: PanoramaExtent;
  trees: readonly TreeObservation[];
  checkedTreeIds: readonly number[];
  onCheckedChange: (treeIds: number[]) => void;
};

/** The counted trunks by species, least certain first, for selecting several at once. */
export function TrunkGrid({
  image,
  extent,
  trees,
  checkedTreeIds,
  onCheckedChange,
}: TrunkGridProps): ReactElement {
  const { t } = useTranslation(['trees', 'common']);
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tileWidth = Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  const numbers = numberTrees(trees);

  function toggleTree(treeId: number): void {
    onCheckedChange(
      checkedTreeIds.includes(treeId)
        ? checkedTreeIds.filter((id) => id !== treeId)
        : [...checkedTreeIds, treeId],
    );
  }

  return (
    <>
      <Text color="secondary">{t(numbers.size > 0 ? 'grid.hint' : 'grid.empty')}</Text>
      {image.isUnavailable && <Banner tone="warning" message={t('panorama.unavailable')} />}
      {groupBySpecies(trees).map((group) => (
        <Fragment key={group.species}>
          <View style={styles.heading}>
            <SpeciesDot species={group.species} />
            <Text variant="section" isHeader style={styles.title}>
              {t(`common:species.${group.species}`)}
            </Text>
            <Text color="secondary">{t('grid.count', { count: group.trees.length })}</Text>
          </View>
          <View role="group" aria-label={t(`common:species.${group.species}`)} style={styles.tiles}>
            {group.trees.map((tree) => (
              <TrunkTile
                key={tree.id}
                image={image}
                extent={extent}
                tree={tree}
                number={numbers.get(tree.id)}
                width={tileWidth}
                isChecked={checkedTreeIds.includes(tree.id)}
                onPress={() => toggleTree(tree.id)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
