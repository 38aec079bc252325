import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ForestMap } from '@/components/map/ForestMap';
import { Screen } from '@/components/ui';
import { getBounds, listVertices } from '@/domain/geometry';
import { planSpots } from '@/domain/stand/spotPlan';
import type { StandDetails } from '@/domain/stand/standInfo';
import { describeStand } from '@/locales/descriptions/stand';
import type { Compartment } from '@/types/api';

import { SpotPanel } from './SpotPanel';

export function SpotMap({
  stand,
  compartment,
}: {
  stand: StandDetails;
  compartment: Compartment;
}): ReactElement {
  const { t } = useTranslation('stand');
  const { geometry } = compartment;
  const plan = useMemo(() => planSpots(stand, geometry), [stand, geometry]);
  const focus = useMemo(() => getBounds(listVertices(geometry)), [geometry]);
  const [selectedIndex, setSelectedIndex] = useState<number>();

  const pins = [
    ...plan.visitedPoints.map((point) => ({
      id: point.id,
      position: point,
      name: point.name,
      onPress: () => pushScreen('PointDetail', { pointId: point.id }),
    })),
    ...plan.spots.map((position, index) => ({
      id: `spot-${index}`,
      position,
      name: t('spots.spot', { number: index + 1, total: plan.spots.length }),
      number: index + 1,
      onPress: () => setSelectedIndex(index),
    })),
  ];

  return (
    <Screen
      title={t('spots.title')}
      subtitle={describeStand(stand)}
      isScrollable={false}
      footer={<SpotPanel compartment={compartment} plan={plan} selectedIndex={selectedIndex} />}
    >
      <ForestMap
        property={stand.properties[0]}
        selectedCompartmentId={compartment.id}
        focus={focus}
        pins={pins}
      />
    </Screen>
  );
}
