import {
  findCompartmentById,
  getPointAssignment,
  type PointAssignment,
} from '@/domain/compartments';
import { createDerivedVersion } from '@/domain/recordVersion';
import type { StoredPoint } from '@/types/records';

import { NATIONAL_REGION } from '../priceCache';
import type { Profile } from '../profile';
import { processEach } from './processEach';

/** The price region records that the point has been looked up. */
const NO_PROPERTY: PointAssignment = {
  propertyId: undefined,
  compartmentId: undefined,
  priceRegion: NATIONAL_REGION,
};

const MAX_REASSIGNMENT_AGE_MS = 5 * 60_000;

/**
 * Only a copy that has just been fetched can show that a compartment is gone. Otherwise two synced
 * phones with different copies would reassign the point in turns.
 */
function hasOutdatedCompartment({ properties, services }: Profile, point: StoredPoint): boolean {
  if (!point.propertyId) return false;
  const property = properties.loaded.getState()[point.propertyId];
  const storedAt = properties.index.get(point.propertyId)?.storedAt;
  if (!property || !storedAt) return false;
  const ageMs = services.clock.now().getTime() - Date.parse(storedAt);
  return ageMs < MAX_REASSIGNMENT_AGE_MS && !findCompartmentById(property, point.compartmentId);
}

async function assignPoint(profile: Profile, point: StoredPoint): Promise<void> {
  const property = await profile.properties.loadAt(point);
  const assignment = property ? getPointAssignment(property, point) : NO_PROPERTY;
  const isUnchanged =
    point.propertyId === assignment.propertyId && point.compartmentId === assignment.compartmentId;
  if (point.priceRegion && isUnchanged) return;
  await profile.runExclusive(async () => {
    // A point that changed during the request is left to the run that its change started.
    if (profile.points.get(point.id) !== point) return;
    await profile.points.put({ ...point, ...assignment, ...createDerivedVersion(point) });
  });
}

/** Gives each point its property, compartment and price region, and keeps the property offline. */
export async function assignPoints(profile: Profile): Promise<void> {
  const { properties } = profile;
  const points = profile.points.list().filter((point) => !point.deleted);
  await processEach(
    points.filter((point) => !point.priceRegion || hasOutdatedCompartment(profile, point)),
    (point) => assignPoint(profile, point),
  );
  await processEach(new Set(points.flatMap((point) => point.propertyId ?? [])), async (id) => {
    if (!properties.index.get(id)) await properties.load(id);
  });
}
