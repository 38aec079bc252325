import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { onDarkColors, radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { UPRIGHT_TILT_DEG } from '@/domain/orientation';
import { MAX_TILT_DEG, MIN_TILT_DEG } from '@/domain/recording/limits';

import type { RecordingStore } from '../recordingSession';
import { selectIsTiltValid, selectTiltDeg } from './selectors';
import { useSharedSelection } from './useSharedSelection';

const WIDTH = 34;
const BUBBLE_SIZE = 16;
const POINTS_PER_DEG = 2;
/** The whole bubble is inside the target exactly when the tilt is valid. */
const TARGET_HEIGHT = (MAX_TILT_DEG - MIN_TILT_DEG) * POINTS_PER_DEG + BUBBLE_SIZE;

function TiltReadout({ store, color }: { store: RecordingStore; color: string }): ReactElement {
  const { t } = useTranslation('record');
  const tiltDeg = useStore(store, (state) => Math.round(selectTiltDeg(state)));
  return (
    <View style={styles.readout}>
      <Text
        variant="captionStrong"
        aria-label={t('tilt', { tiltDeg, min: MIN_TILT_DEG, max: MAX_TILT_DEG })}
        style={{ color }}
      >
        {tiltDeg}°
      </Text>
    </View>
  );
}

/** A spirit level that is green while the tilt is valid. */
export function TiltGauge({
  store,
  height,
}: {
  store: RecordingStore;
  height: number;
}): ReactElement {
  const maxOffset = (height - WIDTH) / 2;
  const isValid = useStore(store, selectIsTiltValid);
  const color = isValid ? onDarkColors.accent : onDarkColors.tones.warning.text;
  const tiltDeg = useSharedSelection(store, selectTiltDeg);
  const bubbleStyle = useAnimatedStyle(() => {
    const offset = (UPRIGHT_TILT_DEG - tiltDeg.get()) * POINTS_PER_DEG;
    return { transform: [{ translateY: clamp(offset, -maxOffset, maxOffset) }] };
  });

  return (
    <View style={styles.gauge}>
      <View style={styles.tube}>
        <Svg width={WIDTH} height={height} aria-hidden>
          <Rect width={WIDTH} height={height} rx={WIDTH / 2} fill={onDarkColors.overlay} />
          <Rect
            x={5}
            y={(height - TARGET_HEIGHT) / 2}
            width={WIDTH - 10}
            height={TARGET_HEIGHT}
            rx={WIDTH / 2 - 5}
            fill="none"
            stroke={color}
            strokeWidth={2}
          />
        </Svg>
        <Animated.View style={[styles.bubble, { backgroundColor: color }, bubbleStyle]} />
      </View>
      <TiltReadout store={store} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', gap: spacing.sm },
  tube: { alignItems: 'center', justifyContent: 'center' },
  bubble: {
    position: 'absolute',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: radius.full,
  },
  readout: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.overlay,
  },
});
