import { useTranslation } from 'react-i18next';

import { calculateValuePerHa, roundEuros } from '@/domain/valuation';
import { useFormat } from '@/hooks/useFormat';
import { usePriceLookup } from '@/hooks/usePrices';
import { useProgress } from '@/hooks/useProgress';
import { usePoint } from '@/hooks/useRecords';
import { describeFailure } from '@/locales/descriptions/serverCodes';
import type { StoredMeasurement } from '@/types/records';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns one line on a measurement's result, progress or failure. */
export function useMeasurementDetails(measurement: StoredMeasurement): string {
  const { t } = useTranslation(['history', 'common', 'result']);
  const { formatNumber, formatDecimal } = useFormat();
  const { sentBytes = 0, totalBytes, step = 'waiting' } = useProgress(measurement.id);
  const priceSet = usePriceLookup()(usePoint(measurement.pointId)?.priceRegion);
  const { status, summary, errorCode = 'unavailable' } = measurement;

  if (summary) {
    const volume = formatNumber(summary.volumeM3Ha);
    const valueEurHa = roundEuros(calculateValuePerHa(summary.species, priceSet?.prices));
    if (valueEurHa === null) return t('details.volume', { volume });
    return t('details.volumeAndValue', { volume, value: formatNumber(valueEurHa) });
  }
  if (status === 'failed')
    return measurement.isTreelessConfirmed
      ? t('details.treeless')
      : describeFailure(errorCode).title;
  if (status === 'analysing') return t(`result:steps.${step}`);
  if (status === 'uploading' && totalBytes) {
    const maxDecimals = totalBytes < 10 * BYTES_PER_MEGABYTE ? 1 : 0;
    const formatSize = (bytes: number): string =>
      formatDecimal(bytes / BYTES_PER_MEGABYTE, maxDecimals);
    return t('details.uploaded', { sent: formatSize(sentBytes), total: formatSize(totalBytes) });
  }
  return `${measurement.coverageDeg}°`;
}
