import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layOutPanorama } from '@/components/panorama/panoramaLayout';
import { PanoramaView } from '@/components/panorama/PanoramaView';
import { usePanoramaCenter } from '@/components/panorama/usePanoramaCenter';
import type { PanoramaImage } from '@/components/panorama/usePanoramaImage';
import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { onDarkColors, spacing } from '@/constants/theme';
import { normalizeDeg } from '@/domain/angles';
import type { PanoramaExtent, TreeObservation } from '@/types/api';

import { TreeControls } from './TreeControls';
import { TreeMap } from './TreeMap';
import { TreeSummary } from './TreeSummary';
import type { TreeDraft } from './useTreeDraft';

const PANORAMA_HEIGHT_RATIO = 0.28;

type PanoramaEditorProps = {
  image: PanoramaImage;
  extent: PanoramaExtent;
  draft: TreeDraft;
  /** Shows an aiming line for a missed tree in place of the selected tree's controls. */
  isAdding: boolean;
  onAddingEnd: () => void;
};

/** The panorama and the map of the trees, with the controls of the selected tree. */
export function PanoramaEditor({
  image,
  extent,
  draft,
  isAdding,
  onAddingEnd,
}: PanoramaEditorProps): ReactElement {
  const { trees } = draft;
  const { t } = useTranslation(['trees', 'common']);
  const window = useWindowDimensions();
  const [selectedTreeId, setSelectedTreeId] = useState(
    () => trees.find((tree) => tree.tallyWeight > 0)?.id,
  );
  const selectedTree = trees.find((tree) => tree.id === selectedTreeId) ?? trees[0];
  const { centerAzimuthDeg, turnToAzimuth } = usePanoramaCenter(selectedTree?.azimuthDeg ?? 0);
  const height = Math.round(window.height * PANORAMA_HEIGHT_RATIO);

  function selectTree(tree: TreeObservation): void {
    setSelectedTreeId(tree.id);
    turnToAzimuth(tree.azimuthDeg);
  }

  function addTreeAtCenter(): void {
    selectTree(draft.addTree(normalizeDeg(centerAzimuthDeg.get())));
    onAddingEnd();
  }

  return (
    <>
      <View style={styles.panorama}>
        <PanoramaView
          image={image}
          extent={extent}
          trees={trees}
          height={height}
          centerAzimuthDeg={centerAzimuthDeg}
          selectedTreeId={isAdding ? undefined : selectedTree?.id}
          onTap={(azimuthDeg, tree) =>
            tree && !isAdding ? selectTree(tree) : turnToAzimuth(azimuthDeg)
          }
        >
          {isAdding && <View style={styles.aimingLine} />}
        </PanoramaView>
      </View>
      {isAdding && (
        <Card>
          <Text variant="section" isHeader>
            {t('add.title')}
          </Text>
          <Text color="secondary">{t('add.message')}</Text>
          <ButtonRow>
            <Button label={t('common:actions.cancel')} variant="secondary" onPress={onAddingEnd} />
            <Button label={t('add.confirm')} onPress={addTreeAtCenter} />
          </ButtonRow>
        </Card>
      )}
      {!isAdding && selectedTree && (
        <>
          <Card style={styles.treeCard}>
            <TreeMap
              trees={trees}
              selectedTreeId={selectedTree.id}
              centerAzimuthDeg={centerAzimuthDeg}
              viewWidthDeg={window.width / layOutPanorama(extent, trees, height).pointsPerDeg}
              onSelect={selectTree}
            />
            <TreeSummary trees={trees} tree={selectedTree} onSelect={selectTree} />
          </Card>
          <TreeControls tree={selectedTree} draft={draft} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panorama: { marginHorizontal: -spacing.gutter },
  aimingLine: {
    flex: 1,
    alignSelf: 'center',
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: onDarkColors.overlay,
    backgroundColor: onDarkColors.accent,
  },
  treeCard: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
