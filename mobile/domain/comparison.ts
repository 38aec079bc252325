import type { Compartment, OfficialSpeciesShares, Species } from '@/types/api';

import { sumBy } from './aggregation';

type FigureField =
  'volumeM3Ha' | 'basalAreaM2Ha' | 'meanDiameterCm' | 'meanHeightM' | 'trunksPerHa';

/** The figures of one result, or the means of a stand. */
export type MeasuredFigures = Pick<Compartment, FigureField> & {
  species: readonly { species: Species; volumeM3Ha: number }[];
};

export const COMPARED_FIGURES = [
  'volume',
  'basalArea',
  'meanDiameter',
  'meanHeight',
  'trunks',
] as const;

export type ComparedFigure = (typeof COMPARED_FIGURES)[number];

export type FigureComparison = {
  measured?: number;
  official?: number;
  /** Rounded to a whole per cent. Absent when a value is missing or the official one is zero. */
  differencePct?: number;
  /** Absent when there is no difference to judge, or no stated tolerance. */
  isWithinTolerance?: boolean;
};

type FigureRule = { field: FigureField; getTolerance?: (official: number) => number };

/** The tolerances are those that the Forest Centre states for eight stands in ten. */
const FIGURE_RULES: Record<ComparedFigure, FigureRule> = {
  volume: { field: 'volumeM3Ha', getTolerance: (official) => 0.2 * official },
  basalArea: { field: 'basalAreaM2Ha', getTolerance: () => 3 },
  meanDiameter: { field: 'meanDiameterCm', getTolerance: () => 3 },
  meanHeight: { field: 'meanHeightM', getTolerance: () => 2 },
  trunks: { field: 'trunksPerHa' },
};

export function compareFigure(
  figure: ComparedFigure,
  figures: MeasuredFigures,
  compartment: Compartment,
): FigureComparison {
  const { field, getTolerance } = FIGURE_RULES[figure];
  const measured = figures[field];
  const official = compartment[field];
  if (measured === undefined || !official) return { measured, official };
  return {
    measured,
    official,
    differencePct: Math.round((100 * (measured - official)) / official),
    isWithinTolerance: getTolerance && Math.abs(measured - official) <= getTolerance(official),
  };
}

/** Returns shares of volume in the Forest Centre's three classes, or undefined without trees. */
export function getVolumeShares({ species }: MeasuredFigures): OfficialSpeciesShares | undefined {
  const totalM3Ha = sumBy(species, (share) => share.volumeM3Ha);
  if (totalM3Ha === 0) return undefined;
  const getSharePct = (...names: Species[]): number =>
    (100 * sumBy(species, (share) => (names.includes(share.species) ? share.volumeM3Ha : 0))) /
    totalM3Ha;
  return {
    pinePct: getSharePct('pine'),
    sprucePct: getSharePct('spruce'),
    otherPct: getSharePct('birch', 'other_broadleaf'),
  };
}
