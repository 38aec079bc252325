import { memo } from 'react';

import { hashToUnit } from './landscape';

const TILE_SIZE_M = 200;
const CROWNS_PER_COLOR = 330;
const MAX_CROWN_REACH_M = 5;
const CROWN_COLORS = ['#274A2B', '#2F5732', '#2C5438', '#38633A', '#41703F', '#547B42'];

/** Repeats a crown that crosses the tile's far edge at the near one, so that tiles join. */
function wrapCoordinate(coordinateM: number): number[] {
  return coordinateM > TILE_SIZE_M - MAX_CROWN_REACH_M
    ? [coordinateM, coordinateM - TILE_SIZE_M]
    : [coordinateM];
}

function createCrownPath(colorIndex: number): string {
  return Array.from({ length: CROWNS_PER_COLOR }, (_, index) => {
    const getRandom = (salt: number): number => hashToUnit(index, 3 * colorIndex + salt);
    const radiusM = 1.3 + 1.6 * getRandom(0);
    const eastings = wrapCoordinate(MAX_CROWN_REACH_M + TILE_SIZE_M * getRandom(1));
    const northings = wrapCoordinate(MAX_CROWN_REACH_M + TILE_SIZE_M * getRandom(2));
    return eastings
      .flatMap((x) =>
        northings.map((y) => `M${x} ${y - radiusM}a${radiusM} ${radiusM} 0 1 0 .1 0Z`),
      )
      .join('');
  }).join('');
}

/** Tree crowns and their shadows, seen from above. */
export const CanopyPattern = memo(function CanopyPattern({ id }: { id: string }) {
  return (
    <pattern id={id} width={TILE_SIZE_M} height={TILE_SIZE_M} patternUnits="userSpaceOnUse">
      {CROWN_COLORS.map((color, index) => {
        const path = createCrownPath(index);
        return (
          <g key={color}>
            <path d={path} fill="#0F2114" opacity={0.55} transform="translate(0.9 1.4)" />
            <path d={path} fill={color} />
          </g>
        );
      })}
    </pattern>
  );
});
