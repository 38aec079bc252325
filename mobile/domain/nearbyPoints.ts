import type { Position } from '@/types/api';

import { getBearingDeg, getDistanceM } from './geodesy';

/** A saved point can be measured again from within this distance. */
export const NEARBY_RADIUS_M = 50;
/** A saved point this close is preselected, so that its trend is not split by accident. */
export const SAME_POINT_RADIUS_M = 15;

export type NearbyPoint<Point> = { point: Point; distanceM: number; bearingDeg: number };

/** Returns the points within `NEARBY_RADIUS_M` of `position`, nearest first. */
export function findNearbyPoints<Point extends Position>(
  points: readonly Point[],
  position: Position,
): NearbyPoint<Point>[] {
  return points
    .map((point) => ({ point, distanceM: getDistanceM(position, point) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .map((nearby) => ({ ...nearby, bearingDeg: getBearingDeg(position, nearby.point) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the nearest point within `SAME_POINT_RADIUS_M` of `position`. */
export function findSamePoint<Point extends Position>(
  points: readonly Point[],
  position: Position,
): Point | undefined {
  const [nearest] = findNearbyPoints(points, position);
  return nearest && nearest.distanceM <= SAME_POINT_RADIUS_M ? nearest.point : undefined;
}

/** Whether a point is beyond `NEARBY_RADIUS_M` even when the fix is off by its whole `accuracyM`. */
export function isOutOfRange(distanceM: number, accuracyM: number): boolean {
  return distanceM - accuracyM > NEARBY_RADIUS_M;
}
