import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Text } from '@/components/ui';
import { onDarkColors, radius, recordingIndicatorColor, spacing } from '@/constants/theme';
import { MAX_DURATION_S } from '@/domain/recording/limits';

import type { RecordingStore } from '../recordingSession';

/** The time limit is shown once this little of it remains. */
const LIMIT_WARNING_S = 30;

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function RecordingTimer({ store }: { store: RecordingStore }): ReactElement {
  const phase = useStore(store, (state) => state.phase);
  const elapsedS = useStore(store, (state) => Math.floor(state.videoTimeS));
  const isNearLimit = MAX_DURATION_S - elapsedS <= LIMIT_WARNING_S;

  return (
    <View accessible role="timer" style={styles.timer}>
      <Icon
        name={phase === 'paused' ? 'pause' : 'ellipse'}
        size={14}
        color={phase === 'recording' ? recordingIndicatorColor : onDarkColors.textSecondary}
      />
      <Text variant="label" color={isNearLimit ? 'warning' : 'text'} style={styles.time}>
        {formatDuration(elapsedS)}
        {isNearLimit && ` / ${formatDuration(MAX_DURATION_S)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.overlay,
  },
  time: { fontVariant: ['tabular-nums'] },
});
