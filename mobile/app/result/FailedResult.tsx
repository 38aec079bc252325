import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { Banner, Button, ButtonRow, Card, EmptyState, Text, type IconName } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';
import { describeFailure } from '@/locales/descriptions/serverCodes';
import type { MeasurementErrorCode, StoredMeasurement } from '@/types/records';

import { ResultLayout } from './ResultLayout';

/** The failures that lie in the recording, for which Retake is the main action. */
const RECORDING_ERROR_ICONS: Partial<Record<MeasurementErrorCode, IconName>> = {
  too_dark: 'moon-outline',
  too_blurred: 'eye-off-outline',
  no_trees: 'search-outline',
  turn_incomplete: 'sync-outline',
  motion_invalid: 'compass-outline',
  motion_mismatch: 'compass-outline',
  resolution_unsupported: 'videocam-off-outline',
  video_missing: 'videocam-off-outline',
  video_unreadable: 'videocam-off-outline',
  video_too_large: 'timer-outline',
  video_too_long: 'timer-outline',
};

export function FailedResult({ measurement }: { measurement: StoredMeasurement }): ReactElement {
  const { id, pointId, nextAttemptAt, errorCode = 'unavailable' } = measurement;
  const { t } = useTranslation(['result', 'common']);
  const { formatTime } = useFormat();
  const { retryMeasurement, updateMeasurement } = useActions();
  const { isPro } = useSession();
  const startRecording = useStartRecording();
  const save = useSave();
  const recordingErrorIcon = RECORDING_ERROR_ICONS[errorCode];
  const isQuotaExceeded = errorCode === 'quota_exceeded';

  return (
    <ResultLayout
      measurement={measurement}
      footer={
        <ButtonRow>
          <Button
            label={t('common:actions.retry')}
            variant={recordingErrorIcon ? 'secondary' : 'primary'}
            onPress={() => void save(retryMeasurement(id))}
          />
          <Button
            label={t('failed.retake')}
            variant={recordingErrorIcon ? 'primary' : 'secondary'}
            onPress={() => void startRecording({ pointId })}
          />
        </ButtonRow>
      }
    >
      <Card>
        <EmptyState
          icon={recordingErrorIcon ?? 'alert-circle-outline'}
          tone="danger"
          {...describeFailure(errorCode)}
          action={
            isQuotaExceeded && !isPro
              ? { label: t('failed.subscribe'), onPress: () => pushScreen('Paywall') }
              : undefined
          }
        />
      </Card>
      {errorCode === 'no_trees' && (
        <Card>
          <Text variant="section" isHeader>
            {t('treeless.question')}
          </Text>
          <Text color="secondary">{t('treeless.explanation')}</Text>
          <Button
            label={t('treeless.confirm')}
            variant="secondary"
            isCompact
            onPress={() => void save(updateMeasurement(id, { isTreelessConfirmed: true }))}
          />
        </Card>
      )}
      {nextAttemptAt ? (
        <Banner
          icon="time-outline"
          message={t('failed.nextAttempt', { time: formatTime(nextAttemptAt) })}
        />
      ) : (
        !isPro && !isQuotaExceeded && <Banner tone="success" message={t('failed.notCounted')} />
      )}
    </ResultLayout>
  );
}
