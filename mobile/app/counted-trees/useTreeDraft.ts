import { useState } from 'react';

import { getCurrentResult } from '@/domain/analysis';
import {
  applyTreeEdits,
  changeSpecies,
  createAddedTree,
  getCurrentTrees,
} from '@/domain/treeEdits';
import type { Correction, Species, TreeObservation } from '@/types/api';
import type { Analysis } from '@/types/records';

export type TreeDraft = {
  /** In order of azimuth. */
  trees: TreeObservation[];
  isDirty: boolean;
  updateTree: (
    treeId: number,
    patch: Partial<Pick<TreeObservation, 'dbhCm' | 'tallyWeight'>>,
  ) => void;
  setSpecies: (treeIds: readonly number[], species: Species) => void;
  /** Returns the added tree. */
  addTree: (azimuthDeg: number) => TreeObservation;
  undoEdit: () => void;
  buildCorrection: () => Correction;
};

/** Holds the unsaved edits of a result's trees, with one undo step for each. */
export function useTreeDraft(latestAnalysis: Analysis): TreeDraft {
  const [versions, setVersions] = useState<TreeObservation[][]>([]);
  // A recalculation that arrives during editing must not change what the edits are based on.
  const [editedAnalysis, setEditedAnalysis] = useState(latestAnalysis);
  const analysis = versions.length > 0 ? editedAnalysis : latestAnalysis;
  const trees = [...(versions.at(-1) ?? getCurrentTrees(analysis))].sort(
    (first, second) => first.azimuthDeg - second.azimuthDeg,
  );
  const means = getCurrentResult(analysis);

  function pushVersion(nextTrees: TreeObservation[]): void {
    setEditedAnalysis(analysis);
    setVersions([...versions, nextTrees]);
  }

  return {
    trees,
    isDirty: versions.length > 0,
    updateTree: (treeId, patch) =>
      pushVersion(trees.map((tree) => (tree.id === treeId ? { ...tree, ...patch } : tree))),
    setSpecies: (treeIds, species) =>
      pushVersion(
        trees.map((tree) =>
          treeIds.includes(tree.id) ? changeSpecies(tree, species, means) : tree,
        ),
      ),
    addTree: (azimuthDeg) => {
      const tree = createAddedTree(trees, azimuthDeg, means);
      pushVersion([...trees, tree]);
      return tree;
    },
    undoEdit: () => setVersions(versions.slice(0, -1)),
    buildCorrection: () => applyTreeEdits(analysis, trees),
  };
}
