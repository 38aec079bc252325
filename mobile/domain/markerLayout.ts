import type { Compartment, Position } from '@/types/api';

import { toRadians } from './angles';
import { containsPosition, createLocalProjection, type PlanePoint } from './geometry';
import type { Camera, ViewSize } from './mapCamera';

// Distances on the screen, in points.
const MIN_PIN_SPACING = 14;
const MIN_LABEL_SPACING = 26;
const LABEL_SHIFTS = [34, 52];
const PIN_HEAD_HEIGHT = 18;

const LABEL_SHIFT_BEARINGS_DEG = [0, 315, 45, 270, 90, 225, 135, 180];

export type CompartmentLabel = { compartment: Compartment; position: Position };

type MarkerInput<Pin> = {
  pins: readonly Pin[];
  compartments: readonly Compartment[];
  userPosition?: Position;
};

/**
 * Selects the pins and labels that are near the view and do not cover each other, which also
 * bounds their number. Earlier ones take precedence, and a label avoids pins where it can.
 */
export function layOutMarkers<Pin extends { position: Position }>(
  { pins, compartments, userPosition }: MarkerInput<Pin>,
  camera: Camera,
  size: ViewSize,
): { pins: Pin[]; labels: CompartmentLabel[] } {
  const metresPerPoint = camera.widthM / size.width;
  const { project, unproject } = createLocalProjection(camera.center);
  const occupied: PlanePoint[] = [];

  const isNearView = ({ x, y }: PlanePoint): boolean =>
    Math.abs(x) < size.width * metresPerPoint && Math.abs(y) < size.height * metresPerPoint;
  const isFree = ({ x, y }: PlanePoint, spacing: number, others = occupied): boolean =>
    others.every((other) => Math.hypot(other.x - x, other.y - y) >= spacing * metresPerPoint);
  const shiftPoint = ({ x, y }: PlanePoint, distance: number, bearingDeg: number): PlanePoint => ({
    x: x + distance * metresPerPoint * Math.sin(toRadians(bearingDeg)),
    y: y + distance * metresPerPoint * Math.cos(toRadians(bearingDeg)),
  });

  const visiblePins: Pin[] = [];
  for (const pin of pins) {
    const head = shiftPoint(project(pin.position), PIN_HEAD_HEIGHT, 0);
    if (!isNearView(head) || !isFree(head, MIN_PIN_SPACING)) continue;
    occupied.push(head);
    visiblePins.push(pin);
  }
  occupied.push(...visiblePins.map(({ position }) => project(position)));
  if (userPosition) occupied.push(project(userPosition));

  function findLabelPoint(anchor: PlanePoint, { geometry }: Compartment): PlanePoint | undefined {
    if (isFree(anchor, MIN_LABEL_SPACING)) return anchor;
    return LABEL_SHIFTS.flatMap((distance) =>
      LABEL_SHIFT_BEARINGS_DEG.map((bearingDeg) => shiftPoint(anchor, distance, bearingDeg)),
    ).find(
      (point) => isFree(point, MIN_LABEL_SPACING) && containsPosition(geometry, unproject(point)),
    );
  }

  const labels: CompartmentLabel[] = [];
  const labelPoints: PlanePoint[] = [];
  for (const compartment of compartments) {
    const anchor = project(compartment.labelPosition);
    const sideLength = Math.sqrt(compartment.areaHa * 10_000) / metresPerPoint;
    if (!isNearView(anchor) || sideLength < MIN_LABEL_SPACING / 2) continue;
    const point = findLabelPoint(anchor, compartment) ?? anchor;
    if (!isFree(point, MIN_LABEL_SPACING, labelPoints)) continue;
    occupied.push(point);
    labelPoints.push(point);
    labels.push({ compartment, position: unproject(point) });
  }
  return { pins: visiblePins, labels };
}
