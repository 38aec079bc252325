import {
  createLocalProjection,
  getBounds,
  getBoundsCenter,
  listPolygons,
  type PlanePoint,
} from '@/domain/geometry';
import { getCurrentFormatter } from '@/locales/descriptions/quantities';
import { i18n } from '@/locales/i18n';
import type { Compartment, MultiPolygon, Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

const PADDING_PX = 30;
const MIN_EXTENT_M = 60;
const MAX_SCALE_BAR_PX = 90;
/** A compartment that covers less of the page than this has no room for its number. */
const MIN_LABELLED_AREA_PX2 = 300;
const LABEL_CLEARANCE_PX = 12;

export type MapSize = { width: number; height: number };

/** A drawing in SVG user units, with north up. */
export type OutlineMap = MapSize & {
  shapes: { style: string; path: string }[];
  labels: (PlanePoint & { text: string })[];
  pins: (PlanePoint & { text: string; radius: number })[];
  scaleWidth: number;
  scaleLabel: string;
  northLabel: string;
  legend: { style: string; label: string }[];
};

export type MapContent = {
  properties: readonly PropertyDetails[];
  highlighted: readonly Compartment[];
  /** The legend's text for `highlighted`. */
  highlightLabel: string;
  points: readonly Position[];
  hasPointNumbers?: boolean;
};

/** Returns the largest of 1, 2, 5, 10, 20 … that is at most `maxLength`. */
function chooseScaleLength(maxLength: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  return ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1) * magnitude;
}

/** Moves a label up or down, where that takes it clear of the pins. */
function avoidPins(label: PlanePoint, pins: readonly PlanePoint[]): PlanePoint {
  const candidates = [0, -1, 1].map((step) => ({ x: label.x, y: label.y + step * 14 }));
  const isClear = ({ x, y }: PlanePoint): boolean =>
    pins.every((pin) => Math.hypot(pin.x - x, pin.y - y) >= LABEL_CLEARANCE_PX);
  return candidates.find(isClear) ?? label;
}

/** Whether a label is clear of the map's edges, the scale bar and the north arrow. */
function isInsideFrame({ x, y }: PlanePoint, { width, height }: MapSize): boolean {
  return Math.min(x, y, width - x, height - y) >= PADDING_PX;
}

/** Draws `content` at the largest scale that shows all of `focus`, which must not be empty. */
export function drawOutlineMap(
  content: MapContent,
  focus: readonly Position[],
  size: MapSize,
): OutlineMap {
  const { properties, highlighted, highlightLabel, points, hasPointNumbers } = content;
  const bounds = getBounds(focus);
  const { project } = createLocalProjection(getBoundsCenter(bounds));
  const corner = project({ lat: bounds.north, lon: bounds.east });
  const pxPerM = Math.min(
    (size.width - 2 * PADDING_PX) / Math.max(2 * corner.x, MIN_EXTENT_M),
    (size.height - 2 * PADDING_PX) / Math.max(2 * corner.y, MIN_EXTENT_M),
  );

  function projectToImage(position: Position): PlanePoint {
    const { x, y } = project(position);
    return { x: size.width / 2 + x * pxPerM, y: size.height / 2 - y * pxPerM };
  }

  function tracePath(geometry: MultiPolygon): string {
    const traceRing = (ring: Position[]): string =>
      `M${ring
        .map(projectToImage)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}Z`;
    return listPolygons(geometry).flat().map(traceRing).join('');
  }

  const compartments = properties.flatMap((property) => property.compartments);
  const pins = points.map((point, index) => ({
    ...projectToImage(point),
    text: hasPointNumbers ? String(index + 1) : '',
    radius: hasPointNumbers ? 7 : 3.5,
  }));
  const scaleLengthM = chooseScaleLength(MAX_SCALE_BAR_PX / pxPerM);
  return {
    ...size,
    shapes: [
      ...compartments.map((compartment) => ({
        style: highlighted.includes(compartment) ? 'compartment highlighted' : 'compartment',
        path: tracePath(compartment.geometry),
      })),
      ...properties.map(({ boundary }) => ({ style: 'boundary', path: tracePath(boundary) })),
    ],
    labels: compartments
      .filter(({ areaHa }) => areaHa * 10_000 * pxPerM ** 2 >= MIN_LABELLED_AREA_PX2)
      .map(({ labelPosition, number }) => ({
        ...avoidPins(projectToImage(labelPosition), pins),
        text: number,
      }))
      .filter((label) => isInsideFrame(label, size)),
    pins,
    scaleWidth: scaleLengthM * pxPerM,
    scaleLabel: `${getCurrentFormatter().formatNumber(scaleLengthM)} m`,
    northLabel: i18n.t('report:map.north'),
    legend: [
      { style: 'point', label: i18n.t('report:map.point'), count: points.length },
      { style: 'area', label: highlightLabel, count: highlighted.length },
      { style: 'line', label: i18n.t('report:map.boundary'), count: properties.length },
    ].filter(({ count }) => count > 0),
  };
}
