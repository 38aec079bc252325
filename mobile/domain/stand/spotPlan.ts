import type { MultiPolygon, Position } from '@/types/api';
import type { StoredPoint } from '@/types/records';

import type { PlotSelection } from './plots';
import { getPlotAdvice } from './sampling';
import { calculateVolumeInterval } from './standMean';
import { suggestSpots } from './suggestedSpots';

export type SpotPlan = {
  /** The points that have a current result or will get one. */
  visitedPoints: StoredPoint[];
  spots: Position[];
  /** Why there are no spots: the goal is reached, pending recordings reach it, or no room is left. */
  emptyReason: 'reached' | 'pending' | 'full';
};

/** Counts recordings that wait for analysis as done, because the forest often has no network. */
export function planSpots({ plots, exclusions }: PlotSelection, geometry: MultiPolygon): SpotPlan {
  const { additionalCount } = getPlotAdvice(plots.length, calculateVolumeInterval(plots));
  const awaited = exclusions.filter(({ reason }) => reason === 'pending' || reason === 'treeless');
  const visitedPoints = [...new Set([...plots, ...awaited].map(({ point }) => point))];
  const spotCount = additionalCount - awaited.filter(({ reason }) => reason === 'pending').length;
  const spots = suggestSpots(geometry, visitedPoints, spotCount);
  if (additionalCount === 0) return { visitedPoints, spots, emptyReason: 'reached' };
  return { visitedPoints, spots, emptyReason: spotCount > 0 ? 'full' : 'pending' };
}
