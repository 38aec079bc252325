import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import type { ScreenParams } from '@/app/navigation/routes';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useMeasurement, usePoint } from '@/hooks/useRecords';

import { HeightEditor } from './HeightEditor';

export function HeightScreen({ measurementId }: ScreenParams['Height']): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { isLoading, analysis } = useAnalysis(measurementId);
  const point = usePoint(useMeasurement(measurementId)?.pointId);

  if (analysis) {
    return (
      <HeightEditor measurementId={measurementId} pointName={point?.name} analysis={analysis} />
    );
  }
  return (
    <Screen title={t('title')} subtitle={point?.name}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="resize-outline"
          tone="neutral"
          title={t('noResult.title')}
          message={t('noResult.message')}
          action={{ label: t('common:actions.close'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
