import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { StoredMeasurement } from '@/types/records';

type EditState = Partial<
  Pick<StoredMeasurement, 'isEdited' | 'isAwaitingRecalculation' | 'rejectedInput'>
>;

/** Returns the props of the `Tag` that shows the state of a result's edits. */
export function useResultMark({
  isEdited,
  isAwaitingRecalculation,
  rejectedInput,
}: EditState): { label: string; tone: Tone; icon: IconName } | undefined {
  const { t } = useTranslation();
  if (rejectedInput)
    return { label: t('marks.rejected'), tone: 'danger', icon: 'alert-circle-outline' };
  if (isAwaitingRecalculation)
    return { label: t('marks.awaitingRecalculation'), tone: 'warning', icon: 'time-outline' };
  return isEdited
    ? { label: t('marks.edited'), tone: 'neutral', icon: 'create-outline' }
    : undefined;
}
