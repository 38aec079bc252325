import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { radius } from '@/constants/theme';
import { toRadians } from '@/domain/angles';
import { useColors } from '@/hooks/useTheme';
import type { TreeObservation } from '@/types/api';

const SIZE = 136;
const CENTER = SIZE / 2;
const PLOT_RADIUS = CENTER - 8;
const MIN_RANGE_M = 8;
const RANGE_QUANTILE = 0.85;

type TreeMapProps = {
  trees: readonly TreeObservation[];
  selectedTreeId: number;
  centerAzimuthDeg: SharedValue<number>;
  /** The angle that the panorama shows, drawn as a sector. */
  viewWidthDeg: number;
  onSelect: (tree: TreeObservation) => void;
};

function projectPolar(azimuthDeg: number, distance: number): { x: number; y: number } {
  const angleRad = toRadians(azimuthDeg);
  return { x: CENTER + distance * Math.sin(angleRad), y: CENTER - distance * Math.cos(angleRad) };
}

/** Returns the distance of the map's rim. The few trees beyond it are drawn on the rim. */
function getRangeM(trees: readonly TreeObservation[]): number {
  const distances = trees.map((tree) => tree.distanceM).sort((first, second) => first - second);
  return Math.max(MIN_RANGE_M, distances[Math.floor(distances.length * RANGE_QUANTILE)] ?? 0);
}

/** The trees seen from above, with north at the top and the user in the middle. */
export function TreeMap({
  trees,
  selectedTreeId,
  centerAzimuthDeg,
  viewWidthDeg,
  onSelect,
}: TreeMapProps): ReactElement {
  const { t } = useTranslation('trees');
  const colors = useColors();
  const rangeM = getRangeM(trees);
  const dots = trees.map((tree) => ({
    tree,
    ...projectPolar(tree.azimuthDeg, Math.min(tree.distanceM / rangeM, 1) * PLOT_RADIUS),
  }));
  const selectedDot = dots.find(({ tree }) => tree.id === selectedTreeId);
  const sectorEnd = projectPolar(Math.min(viewWidthDeg, 180) / 2, CENTER);
  const sectorPath = `M${CENTER} ${CENTER}L${SIZE - sectorEnd.x} ${sectorEnd.y}A${CENTER} ${CENTER} 0 0 1 ${sectorEnd.x} ${sectorEnd.y}Z`;
  const sectorStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${centerAzimuthDeg.get()}deg` }],
  }));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const [nearest] = [...dots].sort(
        (first, second) =>
          Math.hypot(first.x - x, first.y - y) - Math.hypot(second.x - x, second.y - y),
      );
      if (nearest) onSelect(nearest.tree);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('map')}
        style={[styles.map, { backgroundColor: colors.inset }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, sectorStyle]}>
          <Svg width={SIZE} height={SIZE}>
            <Path d={sectorPath} fill={colors.accent} fillOpacity={0.3} />
          </Svg>
        </Animated.View>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {[1, 2, 3].map((ring) => (
            <Circle
              key={ring}
              cx={CENTER}
              cy={CENTER}
              r={(CENTER * ring) / 3 - 0.5}
              fill="none"
              stroke={colors.border}
              strokeOpacity={0.35}
            />
          ))}
          <Circle cx={CENTER} cy={CENTER} r={3} fill={colors.text} />
          {dots.map(({ tree, x, y }) => (
            <Circle
              key={tree.id}
              cx={x}
              cy={y}
              r={Math.min(1.2 + tree.dbhCm / 16, 5)}
              fill={colors.species[tree.species]}
              fillOpacity={tree.tallyWeight}
              stroke={tree.tallyWeight > 0 ? colors.species[tree.species] : colors.border}
            />
          ))}
          {selectedDot && (
            <Circle
              cx={selectedDot.x}
              cy={selectedDot.y}
              r={7}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { width: SIZE, height: SIZE, overflow: 'hidden', borderRadius: radius.full },
});
