import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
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
  const save = useSave();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message', { point: point?.name, date: formatDate(recordedAt) }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    return isConfirmed && save(deleteMeasurement(id));
  };
}
