import type { StandResult } from '@/types/api';

import { buildResult, buildSpeciesShare } from './builders';

/** Builds a stand of 15 pines and 5 birches. Trees 16–20 are birches, each less certain than the last. */
export function buildMixedResult(): StandResult {
  const trees = buildResult().trees.map((tree) => {
    if (tree.id <= 15) return tree;
    const birch = (26 - tree.id) / 10 - 0.05;
    const speciesProbabilities = { pine: 1 - birch, spruce: 0, birch, other_broadleaf: 0 };
    return { ...tree, species: 'birch' as const, dbhCm: 20, speciesProbabilities };
  });
  return buildResult({
    trees,
    meanDiameterCm: 23.8,
    volumeM3Ha: 195,
    species: [
      buildSpeciesShare({ shareBasalPct: 75, logM3Ha: 68, pulpM3Ha: 82 }),
      buildSpeciesShare({
        species: 'birch',
        shareBasalPct: 25,
        meanDiameterCm: 20,
        logM3Ha: 14,
        pulpM3Ha: 31,
      }),
    ],
  });
}
