import { chooseSaleStandId } from '@/domain/stand/membership';

import { useMeasurement, useOffers, usePoint, useStands } from './useRecords';

/** Returns the ID of the stand whose sale estimate opens from a measurement. */
export function useSaleStandId(measurementId: string): string {
  const point = usePoint(useMeasurement(measurementId)?.pointId);
  return chooseSaleStandId(measurementId, point, { stands: useStands(), offers: useOffers() });
}
