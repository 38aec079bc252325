import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMeasureHere } from '@/app/map/useMeasureHere';
import { Button, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getBearingDeg, getDistanceM } from '@/domain/geodesy';
import type { SpotPlan } from '@/domain/stand/spotPlan';
import { useFormatDirection } from '@/hooks/useFormatDirection';
import { useLocation } from '@/hooks/useLocation';
import { joinFacts } from '@/locales/descriptions/quantities';
import type { Compartment } from '@/types/api';

/** GPS under a canopy cannot guide any closer. */
const ARRIVAL_RADIUS_M = 5;

type SpotPanelProps = {
  compartment: Compartment;
  plan: SpotPlan;
  /** The spot to guide to. The nearest one by default. */
  selectedIndex: number | undefined;
};

export function SpotPanel({
  compartment,
  plan: { spots, emptyReason },
  selectedIndex,
}: SpotPanelProps): ReactElement {
  const { t } = useTranslation('stand');
  const { formatDirection } = useFormatDirection();
  const position = useLocation().fix?.position;
  const { isLocating, measureHere } = useMeasureHere(compartment);

  function getTitle(): string {
    if (spots.length === 0) return t(`spots.${emptyReason}Title`);
    if (!position) return t('spots.count', { count: spots.length });
    const routes = spots.map((spot, index) => ({
      index,
      distanceM: getDistanceM(position, spot),
      bearingDeg: getBearingDeg(position, spot),
    }));
    const { index, distanceM, bearingDeg } =
      routes.find((route) => route.index === selectedIndex) ??
      routes.reduce((nearest, route) => (route.distanceM < nearest.distanceM ? route : nearest));
    return joinFacts(
      t('spots.spot', { number: index + 1, total: spots.length }),
      distanceM <= ARRIVAL_RADIUS_M ? t('spots.arrived') : formatDirection(distanceM, bearingDeg),
    );
  }

  return (
    <>
      <View style={styles.texts}>
        <Text variant="section" isHeader>
          {getTitle()}
        </Text>
        <Text color="secondary">
          {t(spots.length > 0 ? 'spots.hint' : `spots.${emptyReason}Message`)}
        </Text>
      </View>
      <Button
        icon="videocam"
        label={t('spots.measure')}
        variant={spots.length > 0 ? 'primary' : 'secondary'}
        isLoading={isLocating}
        onPress={measureHere}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingVertical: spacing.xs },
});
