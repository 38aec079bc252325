import type { Correction, Species, StandResult, TreeObservation } from '@/types/api';
import type { Analysis } from '@/types/records';

import { rankSpecies } from './speciesAnswer';

export const MAX_TREE_COUNT = 300;
export const DIAMETER_RULE = { min: 1, max: 200, unit: 'cm' };

export const TALLY_WEIGHTS = { counted: 1, borderline: 0.5, notCounted: 0 } as const;
export type TallyClass = keyof typeof TALLY_WEIGHTS;

/** An added tree's distance is unknown. This one only positions its marks and affects no figure. */
const ADDED_TREE_GEOMETRY = { distanceM: 8, angularWidthDeg: 1.7, elevationDeg: 0 };
/** For a tree added to a result that has no counted trees. */
const FALLBACK_DIAMETER_CM = 20;

type MeanDiameters = Pick<StandResult, 'species' | 'meanDiameterCm'>;

export function getTallyClass({ tallyWeight }: TreeObservation): TallyClass {
  if (tallyWeight === TALLY_WEIGHTS.counted) return 'counted';
  return tallyWeight === TALLY_WEIGHTS.borderline ? 'borderline' : 'notCounted';
}

/** Returns the trees as the user sees them: recalculated if possible, or else as last edited. */
export function getCurrentTrees({
  result,
  correction,
  correctedResult,
}: Analysis): TreeObservation[] {
  return (correctedResult ?? correction ?? result).trees;
}

function getMeanDiameterCm(means: MeanDiameters, species: Species): number {
  const share = means.species.find((candidate) => candidate.species === species);
  return (share ?? means).meanDiameterCm || FALLBACK_DIAMETER_CM;
}

/** Creates a counted tree of the main species, at that species' mean diameter. */
export function createAddedTree(
  trees: readonly TreeObservation[],
  azimuthDeg: number,
  means: MeanDiameters,
): TreeObservation {
  const [species = 'pine'] = rankSpecies(trees);
  return {
    ...ADDED_TREE_GEOMETRY,
    id: Math.max(0, ...trees.map((tree) => tree.id)) + 1,
    azimuthDeg,
    dbhCm: getMeanDiameterCm(means, species),
    species,
    speciesProbabilities: { pine: 0.25, spruce: 0.25, birch: 0.25, other_broadleaf: 0.25 },
    tallyWeight: TALLY_WEIGHTS.counted,
    isSpeciesUserSet: true,
    isUserAdded: true,
  };
}

/** An added tree that still has its default diameter gets the new species' mean diameter. */
export function changeSpecies(
  tree: TreeObservation,
  species: Species,
  means: MeanDiameters,
): TreeObservation {
  const hasDefaultDiameter =
    tree.isUserAdded && tree.dbhCm === getMeanDiameterCm(means, tree.species);
  const dbhCm = hasDefaultDiameter ? getMeanDiameterCm(means, species) : tree.dbhCm;
  return { ...tree, species, dbhCm, isSpeciesUserSet: true };
}

/** Returns the probability of the tree's species, which is 1 when the user has set it. */
function getSpeciesCertainty(tree: TreeObservation): number {
  return tree.isSpeciesUserSet ? 1 : tree.speciesProbabilities[tree.species];
}

/** Groups the counted trees by species, most common first, with the least certain trees first. */
export function groupBySpecies(
  trees: readonly TreeObservation[],
): { species: Species; trees: TreeObservation[] }[] {
  return rankSpecies(trees).map((species) => ({
    species,
    trees: trees
      .filter((tree) => tree.species === species && tree.tallyWeight > 0)
      .sort((first, second) => getSpeciesCertainty(first) - getSpeciesCertainty(second)),
  }));
}

/**
 * Returns the correction with `trees` in place of its own. A species answer that the trees already
 * reflected follows the edit, or else the server would move other trees to restore it.
 */
export function applyTreeEdits(analysis: Analysis, trees: TreeObservation[]): Correction {
  const answer = analysis.correction?.confirmedSpecies;
  const isAnswerReflected =
    analysis.correctedResult !== undefined ||
    rankSpecies(getCurrentTrees(analysis)).join() === answer?.join();
  const editedSpecies = rankSpecies(trees);
  const confirmedSpecies =
    answer && isAnswerReflected && editedSpecies.length > 0 ? editedSpecies : answer;
  return { ...analysis.correction, trees, confirmedSpecies };
}
