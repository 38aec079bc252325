import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { openTab } from '@/app/navigation';
import { QueueBanner } from '@/components/measurement/QueueBanner';
import { UploadProgressBar } from '@/components/measurement/UploadProgressBar';
import { useMeasurementDetails } from '@/components/measurement/useMeasurementDetails';
import { Banner, Button, Card, EmptyState, Icon, SummaryCard, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProgress } from '@/hooks/useProgress';
import { useSession } from '@/hooks/useSession';
import { useColors } from '@/hooks/useTheme';
import type { StoredMeasurement } from '@/types/records';

import { ResultLayout } from './ResultLayout';

const STEPS = ['uploading', 'waiting', 'stitching', 'detecting', 'measuring'] as const;

type StepRowProps = { title: string; isDone: boolean; isRunning: boolean };

function StepRow({ title, isDone, isRunning }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="listitem"
      aria-label={isDone ? `${title}, ${t('statuses.done')}` : title}
      aria-busy={isRunning}
      style={styles.step}
    >
      <View style={styles.stepIcon}>
        {isRunning ? (
          <ActivityIndicator color={colors.action} />
        ) : (
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isDone ? colors.action : colors.border}
          />
        )}
      </View>
      <Text
        variant={isRunning ? 'label' : 'bodyLarge'}
        color={isDone || isRunning ? 'text' : 'secondary'}
        style={styles.stepTitle}
      >
        {title}
      </Text>
    </View>
  );
}

/** A measurement on its way to a result: the upload's progress and each step of the analysis. */
export function PendingResult({ measurement }: { measurement: StoredMeasurement }): ReactElement {
  const { id, status } = measurement;
  const { t } = useTranslation(['result', 'common', 'errors']);
  const { step = 'waiting', totalBytes, isStorageFull } = useProgress(id);
  const { isSignInRequired } = useSession();
  const isOnline = useIsOnline();
  const details = useMeasurementDetails(measurement);
  const isAnalysing = status === 'analysing';
  const stepIndex = STEPS.indexOf(isAnalysing ? step : 'uploading');

  if (isStorageFull) {
    return (
      <ResultLayout measurement={measurement}>
        <Card>
          <EmptyState
            icon="phone-portrait-outline"
            tone="danger"
            title={t('errors:device_storage_full.title')}
            message={t('pending.storageFull')}
          />
        </Card>
      </ResultLayout>
    );
  }
  return (
    <ResultLayout
      measurement={measurement}
      footer={
        <Button
          label={t('pending.measureNext')}
          icon="add"
          variant="secondary"
          onPress={() => openTab('Measure')}
        />
      }
    >
      <SummaryCard
        overline={t(`common:statuses.${status}`)}
        headline={t(isAnalysing ? 'pending.analysing' : 'pending.saved')}
        caption={status === 'uploading' && totalBytes ? details : undefined}
      >
        {status === 'uploading' && <UploadProgressBar measurementId={id} />}
        <View role="list" style={styles.steps}>
          {STEPS.map((name, index) => (
            <StepRow
              key={name}
              title={t(`steps.${name}`)}
              isDone={index < stepIndex}
              isRunning={index === stepIndex && status !== 'queued'}
            />
          ))}
        </View>
      </SummaryCard>
      {isAnalysing && !isSignInRequired ? (
        <Banner message={t(isOnline ? 'pending.canLeave' : 'pending.offline')} />
      ) : (
        <QueueBanner />
      )}
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingTop: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepIcon: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  stepTitle: { flex: 1 },
});
