import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen, pushScreen } from '@/app/navigation';
import { useDeleteMeasurement } from '@/components/measurement/useDeleteMeasurement';
import { ListCard, ListRow, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { usePoint } from '@/hooks/useRecords';
import type { StoredMeasurement } from '@/types/records';

type ResultLayoutProps = PropsWithChildren<{
  measurement: StoredMeasurement;
  headerAction?: ReactNode;
  footer?: ReactNode;
}>;

/** The header and the links that Result has in every status. */
export function ResultLayout({
  measurement,
  headerAction,
  footer,
  children,
}: ResultLayoutProps): ReactElement {
  const { id: measurementId, pointId } = measurement;
  const { t } = useTranslation(['result', 'history']);
  const { formatDateTime, formatCoordinates } = useFormat();
  const point = usePoint(pointId);
  const deleteMeasurement = useDeleteMeasurement(measurement);
  const hasVideo = Boolean(measurement.videoPath ?? measurement.videoRemoteId);

  async function deleteAndClose(): Promise<void> {
    if (await deleteMeasurement()) popScreen();
  }

  return (
    <Screen
      title={point?.name ?? ''}
      subtitle={formatDateTime(measurement.recordedAt)}
      headerAction={headerAction}
      footer={footer}
    >
      {children}
      <ListCard>
        <ListRow
          icon="trending-up-outline"
          title={t('history:openPoint')}
          subtitle={formatCoordinates(point ?? measurement)}
          onPress={() => pushScreen('PointDetail', { pointId })}
        />
        {hasVideo && (
          <ListRow
            icon="play-outline"
            title={t('links.video')}
            onPress={() => pushScreen('Video', { measurementId })}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('links.delete')}
          isDestructive
          onPress={() => void deleteAndClose()}
        />
      </ListCard>
    </Screen>
  );
}
