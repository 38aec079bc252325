import {
  findCompartmentById,
  getPointAssignment,
  type PointAssignment,
} from '@/domain/compartments';
import type { StoredPoint } from '@/types/records';

import { updatePoint } from '../actions/pointActions';
import { NATIONAL_REGION } from '../priceCache';
import type { Profile } from '../profile';
import { processEach } from './processEach';

/** The price region records that the point has been looked up. */
const NO_PROPERTY: PointAssignment = {
  propertyId: undefined,
  compartmentId: undefined,
  priceRegion: NATIONAL_REGION,
};

/**
 * Only a copy stored after the point's last change can show that its compartment is gone. Otherwise
 * two synced phones with different copies would reassign the point in turns.
 */
function hasOutdatedCompartment({ properties }: Profile, point: StoredPoint): boolean {
  if (!point.propertyId) return false;
  const property = properties.loaded.getState()[point.propertyId];
  const storedAt = properties.index.get(point.propertyId)?.storedAt;
  if (!property || !storedAt || Date.parse(storedAt) <= Date.parse(point.updatedAt)) return false;
  return !findCompartmentById(property, point.compartmentId);
}

async function assignPoint(profile: Profile, point: StoredPoint): Promise<void> {
  const property = await profile.properties.loadAt(point);
  const assignment = property ? getPointAssignment(property, point) : NO_PROPERTY;
  const isUnchanged =
    point.propertyId === assignment.propertyId && point.compartmentId === assignment.compartmentId;
  if (point.priceRegion && isUnchanged) return;
  await profile.runExclusive(async () => {
    // A point that changed during the request is left to the run that its change started.
    if (profile.points.get(point.id) === point) await updatePoint(profile, point.id, assignment);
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
