import type { Compartment, MeasurementPoint, Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import { containsPosition, getDistanceToEdgeM } from './geometry';

export type PointAssignment = Pick<
  MeasurementPoint,
  'propertyId' | 'compartmentId' | 'priceRegion'
>;

export type NearbyCompartment = { compartment: Compartment; distanceM: number };

export function findCompartmentById(
  property: PropertyDetails | undefined,
  compartmentId: string | undefined,
): Compartment | undefined {
  return property?.compartments.find(({ id }) => id === compartmentId);
}

export function findCompartmentAt(
  compartments: readonly Compartment[],
  position: Position,
): Compartment | undefined {
  return compartments.find(({ geometry }) => containsPosition(geometry, position));
}

/** Returns 0 for a position inside the compartment. */
export function getDistanceToCompartmentM({ geometry }: Compartment, position: Position): number {
  return containsPosition(geometry, position) ? 0 : getDistanceToEdgeM(geometry, position);
}

/** Returns the compartments within `radiusM`, nearest first. */
export function listNearbyCompartments(
  compartments: readonly Compartment[],
  position: Position,
  radiusM: number,
): NearbyCompartment[] {
  return compartments
    .map((compartment) => ({
      compartment,
      distanceM: getDistanceToCompartmentM(compartment, position),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the official data fields of a point that lies in `property`. */
export function getPointAssignment(property: PropertyDetails, position: Position): PointAssignment {
  return {
    propertyId: property.id,
    compartmentId: findCompartmentAt(property.compartments, position)?.id,
    priceRegion: property.priceRegion,
  };
}
