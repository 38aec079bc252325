import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { getCue, WARNING_CUES } from '@/domain/recording/cue';

import type { RecordingStore } from '../recordingSession';

/** Room for a title and two lines, so that a new cue does not move the straps under the thumbs. */
const CUE_HEIGHT = 92;

type RecordingCueProps = { store: RecordingStore; isReady: boolean; isHandsFree: boolean };

export function RecordingCue({ store, isReady, isHandsFree }: RecordingCueProps): ReactElement {
  const { t } = useTranslation('record');
  const { fontScale } = useWindowDimensions();
  const cue = useStore(store, getCue);
  const variant = cue === 'keepTurning' && isHandsFree ? 'keepTurningHandsFree' : cue;
  const key = isReady ? variant : 'starting';
  const title = t(`cues.${key}.title`);

  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[styles.cue, { minHeight: CUE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) }]}>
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
