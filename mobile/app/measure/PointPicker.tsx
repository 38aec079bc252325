import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { NearbyPoint } from '@/domain/nearbyPoints';
import { useFormat } from '@/hooks/useFormat';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useMeasurements } from '@/hooks/useRecords';
import type { Position } from '@/types/api';
import type { StoredPoint } from '@/types/records';

type SavedPointRowProps = {
  nearbyPoint: NearbyPoint<StoredPoint>;
  isChecked: boolean;
  onPress: () => void;
};

function SavedPointRow({ nearbyPoint, ...rowProps }: SavedPointRowProps): ReactElement {
  const { formatMonth } = useFormat();
  const { formatDirection } = useFormatDirection();
  const { point, distanceM, bearingDeg } = nearbyPoint;
  const [latest] = useMeasurements(point.id);
  const direction = formatDirection(distanceM, bearingDeg);

  return (
    <ListRow
      icon="location-outline"
      title={point.name}
      subtitle={latest ? `${direction} · ${formatMonth(latest.recordedAt)}` : direction}
      {...rowProps}
    />
  );
}

type PointPickerProps = {
  position: Position;
  nearbyPoints: readonly NearbyPoint<StoredPoint>[];
  /** Undefined selects a new point at `position`. */
  selectedPointId: string | undefined;
  onSelect: (pointId: string | undefined) => void;
};

export function PointPicker({
  position,
  nearbyPoints,
  selectedPointId,
  onSelect,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation('measure');
  const { formatCoordinates } = useFormat();

  return (
    <ListCard>
      <ListRow
        icon="add"
        title={t('picker.newPoint')}
        subtitle={formatCoordinates(position)}
        isChecked={selectedPointId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {nearbyPoints.map((nearbyPoint) => (
        <SavedPointRow
          key={nearbyPoint.point.id}
          nearbyPoint={nearbyPoint}
          isChecked={nearbyPoint.point.id === selectedPointId}
          onPress={() => onSelect(nearbyPoint.point.id)}
        />
      ))}
    </ListCard>
  );
}
