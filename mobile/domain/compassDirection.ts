const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof DIRECTIONS)[number];

/** Returns the nearest of the eight compass points. `bearingDeg` may be negative or over 360. */
export function getCompassDirection(bearingDeg: number): CompassDirection {
  const index = Math.round((bearingDeg / 360) * DIRECTIONS.length) % DIRECTIONS.length;
  return DIRECTIONS.at(index) ?? 'north';
}
