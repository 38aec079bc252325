import type { ReactElement } from 'react';

import type { ScreenParams } from '@/app/navigation';
import { MissingMeasurement } from '@/components/measurement/MissingMeasurement';
import { useMeasurement } from '@/hooks/useRecords';

import { FailedResult } from './FailedResult';
import { FinishedResult } from './FinishedResult';
import { PendingResult } from './PendingResult';
import { TreelessResult } from './TreelessResult';

export function ResultScreen({ measurementId }: ScreenParams['Result']): ReactElement {
  const measurement = useMeasurement(measurementId);
  if (!measurement) return <MissingMeasurement />;
  if (measurement.summary)
    return <FinishedResult measurement={measurement} summary={measurement.summary} />;
  if (measurement.status !== 'failed') return <PendingResult measurement={measurement} />;
  if (measurement.isTreelessConfirmed) return <TreelessResult measurement={measurement} />;
  return <FailedResult measurement={measurement} />;
}
