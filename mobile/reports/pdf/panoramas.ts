import { hasTrees, type Plot, type TallyPlot } from '@/domain/stand/plots';
import { numberTrees } from '@/domain/treeNumbers';
import { getCurrentFormatter, joinFacts } from '@/locales/descriptions/quantities';
import { i18n } from '@/locales/i18n';

import type { ReportContext, ReportSection } from './types';

/** Keeps the PDF small enough for e-mail. */
const MAX_PANORAMA_COUNT = 3;
const MARKER_RADIUS_DEG = 2.2;
const STRIP_WIDTH_DEG = 180;

/** Coordinates are degrees from the image's top left corner. */
export type PanoramaFigure = {
  id: string;
  dataUri: string;
  heightDeg: number;
  /** One for each strip that the panorama is printed in. */
  viewBoxes: string[];
  markers: { x: number; y: number; number?: number }[];
  caption: string;
};

async function loadFigure(
  { point, measurement }: Plot,
  context: ReportContext,
): Promise<PanoramaFigure | undefined> {
  const extent = measurement.summary?.panorama;
  const dataUri = await context.readPanoramaDataUri(measurement.id);
  if (!extent || !dataUri) return undefined;
  const heightDeg = extent.topElevationDeg - extent.bottomElevationDeg;
  return {
    id: `panorama-${measurement.id}`,
    dataUri,
    heightDeg,
    viewBoxes: [`0 0 360 ${heightDeg}`],
    markers: [],
    caption: joinFacts(point.name, getCurrentFormatter().formatDate(measurement.recordedAt)),
  };
}

/** Keeps each marker inside its strip, and raises one that would cover another. */
function placeMarkers({ measurement, trees }: TallyPlot): PanoramaFigure['markers'] {
  const numbers = numberTrees(trees);
  const topElevationDeg = measurement.summary?.panorama.topElevationDeg ?? 0;
  const markers: PanoramaFigure['markers'] = [];
  const isCovered = (x: number, y: number): boolean =>
    markers.some((marker) => Math.hypot(marker.x - x, marker.y - y) < 2 * MARKER_RADIUS_DEG);
  for (const { id, azimuthDeg, elevationDeg } of trees) {
    const offsetDeg = azimuthDeg % STRIP_WIDTH_DEG;
    const x =
      azimuthDeg -
      offsetDeg +
      Math.min(Math.max(offsetDeg, MARKER_RADIUS_DEG), STRIP_WIDTH_DEG - MARKER_RADIUS_DEG);
    let y = topElevationDeg - elevationDeg;
    while (isCovered(x, y)) y -= 1;
    markers.push({ x, y, number: numbers.get(id) });
  }
  return markers;
}

/** Prints one plot's panorama in two strips, with its trees numbered. */
export async function createMarkedPanoramaSection(
  plot: TallyPlot,
  context: ReportContext,
): Promise<ReportSection> {
  const title = i18n.t('report:panoramas.title');
  const figure = await loadFigure(plot, context);
  if (!figure) return { title, notes: [i18n.t('report:panoramas.unavailable')] };
  const viewBoxes = [0, STRIP_WIDTH_DEG].map(
    (x) => `${x} 0 ${STRIP_WIDTH_DEG} ${figure.heightDeg}`,
  );
  const caption = i18n.t('report:panoramas.caption');
  return { title, panoramas: [{ ...figure, viewBoxes, markers: placeMarkers(plot), caption }] };
}

/** Prints the panoramas of the first plots. Resolves to undefined when none is available. */
export async function createPanoramasSection(
  plots: readonly Plot[],
  context: ReportContext,
): Promise<ReportSection | undefined> {
  const shownPlots = plots.filter(hasTrees).slice(0, MAX_PANORAMA_COUNT);
  const figures = await Promise.all(shownPlots.map((plot) => loadFigure(plot, context)));
  const panoramas = figures.filter((figure) => figure !== undefined);
  if (panoramas.length === 0) return undefined;
  return {
    title: i18n.t(`report:panoramas.${panoramas.length > 1 ? 'pluralTitle' : 'title'}`),
    panoramas,
  };
}
