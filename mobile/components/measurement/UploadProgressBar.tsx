import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui';
import { useProgress } from '@/hooks/useProgress';

type UploadProgressBarProps = { measurementId: string; color?: string };

export function UploadProgressBar({ measurementId, color }: UploadProgressBarProps): ReactElement {
  const { t } = useTranslation('result');
  const { sentBytes = 0, totalBytes } = useProgress(measurementId);
  return (
    <ProgressBar
      label={t('steps.uploading')}
      fraction={totalBytes ? sentBytes / totalBytes : 0}
      color={color}
      height={6}
    />
  );
}
