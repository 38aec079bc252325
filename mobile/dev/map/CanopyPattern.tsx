import { useState, type ReactElement } from 'react';

import { hashToUnit } from './landscape';

const TILE_SIZE_M = 200;
const TILE_SIZE_PX = 768;
const CROWN_COUNT = 2000;
const MAX_CROWN_REACH_M = 5;
const GROUND_COLOR = '#2B4C2D';
const SHADOW_COLOR = 'rgba(15, 33, 20, 0.55)';
const CROWN_COLORS = ['#274A2B', '#2F5732', '#2C5438', '#38633A', '#41703F', '#547B42'];

/** Repeats a crown that crosses the tile's far edge at the near one, so that tiles join. */
function wrapCoordinate(fraction: number): number[] {
  const coordinateM = MAX_CROWN_REACH_M + TILE_SIZE_M * fraction;
  const isOnEdge = coordinateM > TILE_SIZE_M - MAX_CROWN_REACH_M;
  return isOnEdge ? [coordinateM, coordinateM - TILE_SIZE_M] : [coordinateM];
}

/** Returns a bitmap, because a vector pattern would be rasterized again at every zoom level. */
function renderTile(): string {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TILE_SIZE_PX;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no 2D canvas context.');
  context.scale(TILE_SIZE_PX / TILE_SIZE_M, TILE_SIZE_PX / TILE_SIZE_M);
  context.fillStyle = GROUND_COLOR;
  context.fillRect(0, 0, TILE_SIZE_M, TILE_SIZE_M);

  for (let index = 0; index < CROWN_COUNT; index += 1) {
    const fillDisc = (x: number, y: number, color = GROUND_COLOR): void => {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, 1.3 + 1.6 * hashToUnit(index, 0), 0, 2 * Math.PI);
      context.fill();
    };
    for (const x of wrapCoordinate(hashToUnit(index, 1))) {
      for (const y of wrapCoordinate(hashToUnit(index, 2))) {
        fillDisc(x + 0.9, y + 1.4, SHADOW_COLOR);
        fillDisc(x, y, CROWN_COLORS[index % CROWN_COLORS.length]);
      }
    }
  }
  return canvas.toDataURL('image/jpeg');
}

/** Tree crowns and their shadows, seen from above. */
export function CanopyPattern({ id }: { id: string }): ReactElement {
  const [tileUrl] = useState(renderTile);
  return (
    <pattern id={id} width={TILE_SIZE_M} height={TILE_SIZE_M} patternUnits="userSpaceOnUse">
      <image href={tileUrl} width={TILE_SIZE_M} height={TILE_SIZE_M} />
    </pattern>
  );
}
