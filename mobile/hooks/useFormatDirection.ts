import { useTranslation } from 'react-i18next';

import { getCompassDirection } from '@/domain/compassDirection';

import { useFormat } from './useFormat';

type DirectionFormatter = {
  /** "12 m", or "2.4 km" from 1000 m. */
  formatDistance: (distanceM: number) => string;
  /** "12 m north-east". */
  formatDirection: (distanceM: number, bearingDeg: number) => string;
};

export function useFormatDirection(): DirectionFormatter {
  const { t } = useTranslation();
  const { formatNumber, formatDecimal } = useFormat();

  const formatDistance = (distanceM: number): string =>
    distanceM < 1000
      ? `${formatNumber(distanceM)}\u00A0m`
      : `${formatDecimal(distanceM / 1000)}\u00A0km`;

  return {
    formatDistance,
    formatDirection: (distanceM, bearingDeg) =>
      Math.round(distanceM) === 0
        ? formatDistance(0)
        : `${formatDistance(distanceM)} ${t(`directions.${getCompassDirection(bearingDeg)}`)}`,
  };
}
