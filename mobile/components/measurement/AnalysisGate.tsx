import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen } from '@/app/navigation';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useMeasurement } from '@/hooks/useRecords';
import type { Analysis, StoredMeasurement } from '@/types/records';

import { MissingMeasurement } from './MissingMeasurement';

type AnalysisGateProps = {
  measurementId: string;
  /** The screen's title while there is no analysis to show. */
  title: string;
  children: (analysis: Analysis, measurement: StoredMeasurement) => ReactElement;
};

/** Renders `children` once the measurement's analysis has been read, or else says why it has not. */
export function AnalysisGate({ measurementId, title, children }: AnalysisGateProps): ReactElement {
  const { t } = useTranslation('trees');
  const measurement = useMeasurement(measurementId);
  const { isLoading, analysis } = useAnalysis(measurementId);
  const restoreAction = useBackupRestore(useActions().resetSyncCursor);

  if (!measurement) return <MissingMeasurement />;
  if (analysis) return children(analysis, measurement);
  return (
    <Screen title={title}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('unreadable.title')}
          message={t(restoreAction ? 'unreadable.backupMessage' : 'unreadable.message')}
          action={restoreAction ?? { label: t('unreadable.action'), onPress: popScreen }}
        />
      )}
    </Screen>
  );
}
