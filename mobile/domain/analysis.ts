import type { Correction, StandResult, TreeObservation } from '@/types/api';
import type { Analysis, AnalysisSummary } from '@/types/records';

/** Returns the most recently recalculated result, or else the original. */
export function getCurrentResult(analysis: Analysis): StandResult {
  return analysis.correctedResult ?? analysis.previousResult ?? analysis.result;
}

export function hasTreeChanges(
  originalTrees: TreeObservation[],
  trees: TreeObservation[],
): boolean {
  const originalsById = new Map(originalTrees.map((tree) => [tree.id, tree]));
  return (
    trees.length !== originalTrees.length ||
    trees.some((tree) => {
      const original = originalsById.get(tree.id);
      return (
        tree.species !== original?.species ||
        tree.dbhCm !== original.dbhCm ||
        tree.tallyWeight !== original.tallyWeight
      );
    })
  );
}

/** Confirming the species that the analysis found is a correction, but no edit. */
function isEdited({ result, correction, correctedResult }: Analysis): boolean {
  if (!correction) return false;
  return (
    correction.meanHeightM !== undefined ||
    correction.measuredTree !== undefined ||
    hasTreeChanges(result.trees, (correctedResult ?? correction).trees)
  );
}

/** Returns undefined when `correction` neither changes `result` nor confirms its species. */
export function omitEmptyCorrection(
  result: StandResult,
  correction: Correction,
): Correction | undefined {
  return correction.confirmedSpecies || isEdited({ result, correction }) ? correction : undefined;
}

export function summarizeAnalysis(analysis: Analysis): AnalysisSummary {
  const { correction, correctedResult } = analysis;
  const { trees, ...figures } = getCurrentResult(analysis);
  const countTrees = (tallyWeight: number): number =>
    (correction?.trees ?? trees).filter((tree) => tree.tallyWeight === tallyWeight).length;
  return {
    summary: { ...figures, countedTreeCount: countTrees(1), borderlineTreeCount: countTrees(0.5) },
    confirmedSpecies: correction?.confirmedSpecies,
    isEdited: isEdited(analysis),
    isAwaitingRecalculation: correction !== undefined && correctedResult === undefined,
  };
}
