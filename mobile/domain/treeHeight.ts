import type { Correction, TreeObservation } from '@/types/api';

import { toRadians } from './angles';

export const MIN_HEIGHT_M = 2;
export const MAX_HEIGHT_M = 50;
export const MIN_SIGHTING_DISTANCE_M = 3;
export const MAX_SIGHTING_DISTANCE_M = 60;
/** Above this elevation, an aiming error of 1° changes the height by more than 4%. */
const MAX_TOP_ELEVATION_DEG = 60;

export type UserHeight = Pick<Correction, 'meanHeightM' | 'measuredTree'>;

export type SightingAngles = { baseElevationDeg: number; topElevationDeg: number };

export type Sighting = SightingAngles & {
  /** The horizontal distance from the phone to the trunk. */
  distanceM: number;
};

export type SightingProblem = 'topBelowBase' | 'tooClose' | 'outOfRange';

/** Returns the height to 0.1 m. It holds on a slope too, where the base can be above the phone. */
export function calculateTreeHeightM(sighting: Sighting): number {
  const { distanceM, baseElevationDeg, topElevationDeg } = sighting;
  const slopeDifference =
    Math.tan(toRadians(topElevationDeg)) - Math.tan(toRadians(baseElevationDeg));
  return Math.round(distanceM * slopeDifference * 10) / 10;
}

export function findSightingProblem(sighting: Sighting): SightingProblem | undefined {
  if (sighting.topElevationDeg <= sighting.baseElevationDeg) return 'topBelowBase';
  if (sighting.topElevationDeg > MAX_TOP_ELEVATION_DEG) return 'tooClose';
  const heightM = calculateTreeHeightM(sighting);
  return heightM < MIN_HEIGHT_M || heightM > MAX_HEIGHT_M ? 'outOfRange' : undefined;
}

/**
 * Returns the tree that foresters measure for a plot's height: the counted tree of the most common
 * species with the median diameter.
 */
export function findMedianTree(
  countedTrees: readonly TreeObservation[],
): TreeObservation | undefined {
  const [mainSpeciesTrees = []] = countedTrees
    .map(({ species }) => countedTrees.filter((tree) => tree.species === species))
    .sort((first, second) => second.length - first.length);
  mainSpeciesTrees.sort((first, second) => first.dbhCm - second.dbhCm);
  return mainSpeciesTrees[Math.floor(mainSpeciesTrees.length / 2)];
}
