import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useOfferDeletionNote } from '@/hooks/useOfferDeletionNote';
import { usePoint } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import type { StoredMeasurement } from '@/types/records';

/** Returns a function that asks before deleting, and resolves to whether the measurement is gone. */
export function useDeleteMeasurement({
  id,
  pointId,
  recordedAt,
}: StoredMeasurement): () => Promise<boolean> {
  const { t } = useTranslation(['history', 'common']);
  const { formatDate } = useFormat();
  const { deleteMeasurement } = useActions();
  const point = usePoint(pointId);
  const offerNote = useOfferDeletionNote([id]);
  const save = useSave();

  return async () => {
    const message = t('delete.message', { point: point?.name, date: formatDate(recordedAt) });
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: [message, offerNote].filter(Boolean).join(' '),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    return isConfirmed && save(deleteMeasurement(id));
  };
}
