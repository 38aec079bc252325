import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenParams } from '@/app/navigation';
import { AnalysisGate } from '@/components/measurement/AnalysisGate';

import { TreeEditor } from './TreeEditor';

export function CountedTreesScreen({ measurementId }: ScreenParams['CountedTrees']): ReactElement {
  const { t } = useTranslation('trees');
  return (
    <AnalysisGate measurementId={measurementId} title={t('title')}>
      {(analysis) => <TreeEditor measurementId={measurementId} analysis={analysis} />}
    </AnalysisGate>
  );
}
