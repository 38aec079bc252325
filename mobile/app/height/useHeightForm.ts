import { useState } from 'react';

import { getCurrentTrees } from '@/domain/treeEdits';
import {
  calculateTreeHeightM,
  findMedianTree,
  findSightingProblem,
  MAX_HEIGHT_M,
  MAX_SIGHTING_DISTANCE_M,
  MIN_HEIGHT_M,
  MIN_SIGHTING_DISTANCE_M,
  type SightingAngles,
  type SightingProblem,
  type UserHeight,
} from '@/domain/treeHeight';
import { type NumberInput, useNumberInput } from '@/hooks/useNumberInput';
import type { TreeObservation } from '@/types/api';
import type { Analysis } from '@/types/records';

const HEIGHT_RULE = { min: MIN_HEIGHT_M, max: MAX_HEIGHT_M, unit: 'm' };
const DISTANCE_RULE = { min: MIN_SIGHTING_DISTANCE_M, max: MAX_SIGHTING_DISTANCE_M, unit: 'm' };

export type HeightMethod = 'typed' | 'sighted';

export type HeightForm = {
  method: HeightMethod;
  meanHeightInput: NumberInput;
  distanceInput: NumberInput;
  /** In order of azimuth. */
  countedTrees: TreeObservation[];
  /** Undefined when no tree is counted. */
  tree: TreeObservation | undefined;
  hasAngles: boolean;
  sightingProblem: SightingProblem | undefined;
  treeHeightM: number | undefined;
  isDirty: boolean;
  setMethod: (method: HeightMethod) => void;
  selectTree: (treeId: number) => void;
  setAngles: (angles: SightingAngles) => void;
  /** Returns the height of the chosen method, or reveals why there is none. */
  validate: () => UserHeight | undefined;
};

export function useHeightForm(analysis: Analysis): HeightForm {
  const { correction } = analysis;
  const countedTrees = getCurrentTrees(analysis)
    .filter(({ tallyWeight }) => tallyWeight > 0)
    .sort((first, second) => first.azimuthDeg - second.azimuthDeg);
  const [chosenMethod, setMethod] = useState<HeightMethod>(
    correction?.measuredTree ? 'sighted' : 'typed',
  );
  const [treeId, setTreeId] = useState(correction?.measuredTree?.treeId);
  const [angles, setAngles] = useState<SightingAngles>();
  const meanHeightInput = useNumberInput(HEIGHT_RULE, correction?.meanHeightM);
  const distanceInput = useNumberInput(DISTANCE_RULE);

  const tree = countedTrees.find(({ id }) => id === treeId) ?? findMedianTree(countedTrees);
  const method = tree ? chosenMethod : 'typed';
  const distanceM = distanceInput.value;
  const sighting = angles && distanceM !== undefined ? { ...angles, distanceM } : undefined;
  const sightingProblem = sighting && findSightingProblem(sighting);
  const treeHeightM = sighting && !sightingProblem ? calculateTreeHeightM(sighting) : undefined;

  function validate(): UserHeight | undefined {
    if (method === 'typed') {
      return meanHeightInput.validate() ? { meanHeightM: meanHeightInput.value } : undefined;
    }
    if (!distanceInput.validate() || !tree || treeHeightM === undefined) return undefined;
    return { measuredTree: { treeId: tree.id, heightM: treeHeightM } };
  }

  return {
    method,
    meanHeightInput,
    distanceInput,
    countedTrees,
    tree,
    hasAngles: angles !== undefined,
    sightingProblem,
    treeHeightM,
    isDirty: meanHeightInput.isDirty || distanceInput.isDirty,
    setMethod,
    selectTree(nextTreeId) {
      if (nextTreeId !== tree?.id) setAngles(undefined);
      setTreeId(nextTreeId);
    },
    setAngles,
    validate,
  };
}
