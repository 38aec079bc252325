import type { TreeObservation } from '@/types/api';

type NumberedTree = Pick<TreeObservation, 'id' | 'azimuthDeg' | 'tallyWeight'>;

/** Maps the IDs of counted and borderline trees to numbers from 1, clockwise from north. */
export function numberTrees(trees: readonly NumberedTree[]): ReadonlyMap<number, number> {
  const tallyTrees = trees
    .filter((tree) => tree.tallyWeight > 0)
    .sort((first, second) => first.azimuthDeg - second.azimuthDeg);
  return new Map(tallyTrees.map((tree, index) => [tree.id, index + 1]));
}
