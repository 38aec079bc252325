import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';

import { FOREST_HEIGHT, FOREST_PATHS, FOREST_WIDTH } from './forestPaths';

type ForestArtProps = { height: number; opacity?: number };

/** Rows of spruces along the bottom edge of the parent. */
export function ForestArt({ height, opacity }: ForestArtProps): ReactElement {
  return (
    <View aria-hidden style={[styles.forest, { height, opacity }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${FOREST_WIDTH} ${FOREST_HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        {FOREST_PATHS.map((path, index) => (
          <Path key={index} d={path} fill={artworkColors.treeRows[index]} />
        ))}
      </Svg>
    </View>
  );
}

/** Fills the parent with a dusk sky above the forest. */
export function ForestBackdrop({
  treeHeight = FOREST_HEIGHT,
}: {
  treeHeight?: number;
}): ReactElement {
  const { sky, haze, horizon } = artworkColors;
  return (
    <LinearGradient
      colors={[sky, haze, horizon]}
      locations={[0.12, 0.6, 0.9]}
      style={styles.backdrop}
    >
      <ForestArt height={treeHeight} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  forest: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
