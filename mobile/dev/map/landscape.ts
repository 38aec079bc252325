import type { PlanePoint } from '@/domain/geometry';

import { formatPath } from './viewport';

const CELL_SIZE_M = 625;
const ROAD_SPACING_M = 4 * CELL_SIZE_M;
const ROAD_SAMPLE_COUNT = 120;
/** A crossing of two roads. They follow the edges of the cells and miss the sample properties. */
const GRID_ORIGIN = { x: 560, y: -270 };
/** The parcels of the dev server's properties, which stay forested. */
const PARCEL_CENTERS = [
  { x: 0, y: 0 },
  { x: 2350, y: 1660 },
  { x: 2690, y: 1080 },
];
const PARCEL_CLEARANCE_M = 560;

/** Returns a repeatable pseudo-random number from 0 to 1. */
export function hashToUnit(first: number, second: number): number {
  const value = Math.sin(first * 127.1 + second * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns a closed, irregular outline with the given mean radii. */
export function createLakePath(center: PlanePoint, radii: PlanePoint): string {
  const phase = 20 * hashToUnit(center.x, center.y);
  const points = Array.from({ length: 72 }, (_, index) => {
    const angle = (index / 36) * Math.PI;
    const scale =
      1 +
      0.22 * Math.sin(2 * angle + phase) +
      0.14 * Math.sin(3 * angle - 2 * phase) +
      0.06 * Math.sin(7 * angle + phase);
    return {
      x: center.x + scale * radii.x * Math.cos(angle),
      y: center.y + scale * radii.y * Math.sin(angle),
    };
  });
  return `${formatPath(points)}Z`;
}

function createFieldPath(center: PlanePoint): string {
  const points = [0.6, 2.5, 3.8, 5.6].map((cornerAngle) => {
    const angle = cornerAngle + 3 * hashToUnit(center.y, center.x);
    const radiusM = 130 + 70 * hashToUnit(center.x + cornerAngle, center.y);
    return { x: center.x + radiusM * Math.cos(angle), y: center.y + radiusM * Math.sin(angle) };
  });
  return `${formatPath(points)}Z`;
}

/** Lists the grid coordinates that cover a range, with one more before it. */
function listGridLines(
  [minimum, maximum]: [number, number],
  origin: number,
  spacing: number,
): number[] {
  const first = Math.floor((minimum - origin) / spacing);
  const length = Math.ceil((maximum - origin) / spacing) - first + 1;
  return Array.from({ length }, (_, index) => origin + (first + index) * spacing);
}

function createRoadPath(
  [start, end]: [number, number],
  getPoint: (along: number, bend: number) => PlanePoint,
): string {
  return formatPath(
    Array.from({ length: ROAD_SAMPLE_COUNT + 3 }, (_, index) => {
      const along = start + ((end - start) * (index - 1)) / ROAD_SAMPLE_COUNT;
      return getPoint(along, 55 * Math.sin(along / 330) + 12 * Math.sin(along / 110 + 1));
    }),
  );
}

/** Returns the SVG paths of the invented features within a rectangle of the world plane. */
export function createLandscape(
  southWest: PlanePoint,
  northEast: PlanePoint,
): Record<'lakes' | 'fields' | 'roads', string> {
  const xRange: [number, number] = [southWest.x, northEast.x];
  const yRange: [number, number] = [southWest.y, northEast.y];
  let lakes = '';
  let fields = '';
  for (const west of listGridLines(xRange, GRID_ORIGIN.x, CELL_SIZE_M)) {
    for (const south of listGridLines(yRange, GRID_ORIGIN.y, CELL_SIZE_M)) {
      const getRandom = (salt: number): number => hashToUnit(west + salt, south);
      const center = {
        x: west + CELL_SIZE_M * (0.4 + 0.2 * getRandom(1)),
        y: south + CELL_SIZE_M * (0.4 + 0.2 * getRandom(2)),
      };
      if (
        PARCEL_CENTERS.some(
          ({ x, y }) => Math.hypot(center.x - x, center.y - y) < PARCEL_CLEARANCE_M,
        )
      )
        continue;
      if (getRandom(0) < 0.3)
        lakes += createLakePath(center, { x: 70 + 110 * getRandom(3), y: 70 + 110 * getRandom(4) });
      else if (getRandom(0) < 0.55) fields += createFieldPath(center);
    }
  }
  const roads = [
    ...listGridLines(yRange, GRID_ORIGIN.y, ROAD_SPACING_M).map((y) =>
      createRoadPath(xRange, (x, bend) => ({ x, y: y + bend })),
    ),
    ...listGridLines(xRange, GRID_ORIGIN.x, ROAD_SPACING_M).map((x) =>
      createRoadPath(yRange, (y, bend) => ({ x: x + bend, y })),
    ),
  ];
  return { lakes, fields, roads: roads.join('') };
}
