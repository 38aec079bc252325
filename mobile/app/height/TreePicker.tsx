import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/components/ui';
import { numberTrees } from '@/domain/treeNumbers';
import { useFormat } from '@/hooks/useFormat';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import type { TreeObservation } from '@/types/api';
import { View } from 'react-native';

type TreePickerProps = {
  trees: readonly TreeObservation[];
  selectedTree: TreeObservation;
  onSelect: (treeId: number) => void;
};

/** Shows the tree to measure, and opens the list of counted trees. */
export function TreePicker({ trees, selectedTree, onSelect }: TreePickerProps): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { formatNumber } = useFormat();
  const { formatDirection } = useFormatDirection();
  const [isOpen, setIsOpen] = useState(false);
  const numbers = numberTrees(trees);

  const describeTree = (tree: TreeObservation): { title: string; subtitle: string } => ({
    title: t('tree.title', {
      number: numbers.get(tree.id),
      species: t(`common:species.${tree.species}`).toLowerCase(),
      diameter: formatNumber(tree.dbhCm),
    }),
    subtitle: t('tree.location', { direction: formatDirection(tree.distanceM, tree.azimuthDeg) }),
  });

  function selectTree(treeId: number): void {
    onSelect(treeId);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="leaf-outline"
        {...describeTree(selectedTree)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('tree.choose')}
        subtitle={t('tree.advice')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {trees.map((tree) => (
            <ListRow
              key={tree.id}
              {...describeTree(tree)}
              isChecked={tree.id === selectedTree.id}
              onPress={() => selectTree(tree.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
