import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PanoramaImage } from '@/components/panorama/usePanoramaImage';
import { Icon, Text, Touchable } from '@/components/ui';
import { onDarkColors as colors, radius, spacing } from '@/constants/theme';
import { FULL_TURN_DEG } from '@/domain/angles';
import { useFormat } from '@/hooks/useFormat';
import type { PanoramaExtent, TreeObservation } from '@/types/api';

const ASPECT_RATIO = 1.6;
/** A tile is three trunks wide, but not so narrow that the panorama's pixels show. */
const TRUNK_WIDTHS_PER_TILE = 3;
const MIN_TILE_WIDTH_DEG = 5;

type TrunkTileProps = {
  image: PanoramaImage;
  extent: PanoramaExtent;
  tree: TreeObservation;
  number: number | undefined;
  width: number;
  isChecked: boolean;
  onPress: () => void;
};

/** One trunk cut from the panorama, centred on its breast height. */
export function TrunkTile({
  image,
  extent,
  tree,
  number,
  width,
  isChecked,
  onPress,
}: TrunkTileProps): ReactElement {
  const { t } = useTranslation(['trees', 'common']);
  const { formatNumber } = useFormat();
  const diameter = formatNumber(tree.dbhCm);
  const height = width * ASPECT_RATIO;
  const pointsPerDeg =
    width / Math.max(tree.angularWidthDeg * TRUNK_WIDTHS_PER_TILE, MIN_TILE_WIDTH_DEG);
  const frame = {
    top: height / 2 - (extent.topElevationDeg - tree.elevationDeg) * pointsPerDeg,
    width: FULL_TURN_DEG * pointsPerDeg,
    height: (extent.topElevationDeg - extent.bottomElevationDeg) * pointsPerDeg,
  };
  // A trunk next to azimuth 0° needs both ends of the panorama.
  const copyOffsets = [-1, 0, 1]
    .map((turn) => width / 2 - tree.azimuthDeg * pointsPerDeg + turn * frame.width)
    .filter((left) => left < width && left + frame.width > 0);

  return (
    <Touchable
      role="checkbox"
      label={`${t('tree.number', { number })}, ${t('tree.title', { diameter, species: t(`common:species.${tree.species}`) })}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, { width, height }]}
    >
      <View style={styles.layer}>
        {image.bitmap &&
          copyOffsets.map((left) => (
            <Image
              key={left}
              source={image.bitmap}
              contentFit="fill"
              style={[styles.image, frame, { left }]}
            />
          ))}
      </View>
      <View style={styles.caption}>
        <Text variant="captionStrong" align="center" numberOfLines={1} style={styles.captionText}>
          {t('grid.caption', { diameter })}
        </Text>
      </View>
      {isChecked && <View style={[styles.layer, styles.checkedFrame]} />}
      <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
        {isChecked && <Icon name="checkmark" size={16} color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    justifyContent: 'flex-end',
    borderRadius: radius.tile,
    backgroundColor: colors.darkSurface,
  },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
  caption: { paddingTop: 2, paddingBottom: spacing.xs, backgroundColor: colors.overlay },
  captionText: { color: colors.text },
  checkedFrame: { borderRadius: radius.tile, borderWidth: 3, borderColor: colors.accent },
  checkbox: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.inset,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
