import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useBackInterceptor } from '@/app/navigation';
import { CameraGate } from '@/components/camera/CameraGate';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button, IconButton, Text } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';
import { UPRIGHT_TILT_DEG } from '@/domain/orientation';
import type { SightingAngles } from '@/domain/treeHeight';
import { useFormat } from '@/hooks/useFormat';
import { useOrientation } from '@/hooks/useOrientation';
import { useServices } from '@/hooks/useServices';

/** About a third of a second, whose median ignores the jolt of pressing the button. */
const MEDIAN_SAMPLE_COUNT = 13;
const CROSSHAIR_PATH = 'M4 40H94M126 40H216M110 4V24M110 56V76';

type Target = 'base' | 'top';

/** Returns the camera's elevation to 0.1°, or undefined before the first sample. */
function useSteadyElevationDeg(): number | undefined {
  const recentTiltsDeg = useRef<number[]>([]);
  const [elevationDeg, setElevationDeg] = useState<number>();

  useOrientation(({ tiltDeg }) => {
    recentTiltsDeg.current = [...recentTiltsDeg.current, tiltDeg].slice(-MEDIAN_SAMPLE_COUNT);
    const sorted = [...recentTiltsDeg.current].sort((first, second) => first - second);
    const medianDeg = sorted[Math.floor(sorted.length / 2)] ?? tiltDeg;
    setElevationDeg(Math.round((medianDeg - UPRIGHT_TILT_DEG) * 10) / 10);
  });
  return elevationDeg;
}

type AimingPanelProps = { target: Target; onMark: (elevationDeg: number) => void };

function AimingPanel({ target, onMark }: AimingPanelProps): ReactElement {
  const { t } = useTranslation('height');
  const { formatSigned } = useFormat();
  const elevationDeg = useSteadyElevationDeg();

  return (
    <View style={styles.panel}>
      <View style={styles.readout}>
        <Text variant="label" color="action" style={styles.angle}>
          {t('sighting.angle', { angle: formatSigned(elevationDeg) })}
        </Text>
      </View>
      <View accessible aria-live="polite">
        <Text variant="heading" align="center">
          {t(`sighting.${target}.title`)}
        </Text>
        <Text variant="bodyLarge" align="center">
          {t(`sighting.${target}.message`)}
        </Text>
      </View>
      <Button
        icon="locate"
        label={t(`sighting.${target}.action`)}
        isDisabled={elevationDeg === undefined}
        onPress={() => elevationDeg !== undefined && onMark(elevationDeg)}
      />
    </View>
  );
}

function Crosshair(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.crosshair]}>
      <Svg width={220} height={80} aria-hidden>
        <Path
          d={CROSSHAIR_PATH}
          stroke={onDarkColors.overlay}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={onDarkColors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle
          cx={110}
          cy={40}
          r={4}
          fill={onDarkColors.accent}
          stroke={onDarkColors.overlay}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

type TreeSightingProps = { onComplete: (angles: SightingAngles) => void; onCancel: () => void };

/** A clinometer: the user aims the camera at a tree's base and then at its top. */
export function TreeSighting({ onComplete, onCancel }: TreeSightingProps): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { haptics } = useServices();
  const [baseElevationDeg, setBaseElevationDeg] = useState<number>();
  useBackInterceptor(onCancel);

  function handleMark(elevationDeg: number): void {
    haptics.play('press');
    if (baseElevationDeg === undefined) setBaseElevationDeg(elevationDeg);
    else onComplete({ baseElevationDeg, topElevationDeg: elevationDeg });
  }

  return (
    <CameraGate title={t('title')}>
      {(onCameraError) => (
        <Viewfinder onError={onCameraError}>
          <Crosshair />
          <View style={styles.topBar}>
            <IconButton
              variant="overlay"
              icon="close"
              label={t('common:actions.close')}
              onPress={onCancel}
            />
          </View>
          <AimingPanel
            target={baseElevationDeg === undefined ? 'base' : 'top'}
            onMark={handleMark}
          />
        </Viewfinder>
      )}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  // Centred on the preview, not on the safe area, so that it lies on the camera's axis.
  crosshair: { alignItems: 'center', justifyContent: 'center' },
  topBar: { flex: 1, paddingHorizontal: spacing.gutter },
  panel: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  readout: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.overlay,
  },
  angle: { fontVariant: ['tabular-nums'] },
});
