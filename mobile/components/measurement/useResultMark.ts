import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { AnalysisSummary } from '@/types/records';

/** Returns the props of the `Tag` that marks a result as edited or as waiting for recalculation. */
export function useResultMark({
  isEdited,
  isAwaitingRecalculation,
}: AnalysisSummary): { label: string; tone: Tone; icon: IconName } | undefined {
  const { t } = useTranslation();
  if (isAwaitingRecalculation)
    return { label: t('marks.awaitingRecalculation'), tone: 'warning', icon: 'time-outline' };
  return isEdited
    ? { label: t('marks.edited'), tone: 'neutral', icon: 'create-outline' }
    : undefined;
}
