import type { Compartment } from '@/types/api';

/** What a stand ID refers to. Two devices derive the same ID for the same stand. */
export type StandReference =
  | { kind: 'compartment'; propertyId: string; compartmentId: string }
  | { kind: 'measurement'; measurementId: string }
  | { kind: 'group' };

export function getCompartmentStandId(compartment: Pick<Compartment, 'propertyId' | 'id'>): string {
  return `compartment:${compartment.propertyId}:${compartment.id}`;
}

export function getMeasurementStandId(measurementId: string): string {
  return `measurement:${measurementId}`;
}

export function getGroupStandId(uuid: string): string {
  return `group:${uuid}`;
}

export function parseStandId(standId: string): StandReference {
  const [kind, id = '', ...rest] = standId.split(':');
  if (kind === 'compartment') return { kind, propertyId: id, compartmentId: rest.join(':') };
  if (kind === 'measurement') return { kind, measurementId: id };
  return { kind: 'group' };
}
