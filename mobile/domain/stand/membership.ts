import { groupBy } from '@/domain/aggregation';
import type { Offer, Stand } from '@/types/api';
import type { StoredMeasurement, StoredPoint } from '@/types/records';

import type { PointHistory } from './plots';
import { getCompartmentStandId, getMeasurementStandId, parseStandId } from './standId';

export type StandRecords = {
  points: readonly StoredPoint[];
  /** Newest first. */
  measurements: readonly StoredMeasurement[];
  stands: readonly Stand[];
};

/** Returns the points of a stand, oldest first. */
export type MemberLookup = (standId: string) => PointHistory[];

function findCompartmentStandId(point: StoredPoint): string | undefined {
  const { propertyId, compartmentId } = point;
  if (!propertyId || !compartmentId) return undefined;
  return getCompartmentStandId({ propertyId, id: compartmentId });
}

/** Indexes the records once, so that a property's compartments are looked up in linear time. */
export function createMemberLookup({ points, measurements, stands }: StandRecords): MemberLookup {
  const measurementsByPoint = groupBy(measurements, ({ pointId }) => pointId);
  const histories = points.map((point) => ({
    point,
    measurements: measurementsByPoint.get(point.id) ?? [],
  }));
  const historiesByCompartment = groupBy(histories, ({ point }) => findCompartmentStandId(point));

  function listMembers(standId: string): PointHistory[] {
    const reference = parseStandId(standId);
    switch (reference.kind) {
      case 'compartment':
        return historiesByCompartment.get(standId) ?? [];
      case 'group': {
        const pointIds = new Set(stands.find(({ id }) => id === standId)?.pointIds);
        return histories.filter(({ point }) => pointIds.has(point.id));
      }
      case 'measurement': {
        const measurement = measurements.find(({ id }) => id === reference.measurementId);
        const point = points.find(({ id }) => id === measurement?.pointId);
        return measurement && point ? [{ point, measurements: [measurement] }] : [];
      }
    }
  }

  return (standId) =>
    listMembers(standId).sort(
      (a, b) => Date.parse(a.point.createdAt) - Date.parse(b.point.createdAt),
    );
}

/**
 * Returns the stand that a measurement is sold with: its point's group, else its compartment,
 * else the measurement alone. Offers entered for the measurement alone keep it separate.
 */
export function chooseSaleStandId(
  measurementId: string,
  point: StoredPoint | undefined,
  { stands, offers }: { stands: readonly Stand[]; offers: readonly Offer[] },
): string {
  const ownStandId = getMeasurementStandId(measurementId);
  if (!point || offers.some(({ standId }) => standId === ownStandId)) return ownStandId;
  const group = stands.find(({ pointIds }) => pointIds.includes(point.id));
  return group?.id ?? findCompartmentStandId(point) ?? ownStandId;
}

/** Returns the user's groups, the compartments that have points, and the stands with offers. */
export function listStandIds(
  points: readonly StoredPoint[],
  stands: readonly Stand[],
  offers: readonly Offer[],
): string[] {
  return [
    ...new Set([
      ...stands.map(({ id }) => id).filter((id) => parseStandId(id).kind === 'group'),
      ...points.flatMap((point) => findCompartmentStandId(point) ?? []),
      ...offers.map(({ standId }) => standId),
    ]),
  ];
}
