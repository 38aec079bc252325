import { useMemo } from 'react';

import { mapLayerColors } from '@/constants/theme';
import { listPolygons } from '@/domain/geometry';
import type { MapLayer, MapPolygon } from '@/services/map/types';
import type { Compartment, MultiPolygon } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

function createPolygons(
  geometry: MultiPolygon,
  style: Omit<MapPolygon, 'outline' | 'holes'>,
): MapPolygon[] {
  return listPolygons(geometry).map(([outline = [], ...holes], index) => ({
    ...style,
    // A native polygon cannot lose its holes, so their count is part of the identity.
    id: `${style.id}/${index}/${holes.length}`,
    outline,
    holes,
  }));
}

/** Returns the compartments, the selection and the boundary. */
export function usePropertyPolygons(
  property: PropertyDetails | undefined,
  selected: Compartment | undefined,
  layer: MapLayer,
): MapPolygon[] {
  const colors = mapLayerColors[layer];

  const unselectedPolygons = useMemo(() => {
    if (!property) return [];
    const compartments = property.compartments.flatMap(({ id, geometry }) =>
      createPolygons(geometry, {
        id: `compartment/${id}`,
        fillColor: colors.fill,
        strokeColor: colors.outline,
        strokeWidth: 1.25,
        zIndex: 1,
      }),
    );
    const boundary = createPolygons(property.boundary, {
      id: `boundary/${property.id}`,
      fillColor: 'transparent',
      strokeColor: colors.boundary,
      strokeWidth: 3.5,
      zIndex: 3,
    });
    return [...compartments, ...boundary];
  }, [property, colors]);

  return useMemo(() => {
    if (!selected) return unselectedPolygons;
    const selection = createPolygons(selected.geometry, {
      id: `selection/${selected.id}`,
      fillColor: colors.selectedFill,
      strokeColor: colors.outline,
      strokeWidth: 3,
      zIndex: 2,
    });
    return [...unselectedPolygons, ...selection];
  }, [unselectedPolygons, selected, colors]);
}
