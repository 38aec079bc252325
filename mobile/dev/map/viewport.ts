import { createLocalProjection, type PlanePoint } from '@/domain/geometry';
import type { Camera, ViewSize } from '@/domain/mapCamera';
import type { Position } from '@/types/api';

import { SIMULATED_POSITION } from '../controls';

export type Viewport = { camera: Camera; size: ViewSize };

/** Pixels right of and below the view's top left corner. */
export type ScreenPoint = { x: number; y: number };

/** Paths are in this fixed plane, so panning and zooming change only one transform. */
export const WORLD = createLocalProjection(SIMULATED_POSITION);

export function convertToScreen({ camera, size }: Viewport, position: Position): ScreenPoint {
  const { x, y } = createLocalProjection(camera.center).project(position);
  const scale = size.width / camera.widthM;
  return { x: size.width / 2 + x * scale, y: size.height / 2 - y * scale };
}

export function convertFromScreen({ camera, size }: Viewport, { x, y }: ScreenPoint): Position {
  const scale = size.width / camera.widthM;
  return createLocalProjection(camera.center).unproject({
    x: (x - size.width / 2) / scale,
    y: (size.height / 2 - y) / scale,
  });
}

export function getWorldTransform(viewport: Viewport): string {
  const origin = convertToScreen(viewport, SIMULATED_POSITION);
  const unit = convertToScreen(viewport, WORLD.unproject({ x: 1, y: 1 }));
  return `translate(${origin.x} ${origin.y}) scale(${unit.x - origin.x} ${unit.y - origin.y})`;
}

export function formatPath(points: readonly PlanePoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
