import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard, Text } from '@/components/ui';
import { getBearingDeg, getDistanceM } from '@/domain/geodesy';
import { hasArrived } from '@/domain/wayfinding';
import { useFormat } from '@/hooks/useFormat';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useHasCompass } from '@/hooks/useOrientation';
import type { LocationFix } from '@/services/location/types';
import type { Position } from '@/types/api';

import { DirectionDial } from './DirectionDial';

type DirectionCardProps = { fix: LocationFix; destination: Position };

export function DirectionCard({ fix, destination }: DirectionCardProps): ReactElement {
  const { t } = useTranslation(['point', 'measure']);
  const { formatNumber } = useFormat();
  const { formatDirection } = useFormatDirection();
  const hasCompass = useHasCompass();
  const distanceM = getDistanceM(fix.position, destination);
  const bearingDeg = getBearingDeg(fix.position, destination);
  const isAtPoint = hasArrived(distanceM, fix.accuracyM);
  const instruction = hasCompass === false ? t('find.noCompass') : t('find.followArrow');

  return (
    <SummaryCard>
      <DirectionDial bearingDeg={isAtPoint ? undefined : bearingDeg} />
      <View accessible>
        <Text variant="title" align="center">
          {isAtPoint ? t('find.arrived') : formatDirection(distanceM, bearingDeg)}
        </Text>
        <Text align="center">{isAtPoint ? t('find.lookForMarker') : instruction}</Text>
        <Text variant="caption" color="secondary" align="center">
          {isAtPoint && `${formatDirection(distanceM, bearingDeg)} · `}
          {t('measure:gps.accuracy', { accuracy: formatNumber(fix.accuracyM) })}
        </Text>
      </View>
    </SummaryCard>
  );
}
