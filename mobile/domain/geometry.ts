import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { MultiPolygon, Position } from '@/types/api';

import { toRadians } from './angles';

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export type PlanePoint = { x: number; y: number };

export type LocalProjection = {
  project: (position: Position) => PlanePoint;
  unproject: (point: PlanePoint) => Position;
};

export type Bounds = { south: number; west: number; north: number; east: number };

/** One degree of arc at Finnish latitudes, correct to 0.2% along either axis. */
const METRES_PER_DEGREE = 111_530;

/** Returns an equirectangular projection, which suits distances of a few kilometres. */
export function createLocalProjection(origin: Position): LocalProjection {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(toRadians(origin.lat));
  return {
    project: ({ lat, lon }) => ({
      x: (lon - origin.lon) * metresPerDegreeEast,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: origin.lon + x / metresPerDegreeEast,
    }),
  };
}

/** Returns each polygon as its rings: the outline first, then the holes. */
export function listPolygons(geometry: MultiPolygon): Position[][][] {
  return geometry.coordinates.map((rings) =>
    rings.map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon }))),
  );
}

export function listVertices(geometry: MultiPolygon): Position[] {
  return listPolygons(geometry).flat(2);
}

/** `positions` must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the bounds of `positions`, extended by `marginM` on every side. */
export function getBoundsAround(positions: readonly Position[], marginM: number): Bounds {
  const { south, west, north, east } = getBounds(positions);
  return getBounds([
    createLocalProjection({ lat: south, lon: west }).unproject({ x: -marginM, y: -marginM }),
    createLocalProjection({ lat: north, lon: east }).unproject({ x: marginM, y: marginM }),
  ]);
}

export function areBoundsOverlapping(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}

/** A position in a hole is outside. */
export function containsPosition(geometry: MultiPolygon, { lat, lon }: Position): boolean {
  return booleanPointInPolygon([lon, lat], geometry);
}

/** Returns the planar distance to the nearest outline or hole, from inside or outside. */
export function getDistanceToEdgeM(geometry: MultiPolygon, position: Position): number {
  return listEdgesAround(geometry, position).reduce(
    (minimum, edge) => Math.min(minimum, getDistanceFromOrigin(edge)),
    Infinity,
  );
}

type Edge = [start: PlanePoint, end: PlanePoint];

function listEdgesAround(geometry: MultiPolygon, origin: Position): Edge[] {
  const { project } = createLocalProjection(origin);
  const edges: Edge[] = [];
  for (const ring of listPolygons(geometry).flat()) {
    let previous: PlanePoint | undefined;
    for (const point of ring.map(project)) {
      if (previous) edges.push([previous, point]);
      previous = point;
    }
  }
  return edges;
}

function getDistanceFromOrigin([start, end]: Edge): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength && -(start.x * deltaX + start.y * deltaY) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}
