import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { onDarkColors, radius } from '@/constants/theme';
import { FULL_TURN_DEG, normalizeDeg, toRadians } from '@/domain/angles';
import { useIsStackedLayout } from '@/hooks/useFontScale';

import type { RecordingStore } from '../recordingSession';
import { selectCoverageDeg, selectStartHeadingDeg, selectTurnDeg } from './selectors';
import { useSharedSelection } from './useSharedSelection';

const VIEW_BOX = '-100 -100 200 200';
const TICK_SPAN_DEG = 5;
const TICK_INNER_RADIUS = 78;
const TICK_OUTER_RADIUS = 92;

/** Each tick stands for the sectors at `offsetsDeg` from the start heading, which is at the top. */
const TICKS = Array.from({ length: FULL_TURN_DEG / TICK_SPAN_DEG }, (_, tickIndex) => {
  const angle = toRadians((tickIndex + 0.5) * TICK_SPAN_DEG);
  const formatPoint = (distance: number): string =>
    `${(distance * Math.sin(angle)).toFixed(2)} ${(-distance * Math.cos(angle)).toFixed(2)}`;
  return {
    offsetsDeg: Array.from(
      { length: TICK_SPAN_DEG },
      (__, index) => tickIndex * TICK_SPAN_DEG + index,
    ),
    path: `M${formatPoint(TICK_INNER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS)}`,
  };
});
const ALL_TICKS_PATH = TICKS.map(({ path }) => path).join('');

type StoreProps = { store: RecordingStore };

function CoverageTicks({ store }: StoreProps): ReactElement {
  const coveredPath = useStore(store, (state) => {
    const startSector = Math.floor(selectStartHeadingDeg(state));
    const isCovered = (offsetDeg: number) => state.coverage[normalizeDeg(startSector + offsetDeg)];
    return TICKS.map(({ offsetsDeg, path }) => (offsetsDeg.every(isCovered) ? path : '')).join('');
  });
  return (
    <Svg style={StyleSheet.absoluteFill} viewBox={VIEW_BOX} aria-hidden>
      <Path d={ALL_TICKS_PATH} stroke={onDarkColors.border} strokeWidth={3} strokeLinecap="round" />
      <Path d={coveredPath} stroke={onDarkColors.accent} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}

function CoverageReadout({ store }: StoreProps): ReactElement {
  const { t } = useTranslation('record');
  const coverageDeg = useStore(store, selectCoverageDeg);
  const variant = useIsStackedLayout() ? 'largeTitle' : 'display';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('coverage')}
      aria-valuemin={0}
      aria-valuemax={FULL_TURN_DEG}
      aria-valuenow={coverageDeg}
    >
      <Text variant={variant} align="center">
        {coverageDeg}°
      </Text>
      <Text variant="bodyStrong" color="secondary" align="center">
        {t('ofFullTurn')}
      </Text>
    </View>
  );
}

/** Shows the filmed sectors, with a pointer at the current heading. */
export function CompassRing({ store, size }: StoreProps & { size: number }): ReactElement {
  const turnDeg = useSharedSelection(store, selectTurnDeg);
  const pointerStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${turnDeg.get()}deg` }] }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <CoverageTicks store={store} />
      <Animated.View style={[StyleSheet.absoluteFill, pointerStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
          <Path d="M0 -73L7 -61H-7Z" fill={onDarkColors.text} />
        </Svg>
      </Animated.View>
      <CoverageReadout store={store} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: onDarkColors.overlay,
  },
});
