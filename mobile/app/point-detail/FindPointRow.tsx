import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListRow } from '@/components/ui';
import { getBearingDeg, getDistanceM } from '@/domain/geodesy';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useLocation } from '@/hooks/useLocation';
import type { StoredPoint } from '@/types/records';

/** A separate component, so that GPS fixes do not re-render the charts. */
export function FindPointRow({ point }: { point: StoredPoint }): ReactElement {
  const { t } = useTranslation('point');
  const { formatDirection } = useFormatDirection();
  const { fix } = useLocation();
  const direction =
    fix && formatDirection(getDistanceM(fix.position, point), getBearingDeg(fix.position, point));

  return (
    <ListRow
      icon="navigate"
      title={t('find.title')}
      subtitle={[direction, point.markerNote].filter(Boolean).join(' · ')}
      onPress={() => pushScreen('FindPoint', { pointId: point.id })}
    />
  );
}
