import type { Position } from '@/types/api';

import { normalizeDeg, toDegrees, toRadians } from './angles';

const EARTH_RADIUS_M = 6_371_009;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial bearing, clockwise from true north. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeDeg(toDegrees(Math.atan2(east, north)));
}
