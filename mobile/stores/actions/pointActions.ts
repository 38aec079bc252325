import { createTombstone, createVersion, ERASED_NAME } from '@/domain/recordVersion';
import type { StoredPoint } from '@/types/records';

import type { Profile } from '../profile';
import { deleteMeasurement } from './measurementActions';

export type PointPatch = Partial<
  Pick<StoredPoint, 'name' | 'markerNote' | 'propertyId' | 'compartmentId' | 'priceRegion'>
>;

export async function updatePoint(profile: Profile, id: string, patch: PointPatch): Promise<void> {
  const point = profile.history.getState().pointsById.get(id);
  if (!point) throw new Error(`Point ${id} does not exist.`);
  const version = createVersion(profile.services.clock.now(), point);
  await profile.points.put({ ...point, ...patch, ...version });
}

/** Deletes the point and its measurements. */
export async function deletePoint(profile: Profile, id: string): Promise<void> {
  const { measurements, pointsById } = profile.history.getState();
  const point = pointsById.get(id);
  if (!point) return;
  for (const measurement of measurements) {
    if (measurement.pointId === id) await deleteMeasurement(profile, measurement.id);
  }
  const erasedFields = { name: ERASED_NAME, markerNote: undefined };
  await profile.points.put(createTombstone(point, profile.services.clock.now(), erasedFields));
}
