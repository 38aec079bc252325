import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { onDarkColors, radius } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useReducedMotion } from 'react-native-reanimated';

export function ReviewVideo({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('record');
  const { videoPlayback } = useServices();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner tone="warning" title={t('video.failedTitle')} message={t('review.playbackFailed')} />
    );
  }
  return (
    <View style={styles.frame}>
      <videoPlayback.Player
        source={{ uri }}
        accessibilityLabel={t('video.label')}
        contentFit="cover"
        shouldAutoplay={!isMotionReduced}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: onDarkColors.darkSurface,
  },
});
