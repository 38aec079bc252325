import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenParams } from '@/app/navigation';
import { AnalysisGate } from '@/components/measurement/AnalysisGate';

import { HeightEditor } from './HeightEditor';

export function HeightScreen({ measurementId }: ScreenParams['Height']): ReactElement {
  const { t } = useTranslation('height');
  return (
    <AnalysisGate measurementId={measurementId} title={t('title')}>
      {(analysis, measurement) => <HeightEditor measurement={measurement} analysis={analysis} />}
    </AnalysisGate>
  );
}
