import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen } from '@/components/ui';
import { MAX_DURATION_S } from '@/domain/recording/limits';

import type { RejectedRecording } from '../recordingSession';
import { RecordingSummary } from './RecordingSummary';
import { ReviewVideo } from './ReviewVideo';

type RejectedReviewProps = {
  recording: RejectedRecording;
  gpsAccuracyM: number | null;
  onRetake: () => void;
};

/** The Review screen for a recording that must be made again. */
export function RejectedReview({
  recording,
  gpsAccuracyM,
  onRetake,
}: RejectedReviewProps): ReactElement {
  const { t } = useTranslation('record');
  const { state, videoUri, problem } = recording;

  return (
    <Screen
      title={t('review.title')}
      footer={<Button icon="refresh" label={t('retake')} onPress={onRetake} />}
    >
      <Banner
        tone="danger"
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.message`, { maxDurationS: MAX_DURATION_S })}
      />
      {videoUri !== undefined && <ReviewVideo uri={videoUri} />}
      <RecordingSummary state={state} gpsAccuracyM={gpsAccuracyM} />
    </Screen>
  );
}
