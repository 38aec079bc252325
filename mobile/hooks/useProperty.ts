import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  findCompartmentAt,
  findCompartmentById,
  type PointAssignment,
} from '@/domain/compartments';
import { areBoundsOverlapping, getBoundsAround } from '@/domain/geometry';
import type { Compartment, Position } from '@/types/api';
import type { PropertyDetails, PropertyIndexEntry } from '@/types/property';

import { useProfile } from './useProfile';
import { useRequestState, type RequestState } from './useRequestState';

function usePropertyRequest(ids: readonly string[]): RequestState {
  const { properties } = useProfile();
  const idList = ids.join();
  return useRequestState(
    useMemo(
      () => (idList ? () => Promise.all(idList.split(',').map(properties.load)) : undefined),
      [properties, idList],
    ),
  );
}

/** Loads a property from the phone, or else from the server. `errorCode` says why it is missing. */
export function useProperty(id?: string): RequestState & { property?: PropertyDetails } {
  const property = useStore(useProfile().properties.loaded, (loaded) =>
    id ? loaded[id] : undefined,
  );
  const { isLoading, errorCode = 'property_not_found', retry } = usePropertyRequest(id ? [id] : []);
  if (property || !id) return { property, isLoading: false, retry };
  return { isLoading, errorCode: isLoading ? undefined : errorCode, retry };
}

/** Returns, by ID, those of the properties that have been loaded so far. */
export function useProperties(ids: readonly string[]): ReadonlyMap<string, PropertyDetails> {
  usePropertyRequest(ids);
  return useStore(
    useProfile().properties.loaded,
    useShallow((loaded) => new Map(Object.entries(loaded).filter(([id]) => ids.includes(id)))),
  );
}

export function useCompartment(point: PointAssignment | undefined): Compartment | undefined {
  return findCompartmentById(useProperty(point?.propertyId).property, point?.compartmentId);
}

/** Returns every compartment of the stored properties near `position`. It sends no request. */
export function useStoredCompartments(
  position: Position | undefined,
  radiusM: number,
): Compartment[] {
  const { properties } = useProfile();
  const bounds = useMemo(
    () => position && getBoundsAround([position], radiusM),
    [position, radiusM],
  );
  useEffect(() => {
    if (bounds) properties.readOverlapping(bounds).catch(console.warn);
  }, [properties, bounds]);
  return useStore(
    properties.loaded,
    useShallow((loaded) =>
      Object.values(loaded)
        .filter((property) => bounds && areBoundsOverlapping(property.bounds, bounds))
        .flatMap((property) => property.compartments),
    ),
  );
}

/** Finds the compartment under `position` among the stored properties. */
export function useCompartmentAt(position?: Position): Compartment | undefined {
  const compartments = useStoredCompartments(position, 0);
  return position && findCompartmentAt(compartments, position);
}

/** Returns the searched properties, the latest first. */
export function useRecentProperties(): PropertyIndexEntry[] {
  return useStore(
    useProfile().properties.index.store,
    useShallow(({ records }) =>
      [...records.values()]
        .filter(({ searchedAt }) => searchedAt)
        .sort(({ searchedAt: first = '' }, { searchedAt: second = '' }) =>
          second.localeCompare(first),
        ),
    ),
  );
}
