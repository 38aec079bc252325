import { useCallback, useMemo } from 'react';

import { listNearbyCompartments, type NearbyCompartment } from '@/domain/compartments';
import { useProfile } from '@/hooks/useProfile';
import { useStoredCompartments } from '@/hooks/useProperty';
import { useRequestState, type RequestState } from '@/hooks/useRequestState';
import type { Compartment } from '@/types/api';
import type { StoredPoint } from '@/types/records';

/** GPS errs by up to 12 m under canopy, and a 30 cm tree counts from 15 m away. */
const BORDER_RADIUS_M = { min: 20, max: 100 };

type CompartmentChoice = RequestState & {
  /** The point's own compartment, or else the one under it. */
  selected?: Compartment;
  /** The compartments that the point may be in, nearest first. */
  options: NearbyCompartment[];
};

export function useCompartmentChoice(
  point: StoredPoint,
  gpsAccuracyM: number | null,
): CompartmentChoice {
  const { properties } = useProfile();
  const { lat, lon } = point;
  const request = useRequestState(
    useCallback(() => properties.loadAt({ lat, lon }), [properties, lat, lon]),
  );
  const compartments = useStoredCompartments(point, BORDER_RADIUS_M.max);

  const choice = useMemo(() => {
    const radiusM = Math.max(gpsAccuracyM ?? 0, BORDER_RADIUS_M.min);
    const assigned = compartments.find(
      ({ id, propertyId }) => id === point.compartmentId && propertyId === point.propertyId,
    );
    const options = listNearbyCompartments(compartments, point, BORDER_RADIUS_M.max).filter(
      ({ compartment, distanceM }) => distanceM <= radiusM || compartment === assigned,
    );
    return {
      options,
      selected: assigned ?? options.find(({ distanceM }) => distanceM === 0)?.compartment,
    };
  }, [compartments, point, gpsAccuracyM]);

  // An earlier look-up that found no property stays valid offline.
  const isKnownToLackData = point.priceRegion !== undefined && point.propertyId === undefined;
  return { ...request, ...choice, errorCode: isKnownToLackData ? undefined : request.errorCode };
}
