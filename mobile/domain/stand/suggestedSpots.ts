import { groupBy, sumBy } from '@/domain/aggregation';
import {
  containsPosition,
  createLocalProjection,
  getBounds,
  getBoundsCenter,
  getDistanceToEdgeM,
  listPolygons,
  listVertices,
  type LocalProjection,
  type PlanePoint,
} from '@/domain/geometry';
import type { MultiPolygon, Position } from '@/types/api';

/** A 40 cm tree is counted out to 20 m, so a plot this far in holds no neighbouring stand's trees. */
export const EDGE_CLEARANCE_M = 20;
/** Closer plots would count mostly the same trees. */
export const MIN_SPOT_SPACING_M = 20;
const MAX_SPOT_COUNT = 20;
const GRID_CELL_COUNT = 900;
/** In a narrow stand, the share of the greatest clearance that a spot must still have. */
const NARROW_CLEARANCE_FRACTION = 0.6;
const RELAXATION_ITERATION_COUNT = 12;

function getPlaneDistance(a: PlanePoint, b: PlanePoint): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

function getNearestDistance(points: readonly PlanePoint[], target: PlanePoint): number {
  return Math.min(...points.map((point) => getPlaneDistance(point, target)));
}

/** `points` must not be empty. */
function findNearest(points: readonly PlanePoint[], target: PlanePoint): PlanePoint {
  return points.reduce((nearest, point) =>
    getPlaneDistance(point, target) < getPlaneDistance(nearest, target) ? point : nearest,
  );
}

function getCentroid(points: readonly PlanePoint[]): PlanePoint {
  return {
    x: sumBy(points, ({ x }) => x) / points.length,
    y: sumBy(points, ({ y }) => y) / points.length,
  };
}

/** Returns the centres of the square grid cells inside `geometry`. */
function listGridCells(geometry: MultiPolygon, projection: LocalProjection): PlanePoint[] {
  const boxes = listPolygons(geometry).map((rings) => {
    const { south, west, north, east } = getBounds(rings.flat());
    return {
      min: projection.project({ lat: south, lon: west }),
      max: projection.project({ lat: north, lon: east }),
    };
  });
  const boxAreaM2 = sumBy(boxes, ({ min, max }) => (max.x - min.x) * (max.y - min.y));
  const stepM = Math.max(Math.sqrt(boxAreaM2 / GRID_CELL_COUNT), 1);

  const cells: PlanePoint[] = [];
  for (const { min, max } of boxes) {
    for (let y = min.y + stepM / 2; y < max.y; y += stepM) {
      for (let x = min.x + stepM / 2; x < max.x; x += stepM) cells.push({ x, y });
    }
  }
  return cells.filter((cell) => containsPosition(geometry, projection.unproject(cell)));
}

/** Places each spot on the candidate farthest from all earlier ones, while there is room. */
function seedSpots(candidates: PlanePoint[], measured: PlanePoint[], count: number): PlanePoint[] {
  const spots: PlanePoint[] = [];
  while (spots.length < count) {
    const occupied = [...measured, ...spots];
    const distances = candidates.map((candidate) => getNearestDistance(occupied, candidate));
    const maxDistance = Math.max(...distances);
    const farthest = candidates[distances.indexOf(maxDistance)];
    if (!farthest || maxDistance < MIN_SPOT_SPACING_M) break;
    spots.push(farthest);
  }
  return spots;
}

/** Orders the spots for walking: from the northernmost, always to the nearest one left. */
function orderAsRoute(spots: readonly PlanePoint[]): PlanePoint[] {
  const remaining = [...spots].sort((a, b) => b.y - a.y);
  const route = remaining.splice(0, 1);
  for (const current of route) {
    if (remaining.length === 0) break;
    route.push(...remaining.splice(remaining.indexOf(findNearest(remaining, current)), 1));
  }
  return route;
}

/**
 * Suggests up to `count` spots that, together with `measuredPositions`, each represent a similar
 * part of the stand. Lloyd's algorithm moves each spot towards the centre of the area nearest to
 * it, as far as the clearance from edges and from other plots allows.
 */
export function suggestSpots(
  geometry: MultiPolygon,
  measuredPositions: readonly Position[],
  count: number,
): Position[] {
  const projection = createLocalProjection(getBoundsCenter(getBounds(listVertices(geometry))));
  const cells = listGridCells(geometry, projection).map((cell) => ({
    ...cell,
    clearanceM: getDistanceToEdgeM(geometry, projection.unproject(cell)),
  }));
  const maxClearanceM = Math.max(...cells.map(({ clearanceM }) => clearanceM));
  const minClearanceM = Math.min(EDGE_CLEARANCE_M, NARROW_CLEARANCE_FRACTION * maxClearanceM);
  const candidates = cells.filter(({ clearanceM }) => clearanceM >= minClearanceM);
  const measured = measuredPositions.map(projection.project);

  const spots = seedSpots(candidates, measured, Math.min(count, MAX_SPOT_COUNT));
  if (spots.length === 0) return [];
  for (let iteration = 0; iteration < RELAXATION_ITERATION_COUNT; iteration++) {
    const sites = [...measured, ...spots];
    const cellsBySite = groupBy(cells, (cell) => findNearest(sites, cell));
    spots.forEach((spot, index) => {
      const target = findNearest(candidates, getCentroid(cellsBySite.get(spot) ?? [spot]));
      const others = [...measured, ...spots.filter((other) => other !== spot)];
      if (getNearestDistance(others, target) >= MIN_SPOT_SPACING_M) spots[index] = target;
    });
  }
  return orderAsRoute(spots).map(projection.unproject);
}
