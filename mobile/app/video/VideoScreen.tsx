import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/app/navigation';
import type { ScreenParams } from '@/app/navigation/routes';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVideoSource } from '@/hooks/useMedia';
import { useQuota } from '@/hooks/useQuota';
import { useMeasurement, usePoint } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

function MeasurementVideo({ measurementId }: ScreenParams['Video']): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { videoPlayback } = useServices();
  const { status, source } = useVideoSource(measurementId);
  const isOnline = useIsOnline();
  const { isPro } = useQuota();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);
  const retryPlayback = (): void => setHasFailed(false);

  if (status === 'loading') return <LoadingState />;
  // useVideoSource looks for the backup again when the connection returns.
  if (!source && !isOnline && isPro) return <ErrorState errorCode="offline" />;
  if (!source) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t('video.missingTitle')}
        message={t('video.missingMessage')}
        action={{ label: t('common:actions.close'), onPress: goBack }}
      />
    );
  }
  if (hasFailed && !isOnline && source.headers) {
    return <ErrorState errorCode="offline" onRetry={retryPlayback} />;
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('video.failedTitle')}
        action={{ label: t('common:actions.retry'), onPress: retryPlayback }}
      />
    );
  }
  return (
    <View style={[styles.frame, { marginBottom: insets.bottom + spacing.gutter }]}>
      <videoPlayback.Player
        source={source}
        accessibilityLabel={t('video.label')}
        contentFit="contain"
        shouldAutoplay
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

/** Plays a measurement's video from the phone, or else from the Pro backup. */
export function VideoScreen({ measurementId }: ScreenParams['Video']): ReactElement {
  const { t } = useTranslation('record');
  const { formatDateTime } = useFormat();
  const measurement = useMeasurement(measurementId);
  const point = usePoint(measurement?.pointId);

  return (
    <Screen
      title={point?.name ?? t('video.title')}
      subtitle={measurement && formatDateTime(measurement.recordedAt)}
      isScrollable={false}
    >
      <MeasurementVideo measurementId={measurementId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: onDarkColors.darkSurface,
  },
});
