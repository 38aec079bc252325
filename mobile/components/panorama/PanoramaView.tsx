import { Image } from 'expo-image';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

import { OnDark, Text } from '@/components/ui';
import { onDarkColors, spacing } from '@/constants/theme';
import { normalizeDeg } from '@/domain/angles';
import type { PanoramaExtent, TreeObservation } from '@/types/api';

import { findTreeAt, layOutPanorama } from './panoramaLayout';
import { TreeMark } from './TreeMark';
import type { PanoramaImage } from './usePanoramaImage';

const PAN_THRESHOLD = 8;

type PanoramaViewProps = PropsWithChildren<{
  image: PanoramaImage;
  extent: PanoramaExtent;
  trees: readonly TreeObservation[];
  height: number;
  /** The azimuth at the view's centre. Dragging changes it without wrapping. */
  centerAzimuthDeg: SharedValue<number>;
  selectedTreeId?: number;
  onTap?: (azimuthDeg: number, tree: TreeObservation | undefined) => void;
}>;

/** The panorama with its tree marks. It scrolls all the way round, in both directions. */
export function PanoramaView({
  image,
  extent,
  trees,
  height,
  centerAzimuthDeg,
  selectedTreeId,
  onTap,
  children,
}: PanoramaViewProps): ReactElement {
  const { t } = useTranslation('trees');
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => layOutPanorama(extent, trees, height), [extent, trees, height]);
  const { pointsPerDeg, imageWidth, imageHeight, imageTop, marks } = layout;

  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(() => cancelAnimation(centerAzimuthDeg))
    .onChange(({ changeX }) =>
      centerAzimuthDeg.set(centerAzimuthDeg.get() - changeX / pointsPerDeg),
    )
    .onEnd(({ velocityX }) =>
      centerAzimuthDeg.set(withDecay({ velocity: -velocityX / pointsPerDeg })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x, y }) => {
      const azimuthDeg = normalizeDeg(centerAzimuthDeg.get() + (x - width / 2) / pointsPerDeg);
      onTap?.(azimuthDeg, findTreeAt(layout, azimuthDeg, y));
    });

  // Two copies meet at the strip's middle, which stays within half a turn of the view's centre.
  const copyOffsets = [0, imageWidth];
  const stripStyle = useAnimatedStyle(() => {
    const offset = centerAzimuthDeg.get() * pointsPerDeg;
    return { transform: [{ translateX: Math.round(offset / imageWidth) * imageWidth - offset }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t(image.isUnavailable ? 'panorama.unavailable' : 'panorama.label')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.view, { height }]}
      >
        <Animated.View
          style={[styles.strip, { width: 2 * imageWidth, marginLeft: -imageWidth }, stripStyle]}
        >
          {image.bitmap &&
            copyOffsets.map((left, index) => (
              <Image
                key={index}
                source={image.bitmap}
                contentFit="fill"
                style={[
                  styles.copy,
                  { left, top: imageTop, width: imageWidth + 1, height: imageHeight },
                ]}
              />
            ))}
          {copyOffsets.map((left, index) => (
            <View key={index} style={[styles.copy, { left, width: imageWidth, height }]}>
              {marks.map((mark) => (
                <TreeMark
                  key={mark.tree.id}
                  mark={mark}
                  isSelected={mark.tree.id === selectedTreeId}
                />
              ))}
            </View>
          ))}
        </Animated.View>
        <OnDark>
          {image.isUnavailable && (
            <Text variant="caption" color="secondary" align="center" style={styles.notice}>
              {t('panorama.unavailable')}
            </Text>
          )}
          {children}
        </OnDark>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', backgroundColor: onDarkColors.darkSurface },
  strip: { position: 'absolute', top: 0, bottom: 0, left: '50%', pointerEvents: 'none' },
  copy: { position: 'absolute' },
  notice: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.xs },
});
