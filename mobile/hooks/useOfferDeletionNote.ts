import { useTranslation } from 'react-i18next';

import { getMeasurementStandId } from '@/domain/stand/standId';

import { useOffers } from './useRecords';

/** Returns a sentence on the offers that would be deleted with the measurements, if any. */
export function useOfferDeletionNote(measurementIds: readonly string[]): string | undefined {
  const { t } = useTranslation('history');
  const standIds = measurementIds.map(getMeasurementStandId);
  const count = useOffers().filter(({ standId }) => standIds.includes(standId)).length;
  return count > 0 ? t('delete.offers', { count }) : undefined;
}
