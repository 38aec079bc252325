import { useId, type ReactElement } from 'react';

import type { MapLayer } from '@/services/map/types';

import { CanopyPattern } from './CanopyPattern';
import { FINLAND_PATH, GREAT_LAKES_PATH, SEA_PATH } from './country';
import { createLandscape } from './landscape';
import { convertFromScreen, WORLD, type Viewport } from './viewport';

const MAX_LANDSCAPE_WIDTH_M = 20_000;
const MAX_CANOPY_WIDTH_M = 4000;

const PALETTES = {
  satellite: {
    abroad: '#1A2A1E',
    forest: '#2B4C2D',
    water: '#132F42',
    shore: '#4E6B47',
    field: '#7C8552',
    road: '#B9AE8F',
    verge: '#51603D',
  },
  base: {
    abroad: '#ECEBE6',
    forest: '#DCEBD2',
    water: '#A9D3EE',
    shore: '#8DBEDD',
    field: '#F6EFC9',
    road: '#FFFFFF',
    verge: '#C3BFAF',
  },
};

/** Draws Finland's outline, and invented forest, lakes, fields and roads in a close view. */
export function Terrain({
  layer,
  viewport,
}: {
  layer: MapLayer;
  viewport: Viewport;
}): ReactElement {
  const patternId = useId();
  const palette = PALETTES[layer];
  const { camera, size } = viewport;
  const southWest = WORLD.project(convertFromScreen(viewport, { x: 0, y: size.height }));
  const northEast = WORLD.project(convertFromScreen(viewport, { x: size.width, y: 0 }));
  const view = {
    ...southWest,
    width: northEast.x - southWest.x,
    height: northEast.y - southWest.y,
  };

  if (camera.widthM > MAX_LANDSCAPE_WIDTH_M) {
    return (
      <>
        <rect {...view} fill={palette.abroad} />
        <path d={SEA_PATH} fill={palette.water} />
        <path
          d={FINLAND_PATH}
          fill={palette.forest}
          stroke={palette.verge}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
        <path d={GREAT_LAKES_PATH} fill={palette.water} />
      </>
    );
  }

  const { lakes, fields, roads } = createLandscape(southWest, northEast);
  return (
    <g strokeLinejoin="round">
      <CanopyPattern id={patternId} />
      <rect {...view} fill={palette.forest} />
      {layer === 'satellite' && (
        <rect
          {...view}
          fill={`url(#${patternId})`}
          opacity={Math.max(1 - camera.widthM / MAX_CANOPY_WIDTH_M, 0)}
        />
      )}
      <path d={fields} fill={palette.field} stroke={palette.verge} strokeWidth={3} />
      <path d={lakes} fill={palette.water} stroke={palette.shore} strokeWidth={5} />
      <path d={roads} fill="none" stroke={palette.verge} strokeWidth={10} />
      <path d={roads} fill="none" stroke={palette.road} strokeWidth={5} />
    </g>
  );
}
