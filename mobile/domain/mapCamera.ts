import type { Position } from '@/types/api';

import { getDistanceM } from './geodesy';
import { createLocalProjection, getBoundsAround, getBoundsCenter, type Bounds } from './geometry';

/** A north-up view of the map. `widthM` is the ground distance across the view. */
export type Camera = { center: Position; widthM: number };

/** In points. */
export type ViewSize = { width: number; height: number };

/** The heights that controls cover, in points. */
export type ViewInsets = { top: number; bottom: number };

export const FINLAND_BOUNDS: Bounds = { south: 59.5, west: 19, north: 70.1, east: 31.6 };

const FIT_MARGIN = 20;
const MIN_FIT_SIZE = 80;
const MIN_FIT_WIDTH_M = 150;
const ZOOM_RANGE_M = { min: 40, max: 2_000_000 };
const SURROUNDINGS_MARGIN_M = 100;

/** Returns bounds that show `positions` with some of the forest around them. */
export function getSurroundings(positions: readonly Position[]): Bounds {
  return getBoundsAround(positions, SURROUNDINGS_MARGIN_M);
}

/** Returns the camera that centres `bounds` between the insets. */
export function fitCamera(bounds: Bounds, size: ViewSize, insets: ViewInsets): Camera {
  const { project, unproject } = createLocalProjection(getBoundsCenter(bounds));
  const corner = project({ lat: bounds.north, lon: bounds.east });
  const width = Math.max(size.width - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  const height = Math.max(size.height - insets.top - insets.bottom, MIN_FIT_SIZE);
  const metresPerPoint = Math.max(
    (2 * corner.x) / width,
    (2 * corner.y) / height,
    MIN_FIT_WIDTH_M / size.width,
  );
  return {
    center: unproject({ x: 0, y: ((insets.top - insets.bottom) / 2) * metresPerPoint }),
    widthM: metresPerPoint * size.width,
  };
}

export function scaleCamera({ center, widthM }: Camera, widthFactor: number): Camera {
  return {
    center,
    widthM: Math.min(Math.max(widthM * widthFactor, ZOOM_RANGE_M.min), ZOOM_RANGE_M.max),
  };
}

/** Allows for the rounding in a native map's report of its camera. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  const toleranceM = 0.02 * first.widthM;
  return (
    getDistanceM(first.center, second.center) < toleranceM &&
    Math.abs(first.widthM - second.widthM) < toleranceM
  );
}
