import type { Compartment, Correction, Species, TreeObservation } from '@/types/api';
import type { Analysis } from '@/types/records';

import { sumBy } from './aggregation';
import { omitEmptyCorrection } from './analysis';

export const ALL_SPECIES: readonly Species[] = ['pine', 'spruce', 'birch', 'other_broadleaf'];

const BROADLEAVES: readonly Species[] = ['birch', 'other_broadleaf'];
/** An official share below this is left out of the suggested answer. */
const MIN_OFFICIAL_SHARE_PCT = 10;

type TallyTree = Pick<TreeObservation, 'species' | 'tallyWeight'>;

function sumBasalArea(trees: readonly TallyTree[], species: Species): number {
  return sumBy(trees, (tree) => (tree.species === species ? tree.tallyWeight : 0));
}

/** Returns the species of the counted trees, largest basal area first. */
export function rankSpecies(trees: readonly TallyTree[]): Species[] {
  return ALL_SPECIES.filter((species) => sumBasalArea(trees, species) > 0).sort(
    (first, second) => sumBasalArea(trees, second) - sumBasalArea(trees, first),
  );
}

/** Whether `answer` moves no counted tree. A tie for the main species does move one. */
export function matchesSpeciesAnswer(
  trees: readonly TallyTree[],
  answer: readonly Species[],
): boolean {
  const [main, ...others] = rankSpecies(trees);
  if (main === undefined || main !== answer[0]) return false;
  return others.every(
    (other) => answer.includes(other) && sumBasalArea(trees, other) < sumBasalArea(trees, main),
  );
}

/**
 * Returns the correction with `confirmedSpecies` as its answer, or without an answer when that is
 * undefined. Trees that an earlier answer moved start again from the analysis's species. The
 * result is undefined when nothing is left to correct.
 */
export function applySpeciesAnswer(
  { result, correction }: Analysis,
  confirmedSpecies: Species[] | undefined,
): Correction | undefined {
  const analysedSpecies = new Map(result.trees.map((tree) => [tree.id, tree.species]));
  const trees = (correction?.trees ?? result.trees).map((tree) =>
    tree.isSpeciesUserSet
      ? tree
      : { ...tree, species: analysedSpecies.get(tree.id) ?? tree.species },
  );
  return omitEmptyCorrection(result, { ...correction, trees, confirmedSpecies });
}

/**
 * Returns the answer that a compartment's official data implies, or undefined when it names no
 * species that the app knows. The data does not always separate birch from other broadleaves, so
 * `foundSpecies` decides between them.
 */
export function deriveOfficialAnswer(
  { mainSpecies, speciesShares }: Pick<Compartment, 'mainSpecies' | 'speciesShares'>,
  foundSpecies: readonly Species[],
): Species[] | undefined {
  if (mainSpecies === undefined || mainSpecies === 'other_conifer') return undefined;
  const foundBroadleaf = foundSpecies.find((species) => BROADLEAVES.includes(species)) ?? 'birch';
  const main = mainSpecies === 'broadleaf' ? foundBroadleaf : mainSpecies;
  if (!speciesShares) return [...new Set([main, ...foundSpecies.slice(1)])];

  const shares: [Species, number][] = [
    ['pine', speciesShares.pinePct],
    ['spruce', speciesShares.sprucePct],
    [BROADLEAVES.includes(main) ? main : foundBroadleaf, speciesShares.otherPct],
  ];
  const present = shares
    .filter(([, sharePct]) => sharePct >= MIN_OFFICIAL_SHARE_PCT)
    .sort(([, firstPct], [, secondPct]) => secondPct - firstPct)
    .map(([species]) => species);
  return [...new Set([main, ...present])];
}
