import { hasTrees, type Plot, type TallyPlot } from '@/domain/stand/plots';
import { numberTrees } from '@/domain/treeNumbers';
import { getCurrentFormatter, joinFacts } from '@/locales/descriptions/quantities';
import { i18n } from '@/locales/i18n';
import type { Tree } from '@/types/api';

import type { ReportContext, ReportSection } from './types';

/** Keeps the PDF small enough for e-mail. */
const MAX_PANORAMA_COUNT = 3;
/** The printed band reaches this far above and below the horizon. */
const MAX_ELEVATION_DEG = 22;
const MARKER_RADIUS_DEG = 2.2;

type Marker = { x: number; y: number; number?: number };
type Strip = { width: number; top: number; bottom: number };
type FigureOptions = { stripCount: number; markedTrees: readonly Tree[]; caption: string };

/** Coordinates are in degrees: `x` is the azimuth, and `y` grows downwards from the horizon. */
export type PanoramaFigure = {
  id: string;
  dataUri: string;
  imageY: number;
  imageHeight: number;
  /** One for each strip that the panorama is printed in. */
  viewBoxes: string[];
  markers: Marker[];
  caption: string;
};

function clampMarker(center: number, start: number, end: number): number {
  return Math.min(Math.max(center, start + MARKER_RADIUS_DEG), end - MARKER_RADIUS_DEG);
}

/** Keeps each marker inside its strip, and raises one that would cover another. */
function placeMarkers(trees: readonly Tree[], { width, top, bottom }: Strip): Marker[] {
  const numbers = numberTrees(trees);
  const markers: Marker[] = [];
  const isCovered = (x: number, y: number): boolean =>
    markers.some((marker) => Math.hypot(marker.x - x, marker.y - y) < 2 * MARKER_RADIUS_DEG);
  for (const { id, azimuthDeg, elevationDeg } of trees) {
    const left = azimuthDeg - (azimuthDeg % width);
    const x = clampMarker(azimuthDeg, left, left + width);
    let y = clampMarker(-elevationDeg, top, bottom);
    while (isCovered(x, y)) y -= 1;
    markers.push({ x, y, number: numbers.get(id) });
  }
  return markers;
}

async function loadFigure(
  { measurement }: Plot,
  { stripCount, markedTrees, caption }: FigureOptions,
  context: ReportContext,
): Promise<PanoramaFigure | undefined> {
  const dataUri = await context.readPanoramaDataUri(measurement.id);
  if (!measurement.summary || !dataUri) return undefined;
  const { topElevationDeg, bottomElevationDeg } = measurement.summary.panorama;
  const width = 360 / stripCount;
  const top = -Math.min(topElevationDeg, MAX_ELEVATION_DEG);
  const bottom = Math.min(-bottomElevationDeg, MAX_ELEVATION_DEG);
  return {
    id: `panorama-${measurement.id}`,
    dataUri,
    imageY: -topElevationDeg,
    imageHeight: topElevationDeg - bottomElevationDeg,
    viewBoxes: Array.from({ length: stripCount }, (_, index) =>
      [index * width, top, width, bottom - top].join(' '),
    ),
    markers: placeMarkers(markedTrees, { width, top, bottom }),
    caption,
  };
}

/** Prints one plot's panorama in two strips, with its trees numbered. */
export async function createMarkedPanoramaSection(
  plot: TallyPlot,
  context: ReportContext,
): Promise<ReportSection> {
  const title = i18n.t('report:panoramas.title');
  const caption = i18n.t('report:panoramas.caption');
  const figure = await loadFigure(
    plot,
    { stripCount: 2, markedTrees: plot.trees, caption },
    context,
  );
  return figure
    ? { title, panoramas: [figure] }
    : { title, notes: [i18n.t('report:panoramas.unavailable')] };
}

/** Prints the panoramas of the first plots. Resolves to undefined when none is available. */
export async function createPanoramasSection(
  plots: readonly (Plot & { label?: string })[],
  context: ReportContext,
): Promise<ReportSection | undefined> {
  const { formatDate } = getCurrentFormatter();
  const requests = plots
    .filter(hasTrees)
    .slice(0, MAX_PANORAMA_COUNT)
    .map((plot) => {
      const caption = joinFacts(
        plot.label ?? plot.point.name,
        formatDate(plot.measurement.recordedAt),
      );
      return loadFigure(plot, { stripCount: 1, markedTrees: [], caption }, context);
    });
  const panoramas = (await Promise.all(requests)).filter((figure) => figure !== undefined);
  if (panoramas.length === 0) return undefined;
  return {
    title: i18n.t(`report:panoramas.${panoramas.length > 1 ? 'pluralTitle' : 'title'}`),
    panoramas,
  };
}
