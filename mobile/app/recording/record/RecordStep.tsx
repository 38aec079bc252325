import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { goBack, popScreen, useBackInterceptor } from '@/app/navigation';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { IconButton, showExplanation } from '@/components/ui';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import type { FinishedRecording } from '../recordingSession';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { CompassRing } from './CompassRing';
import { LevelLine } from './LevelLine';
import { RecordActions } from './RecordActions';
import { RecordingCue } from './RecordingCue';
import { RecordingTimer } from './RecordingTimer';
import { STRAP_WIDTH, Straps, type StrapSide } from './Straps';
import { TiltGauge } from './TiltGauge';
import { useRecordingControls } from './useRecordingControls';

const NO_STRAPS = { left: false, right: false };
const BOTH_STRAPS = { left: true, right: true };
const RING_SHARE_OF_HEIGHT = 0.28;
const MIN_GAUGE_HEIGHT = 80;
const MAX_GAUGE_HEIGHT = 160;
/** The gauge's readout, and a gap above and below the two. */
const GAUGE_CLEARANCE = 64;

type RecordStepProps = {
  onFinish: (recording: FinishedRecording) => void;
  onRetake: () => void;
  onCameraError: () => void;
};

/** The Record screen. Sensor samples reach its gauges through `store` and do not re-render it. */
export function RecordStep({ onFinish, onRetake, onCameraError }: RecordStepProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const confirmDiscard = useDiscardConfirmation();
  const [touchedStraps, setTouchedStraps] = useState(NO_STRAPS);
  const [isHandsFree, setIsHandsFree] = useState(false);
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const heldStraps = isHandsFree ? BOTH_STRAPS : touchedStraps;
  const { store, isReady, attachRecorder, finishRecording } = useRecordingControls(
    heldStraps.left && heldStraps.right,
    onFinish,
  );
  const hasStarted = useStore(store, (state) => state.phase !== 'ready');
  const ringSize = Math.min(width - 2 * (STRAP_WIDTH + spacing.lg), height * RING_SHARE_OF_HEIGHT);

  const handleStrapChange = useCallback(
    (side: StrapSide, isHeld: boolean) => {
      haptics.play(isHeld ? 'press' : 'release');
      setTouchedStraps((straps) => ({ ...straps, [side]: isHeld }));
    },
    [haptics],
  );

  function toggleHandsFree(): void {
    haptics.play(isHandsFree ? 'release' : 'press');
    setIsHandsFree(!isHandsFree);
  }

  function pauseAndConfirm(onDiscard: () => void): void {
    setIsHandsFree(false);
    setTouchedStraps(NO_STRAPS);
    void confirmDiscard(onDiscard);
  }

  useBackInterceptor(hasStarted ? () => pauseAndConfirm(popScreen) : undefined);

  return (
    <Viewfinder onReady={attachRecorder} onError={onCameraError}>
      <View style={styles.topBar}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common:actions.close')}
          onPress={goBack}
        />
        <RecordingTimer store={store} />
        {hasStarted ? (
          <IconButton
            variant="overlay"
            icon="refresh"
            label={t('retake')}
            onPress={() => pauseAndConfirm(onRetake)}
          />
        ) : (
          <IconButton
            variant="overlay"
            icon="help"
            label={t('help.title')}
            onPress={() => showExplanation({ title: t('help.title'), message: t('help.message') })}
          />
        )}
      </View>
      <View
        style={styles.gauges}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        <View style={styles.level}>
          <LevelLine store={store} />
        </View>
        <TiltGauge
          store={store}
          height={clamp(freeHeight - GAUGE_CLEARANCE, MIN_GAUGE_HEIGHT, MAX_GAUGE_HEIGHT)}
        />
      </View>
      <Straps heldStraps={heldStraps} onChange={handleStrapChange}>
        <CompassRing store={store} size={ringSize} />
      </Straps>
      <RecordingCue store={store} isReady={isReady} isHandsFree={isHandsFree} />
      <RecordActions
        store={store}
        isHandsFree={isHandsFree}
        onToggleHandsFree={toggleHandsFree}
        onSave={finishRecording}
      />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  gauges: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  level: { flex: 1, alignItems: 'center', marginLeft: TOUCH_TARGET },
});
