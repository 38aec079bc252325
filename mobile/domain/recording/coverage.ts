import { FULL_TURN_DEG, getAngleDifferenceDeg, normalizeDeg } from '@/domain/angles';

/** One flag for each 1° heading sector, clockwise from north. */
export type Coverage = readonly boolean[];

export const EMPTY_COVERAGE: Coverage = new Array<boolean>(FULL_TURN_DEG).fill(false);

/**
 * Marks the sectors on the shorter arc between two headings. Returns `coverage` itself when the
 * arc adds no sector.
 */
export function addArc(coverage: Coverage, fromDeg: number, toDeg: number): Coverage {
  const [startDeg, endDeg] =
    getAngleDifferenceDeg(Math.floor(fromDeg), Math.floor(toDeg)) >= 0
      ? [Math.floor(fromDeg), Math.floor(toDeg)]
      : [Math.floor(toDeg), Math.floor(fromDeg)];
  const sectors = Array.from({ length: normalizeDeg(endDeg - startDeg) + 1 }, (_, offset) =>
    normalizeDeg(startDeg + offset),
  );
  if (sectors.every((sector) => coverage[sector])) return coverage;
  return coverage.map((isCovered, sector) => isCovered || sectors.includes(sector));
}

export function getCoverageDeg(coverage: Coverage): number {
  return coverage.filter(Boolean).length;
}
