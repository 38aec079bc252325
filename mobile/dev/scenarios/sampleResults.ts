import type { SpeciesShare, StandResult, Tree } from '@/types/api';

import pineResult from './samples/pine/result.json';
import spruceResult from './samples/spruce/result.json';

/** The output of `hahlo analyze` for the sample recordings. */
const SAMPLE_RESULTS = { pine: pineResult as StandResult, spruce: spruceResult as StandResult };

export type SampleName = keyof typeof SAMPLE_RESULTS;

const sumTrees = (trees: Tree[], getValue: (tree: Tree) => number = () => 1): number =>
  trees.reduce((sum, tree) => sum + tree.tallyWeight * getValue(tree), 0);

const averageTrees = (trees: Tree[], getValue: (tree: Tree) => number): number =>
  Math.round((10 * sumTrees(trees, getValue)) / sumTrees(trees)) / 10;

/** Volume is proportional to the sum of the counted trees' heights. */
function scaleShare(share: SpeciesShare, originalTrees: Tree[], trees: Tree[]): SpeciesShare {
  const isOfSpecies = (tree: Tree): boolean => tree.species === share.species;
  const speciesTrees = trees.filter(isOfSpecies);
  const ratio =
    sumTrees(speciesTrees, (tree) => tree.heightM) /
    sumTrees(originalTrees.filter(isOfSpecies), (tree) => tree.heightM);
  const unroundedLogM3Ha = share.unroundedLogM3Ha * ratio;
  const unroundedPulpM3Ha = share.unroundedPulpM3Ha * ratio;
  return {
    species: share.species,
    shareBasalPct: Math.round((100 * sumTrees(speciesTrees)) / sumTrees(trees)),
    meanDiameterCm: averageTrees(speciesTrees, (tree) => tree.dbhCm),
    volumeM3Ha: Math.round(unroundedLogM3Ha + unroundedPulpM3Ha),
    logM3Ha: Math.round(unroundedLogM3Ha),
    pulpM3Ha: Math.round(unroundedPulpM3Ha),
    unroundedLogM3Ha,
    unroundedPulpM3Ha,
  };
}

/**
 * Returns a sample's result with its `uncountedTreeCount` narrowest trees left uncounted, as in an
 * earlier year or at a sparser spot. The trees still match the sample's panorama.
 */
export function createSampleResult(name: SampleName, uncountedTreeCount = 0): StandResult {
  const result = SAMPLE_RESULTS[name];
  const uncountedTrees = result.trees
    .filter((tree) => tree.tallyWeight > 0)
    .sort((first, second) => first.angularWidthDeg - second.angularWidthDeg)
    .slice(0, uncountedTreeCount);
  const trees = result.trees.map((tree) =>
    uncountedTrees.includes(tree)
      ? { ...tree, tallyWeight: 0, trunksPerHa: 0, taperLogM3Ha: 0, taperPulpM3Ha: 0 }
      : tree,
  );
  const species = result.species
    .map((share) => scaleShare(share, result.trees, trees))
    .filter((share) => share.shareBasalPct > 0);
  return {
    ...result,
    trees,
    species,
    basalAreaM2Ha: sumTrees(trees),
    meanDiameterCm: averageTrees(trees, (tree) => tree.dbhCm),
    meanHeightM: averageTrees(trees, (tree) => tree.heightM),
    trunksPerHa: Math.round(trees.reduce((sum, tree) => sum + tree.trunksPerHa, 0)),
    volumeM3Ha: Math.round(
      species.reduce((sum, share) => sum + share.unroundedLogM3Ha + share.unroundedPulpM3Ha, 0),
    ),
  };
}
