import { buildResult } from '@/testing/builders';

import { summarizeAnalysis } from './analysis';

const result = buildResult();

test('the tree counts follow a correction before it is recalculated', () => {
  const trees = [{ ...result.trees[0], tallyWeight: 0.5 }, ...result.trees.slice(1)];

  expect(summarizeAnalysis({ result, correction: { trees } })).toMatchObject({
    summary: { countedTreeCount: 19, borderlineTreeCount: 1 },
    isAwaitingRecalculation: true,
  });
});

test('confirming the analysed species is not an edit', () => {
  const correction = { trees: result.trees, confirmedSpecies: ['pine'] };

  expect(summarizeAnalysis({ result, correction, correctedResult: result }).isEdited).toBe(false);
});

test('an answer that changes the species of a tree is an edit', () => {
  const correction = { trees: result.trees, confirmedSpecies: ['spruce'] };
  const trees = result.trees.map((tree) => ({ ...tree, species: 'spruce' }));

  const { isEdited } = summarizeAnalysis({
    result,
    correction,
    correctedResult: { ...result, trees },
  });

  expect(isEdited).toBe(true);
});
