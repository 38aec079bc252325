import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab, popScreen, replaceScreen, useBackInterceptor } from '@/app/navigation';
import type { RecordingTarget } from '@/app/navigation/routes';
import { Banner, Button, ButtonRow, Screen, TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/inputRules';
import { createDefaultPointName } from '@/domain/pointName';
import { getCoverageDeg } from '@/domain/recording/coverage';
import { createMotionTrack } from '@/domain/recording/motionTrack';
import { isGpsWeak } from '@/domain/recording/validity';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePoint, usePoints } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';

import type { AcceptedRecording } from '../recordingSession';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { RecordingSummary } from './RecordingSummary';
import { ReviewVideo } from './ReviewVideo';

type AcceptedReviewProps = {
  recording: AcceptedRecording;
  target: RecordingTarget;
  phoneHeightCm: number;
  onRetake: () => void;
};

/** The Review screen for a recording that can be saved. */
export function AcceptedReview({
  recording,
  target,
  phoneHeightCm,
  onRetake,
}: AcceptedReviewProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatCoordinates, formatNumber } = useFormat();
  const { saveRecording } = useActions();
  const save = useSave();
  const isOnline = useIsOnline();
  const confirmDiscard = useDiscardConfirmation();
  const point = usePoint(target.pointId);
  const points = usePoints();
  const [defaultName] = useState(() =>
    createDefaultPointName(
      points.map(({ name }) => name),
      (number) => t('review.defaultPointName', { number }),
    ),
  );
  const [pointName, setPointName] = useState(defaultName);
  const [isSaving, setIsSaving] = useState(false);
  const { state, videoUri } = recording;

  async function saveAndLeave(): Promise<void> {
    const measurementId = await saveRecording({
      target,
      newPointName: pointName.trim() || defaultName,
      videoUri,
      motion: createMotionTrack(state.samples, phoneHeightCm),
      durationS: state.videoTimeS,
      coverageDeg: getCoverageDeg(state.coverage),
    });
    if (isOnline) replaceScreen('Result', { measurementId });
    else openTab('History', {});
  }

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    if (!(await save(saveAndLeave()))) setIsSaving(false);
  }

  // Leaving deletes the temporary video, so Back waits while it is being moved.
  useBackInterceptor(() => {
    if (!isSaving) void confirmDiscard(popScreen);
  });

  return (
    <Screen
      title={t('review.title')}
      subtitle={point?.name ?? formatCoordinates(target.position)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('retake')}
            isDisabled={isSaving}
            onPress={() => confirmDiscard(onRetake)}
          />
          <Button label={t('common:actions.save')} isLoading={isSaving} onPress={handleSave} />
        </ButtonRow>
      }
    >
      {isGpsWeak(target.gpsAccuracyM) && (
        <Banner
          tone="warning"
          title={t('review.weakGpsTitle')}
          message={t('review.weakGpsMessage', { accuracy: formatNumber(target.gpsAccuracyM) })}
        />
      )}
      <ReviewVideo uri={videoUri} />
      <RecordingSummary state={state} gpsAccuracyM={target.gpsAccuracyM} />
      {!point && (
        <TextField
          label={t('review.pointName')}
          icon="location-outline"
          value={pointName}
          onChangeText={setPointName}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
        />
      )}
    </Screen>
  );
}
