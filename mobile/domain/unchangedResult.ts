import type { Correction, StandResult, TreeObservation } from '@/types/api';
import type { Analysis } from '@/types/records';

import { hasTreeChanges } from './analysis';
import { matchesSpeciesAnswer } from './speciesAnswer';
import type { UserHeight } from './treeHeight';

function isSameHeight(first: UserHeight, second: UserHeight): boolean {
  return (
    first.meanHeightM === second.meanHeightM &&
    first.measuredTree?.treeId === second.measuredTree?.treeId &&
    first.measuredTree?.heightM === second.measuredTree?.heightM
  );
}

function joinUserSetIds(trees: readonly TreeObservation[]): string {
  return trees
    .flatMap(({ id, isSpeciesUserSet }) => (isSpeciesUserSet ? id : []))
    .sort()
    .join();
}

/** `height` is the user's height that `result` was calculated with. */
function isResultOf(correction: Correction, result: StandResult, height: UserHeight = {}): boolean {
  const { trees, confirmedSpecies } = correction;
  return (
    isSameHeight(correction, height) &&
    !hasTreeChanges(result.trees, trees) &&
    joinUserSetIds(result.trees) === joinUserSetIds(trees) &&
    (!confirmedSpecies || matchesSpeciesAnswer(trees, confirmedSpecies))
  );
}

/** Returns the stored result whose figures `correction` leaves as they are, if there is one. */
export function findUnchangedResult(
  analysis: Analysis,
  correction: Correction,
): StandResult | undefined {
  const { result, correctedResult } = analysis;
  if (correctedResult && isResultOf(correction, correctedResult, analysis.correction)) {
    return correctedResult;
  }
  return isResultOf(correction, result) ? result : undefined;
}
