import { sumBy } from '@/domain/aggregation';
import { getDistanceM } from '@/domain/geodesy';
import { getBounds, listPolygons, listVertices } from '@/domain/geometry';
import type { CompartmentPlots } from '@/domain/sale/propertySummary';
import type { Plot } from '@/domain/stand/plots';
import type { StandInfo } from '@/domain/stand/standInfo';
import { i18n } from '@/locales/i18n';
import type { Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import { drawOutlineMap, type OutlineMap } from './outlineMap';

const STAND_MAP_SIZE = { width: 270, height: 220 };
const PROPERTY_MAP_SIZE = { width: 680, height: 560 };
const PARCEL_MAP_SIZE = { width: 334, height: 250 };

/** Returns undefined for a single point without official data, which leaves nothing to draw. */
export function drawStandMap(
  { properties, compartments }: Pick<StandInfo, 'properties' | 'compartments'>,
  plots: readonly Plot[],
): OutlineMap | undefined {
  if (properties.length === 0 && plots.length < 2) return undefined;
  const points = plots.map(({ point }) => point);
  const outlines =
    compartments.length > 0
      ? compartments.map(({ geometry }) => geometry)
      : properties.map(({ boundary }) => boundary);
  const content = {
    properties,
    highlighted: compartments,
    highlightLabel: i18n.t('report:columns.compartment'),
    points,
    hasPointNumbers: points.length > 1,
  };
  return drawOutlineMap(content, [...points, ...outlines.flatMap(listVertices)], STAND_MAP_SIZE);
}

function getDiagonalM(positions: readonly Position[]): number {
  const { south, west, north, east } = getBounds(positions);
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Draws one map, or one of each parcel when the parcels would be specks on a common map. */
export function drawPropertyMaps(
  property: PropertyDetails,
  measured: readonly CompartmentPlots[],
): OutlineMap[] {
  const content = {
    properties: [property],
    highlighted: measured.map(({ compartment }) => compartment),
    highlightLabel: i18n.t('property:sources.measured'),
    points: measured.flatMap(({ plots }) => plots.map(({ point }) => point)),
  };
  const parcels = listPolygons(property.boundary).map((rings) => rings.flat());
  const isScattered = getDiagonalM(parcels.flat()) > 2 * sumBy(parcels, getDiagonalM);
  return isScattered
    ? parcels.map((parcel) => drawOutlineMap(content, parcel, PARCEL_MAP_SIZE))
    : [drawOutlineMap(content, parcels.flat(), PROPERTY_MAP_SIZE)];
}
