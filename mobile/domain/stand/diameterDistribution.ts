import type { Species } from '@/types/api';

import type { TallyPlot } from './plots';

const DIAMETER_CLASS_WIDTH_CM = 5;
/** The last class has no upper limit, so that one giant tree does not stretch the chart. */
const LAST_CLASS_INDEX = 10;

export type DiameterClass = {
  /** The inclusive lower limit. */
  minCm: number;
  isOpenEnded: boolean;
  trunksPerHa: Record<Species, number>;
  totalTrunksPerHa: number;
};

function getClassIndex(dbhCm: number): number {
  return Math.min(Math.floor(dbhCm / DIAMETER_CLASS_WIDTH_CM), LAST_CLASS_INDEX);
}

/** Returns the mean trunks per hectare in each class from the thinnest tree to the thickest. */
export function calculateDiameterDistribution(plots: readonly TallyPlot[]): DiameterClass[] {
  const classes = Array.from({ length: LAST_CLASS_INDEX + 1 }, (_, index) => ({
    minCm: index * DIAMETER_CLASS_WIDTH_CM,
    isOpenEnded: index === LAST_CLASS_INDEX,
    trunksPerHa: { pine: 0, spruce: 0, birch: 0, other_broadleaf: 0 },
    totalTrunksPerHa: 0,
  }));
  for (const tree of plots.flatMap(({ trees }) => trees)) {
    const diameterClass = classes[getClassIndex(tree.dbhCm)];
    if (!diameterClass) continue;
    diameterClass.trunksPerHa[tree.species] += tree.trunksPerHa / plots.length;
    diameterClass.totalTrunksPerHa += tree.trunksPerHa / plots.length;
  }
  const isOccupied = classes.map(({ totalTrunksPerHa }) => totalTrunksPerHa > 0);
  return classes.slice(isOccupied.indexOf(true), isOccupied.lastIndexOf(true) + 1);
}

export function formatDiameterClass({ minCm, isOpenEnded }: DiameterClass): string {
  return isOpenEnded ? `${minCm}+` : `${minCm}–${minCm + DIAMETER_CLASS_WIDTH_CM}`;
}
