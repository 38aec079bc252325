import { FULL_TURN_DEG, getAngleDifferenceDeg } from '@/domain/angles';
import { numberTrees } from '@/domain/treeNumbers';
import type { PanoramaExtent, TreeObservation } from '@/types/api';

export const BADGE_SIZE = 26;

const MIN_VERTICAL_VIEW_DEG = 26;
/** Room for the marks above and below the trees' breast heights. */
const VERTICAL_MARGIN_DEG = 18;

export type TreeMarkLayout = {
  tree: TreeObservation;
  /** Undefined for a tree that is not counted. */
  number: number | undefined;
  /** The trunk's centre at breast height, in points from azimuth 0° and from the view's top. */
  x: number;
  y: number;
  width: number;
  badgeY: number;
};

export type PanoramaLayout = {
  pointsPerDeg: number;
  imageWidth: number;
  imageHeight: number;
  imageTop: number;
  marks: TreeMarkLayout[];
};

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Scales and crops the panorama to a view of `height` points that shows every tree's mark. */
export function layOutPanorama(
  extent: PanoramaExtent,
  trees: readonly TreeObservation[],
  height: number,
): PanoramaLayout {
  const extentDeg = extent.topElevationDeg - extent.bottomElevationDeg;
  const elevations = trees.map((tree) => tree.elevationDeg);
  const [lowestDeg, highestDeg] = [Math.min(0, ...elevations), Math.max(0, ...elevations)];
  const viewDeg = clamp(
    highestDeg - lowestDeg + VERTICAL_MARGIN_DEG,
    MIN_VERTICAL_VIEW_DEG,
    extentDeg,
  );
  const topDeg = clamp(
    (lowestDeg + highestDeg + viewDeg) / 2,
    extent.bottomElevationDeg + viewDeg,
    extent.topElevationDeg,
  );
  const pointsPerDeg = height / viewDeg;

  const numbers = numberTrees(trees);
  const marks: TreeMarkLayout[] = [];
  for (const tree of [...trees].sort((first, second) => first.azimuthDeg - second.azimuthDeg)) {
    const x = tree.azimuthDeg * pointsPerDeg;
    const y = (topDeg - tree.elevationDeg) * pointsPerDeg;
    // A badge that would cover another one moves below the trunk's mark, or higher above it.
    const positions = [-1, 1, -2, 2].map((step) =>
      clamp(y + step * BADGE_SIZE, BADGE_SIZE / 2, height - BADGE_SIZE / 2),
    );
    const badgeY = positions.find((position) =>
      marks.every((mark) => Math.hypot(mark.x - x, mark.badgeY - position) >= BADGE_SIZE - 2),
    );
    marks.push({
      tree,
      number: numbers.get(tree.id),
      x,
      y,
      width: tree.angularWidthDeg * pointsPerDeg,
      badgeY: badgeY ?? y,
    });
  }

  return {
    pointsPerDeg,
    imageWidth: FULL_TURN_DEG * pointsPerDeg,
    imageHeight: extentDeg * pointsPerDeg,
    imageTop: (topDeg - extent.topElevationDeg) * pointsPerDeg,
    marks,
  };
}

/** Returns the tree whose badge is at the position, or else the nearest trunk within reach. */
export function findTreeAt(
  layout: PanoramaLayout,
  azimuthDeg: number,
  y: number,
): TreeObservation | undefined {
  const getOffsetX = ({ tree }: TreeMarkLayout): number =>
    Math.abs(getAngleDifferenceDeg(azimuthDeg, tree.azimuthDeg)) * layout.pointsPerDeg;
  const candidates = layout.marks
    .filter((mark) => getOffsetX(mark) <= Math.max(BADGE_SIZE, mark.width / 2))
    .sort((first, second) => getOffsetX(first) - getOffsetX(second));
  const badgeHit = candidates.find(
    (mark) => Math.hypot(getOffsetX(mark), mark.badgeY - y) <= BADGE_SIZE / 2,
  );
  return (badgeHit ?? candidates[0])?.tree;
}
