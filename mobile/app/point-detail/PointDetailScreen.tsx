import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/app/navigation';
import type { ScreenParams } from '@/app/navigation/routes';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { MeasurementRow } from '@/components/measurement/MeasurementRow';
import { DeletedPointScreen } from '@/components/point/DeletedPointScreen';
import { PointEditorSheet } from '@/components/point/PointEditorSheet';
import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  requestConfirmation,
  Screen,
  SectionTitle,
  showToast,
} from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useFormat } from '@/hooks/useFormat';
import { useOfferDeletionNote } from '@/hooks/useOfferDeletionNote';
import { useMeasurements, usePoint } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';

import { FindPointRow } from './FindPointRow';
import { TrendSection } from './TrendSection';

/** Older measurements are left to History, whose list is virtualized. */
const MAX_LISTED_MEASUREMENTS = 12;

export function PointDetailScreen({ pointId }: ScreenParams['PointDetail']): ReactElement {
  const { t } = useTranslation(['point', 'common']);
  const { formatCoordinates } = useFormat();
  const { deletePoint } = useActions();
  const save = useSave();
  const startRecording = useStartRecording();
  const point = usePoint(pointId);
  const measurements = useMeasurements(pointId);
  const offerNote = useOfferDeletionNote(measurements.map(({ id }) => id));
  const [isEditing, setIsEditing] = useState(false);
  const count = measurements.length;

  async function confirmDeletion(name: string): Promise<void> {
    const message = count === 0 ? t('deletion.noMeasurements') : t('deletion.message', { count });
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name }),
      message: [message, offerNote].filter(Boolean).join(' '),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(deletePoint(pointId)))) {
      // The screens below may show measurements that were deleted with the point.
      openTab('History', {});
      showToast({ message: t('deletion.done'), tone: 'success' });
    }
  }

  if (!point) return <DeletedPointScreen />;
  return (
    <Screen
      title={point.name}
      subtitle={formatCoordinates(point)}
      headerAction={
        <IconButton icon="pencil" label={t('editor.title')} onPress={() => setIsEditing(true)} />
      }
      footer={
        <Button
          icon="videocam"
          label={t('measureAgain')}
          onPress={() => startRecording({ pointId })}
        />
      }
    >
      <TrendSection measurements={measurements} />
      <ListCard>
        <FindPointRow point={point} />
        <ListRow
          icon="map-outline"
          title={t('showOnMap')}
          onPress={() => openTab('Map', { pointId })}
        />
      </ListCard>
      {count > 0 && <SectionTitle title={t('measurements')} />}
      {measurements.slice(0, MAX_LISTED_MEASUREMENTS).map(({ id }) => (
        <MeasurementRow key={id} measurementId={id} />
      ))}
      <ListCard>
        {count > MAX_LISTED_MEASUREMENTS && (
          <ListRow
            icon="time-outline"
            title={t('showAll', { total: count })}
            onPress={() => openTab('History', { pointId })}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('deletion.action')}
          isDestructive
          onPress={() => confirmDeletion(point.name)}
        />
      </ListCard>
      {isEditing && <PointEditorSheet point={point} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
