import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingTarget, ScreenParams } from '@/app/navigation/routes';
import { ErrorBoundary } from '@/app/shell/ErrorBoundary';
import { CameraGate } from '@/components/camera/CameraGate';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

import { FirstRecordingSetup } from './FirstRecordingSetup';
import { RecordStep } from './record/RecordStep';
import type { FinishedRecording } from './recordingSession';
import { AcceptedReview } from './review/AcceptedReview';
import { RejectedReview } from './review/RejectedReview';
import { StorageGate } from './StorageGate';

type Review = { recording: FinishedRecording; target: RecordingTarget };

/**
 * Returns a getter for `target` at the latest GPS fix. The user may step aside after Start, and the
 * fix improves while they stand still. A position that was placed on the map is kept.
 */
function useRefinedTarget(target: RecordingTarget): () => RecordingTarget {
  const { location } = useServices();
  const refinedTarget = useRef(target);

  useEffect(() => {
    if (target.gpsAccuracyM === null) return undefined;
    return location.subscribe(({ position, accuracyM }) => {
      refinedTarget.current = { ...target, position, gpsAccuracyM: accuracyM };
    });
  }, [location, target]);

  return () => refinedTarget.current;
}

export function RecordingScreen({ target }: ScreenParams['Recording']): ReactElement {
  const { t } = useTranslation('record');
  const { camera } = useServices();
  const { phoneHeightCm } = useSettings();
  const getRefinedTarget = useRefinedTarget(target);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [review, setReview] = useState<Review>();

  // Saving moves the file, so this deletes only a video that was retaken or abandoned.
  const videoUri = review?.recording.videoUri;
  useEffect(() => (videoUri ? () => camera.discardVideo(videoUri) : undefined), [camera, videoUri]);

  function startRetake(): void {
    setReview(undefined);
    setAttemptNumber((number) => number + 1);
  }

  if (phoneHeightCm === null) return <FirstRecordingSetup />;
  if (!review) {
    return (
      <CameraGate key={attemptNumber} title={t('title')}>
        {(onCameraError) => (
          <StorageGate>
            <RecordStep
              onFinish={(recording) => setReview({ recording, target: getRefinedTarget() })}
              onRetake={startRetake}
              onCameraError={onCameraError}
            />
          </StorageGate>
        )}
      </CameraGate>
    );
  }
  return review.recording.problem ? (
    <RejectedReview
      recording={review.recording}
      gpsAccuracyM={review.target.gpsAccuracyM}
      onRetake={startRetake}
    />
  ) : (
    <ErrorBoundary canRetry>
      <AcceptedReview
        recording={review.recording}
        target={review.target}
        phoneHeightCm={phoneHeightCm}
        onRetake={startRetake}
      />
    </ErrorBoundary>
  );
}
