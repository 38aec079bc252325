import { normalizeDeg } from './angles';
import { SAME_POINT_RADIUS_M } from './nearbyPoints';
import { getFacingDeg, type Orientation } from './orientation';

/** Magnetic north is about 8–15° east of true north in Finland. */
const MAGNETIC_DECLINATION_DEG = 11;
/** The saved position has its own GPS error, at least this much under a canopy. */
const MIN_ARRIVAL_RADIUS_M = 5;

/** Returns the clockwise angle from the direction that the user faces to a true bearing. */
export function getRelativeBearingDeg(orientation: Orientation, bearingDeg: number): number {
  return normalizeDeg(bearingDeg - getFacingDeg(orientation) - MAGNETIC_DECLINATION_DEG);
}

/** Whether the point is so close that GPS can no longer tell its direction. */
export function hasArrived(distanceM: number, accuracyM: number): boolean {
  return distanceM <= Math.min(Math.max(accuracyM, MIN_ARRIVAL_RADIUS_M), SAME_POINT_RADIUS_M);
}
