import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getCue, WARNING_CUES } from '@/domain/recording/cue';
import { useFontScale } from '@/hooks/useFontScale';

import type { RecordingStore } from '../recordingSession';

/** Room for a title and two lines, so that a new cue does not move the straps under the thumbs. */
const CUE_HEIGHT = 92;

type RecordingCueProps = { store: RecordingStore; isReady: boolean; isHandsFree: boolean };

export function RecordingCue({ store, isReady, isHandsFree }: RecordingCueProps): ReactElement {
  const { t } = useTranslation('record');
  const fontScale = useFontScale();
  const cue = useStore(store, getCue);
  const variant = cue === 'keepTurning' && isHandsFree ? 'keepTurningHandsFree' : cue;
  const key = isReady ? variant : 'starting';
  const title = t(`cues.${key}.title`);

  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[styles.cue, { minHeight: CUE_HEIGHT * fontScale }]}>
      <Text
        variant="heading"
        align="center"
        color={WARNING_CUES.includes(cue) ? 'warning' : 'text'}
      >
        {title}
      </Text>
      <Text variant="bodyLarge" align="center">
        {t(`cues.${key}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { justifyContent: 'center', marginVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
