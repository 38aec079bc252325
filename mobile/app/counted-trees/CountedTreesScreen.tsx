import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen, type ScreenParams } from '@/app/navigation';
import { MissingMeasurement } from '@/components/measurement/MissingMeasurement';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useMeasurement } from '@/hooks/useRecords';

import { TreeEditor } from './TreeEditor';

export function CountedTreesScreen({ measurementId }: ScreenParams['CountedTrees']): ReactElement {
  const { t } = useTranslation('trees');
  const measurement = useMeasurement(measurementId);
  const { isLoading, analysis } = useAnalysis(measurementId);

  if (!measurement) return <MissingMeasurement />;
  if (analysis) return <TreeEditor measurementId={measurementId} analysis={analysis} />;
  return (
    <Screen title={t('title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
          action={{ label: t('unreadable.action'), onPress: popScreen }}
        />
      )}
    </Screen>
  );
}
