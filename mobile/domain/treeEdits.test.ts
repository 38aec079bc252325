import { buildMixedResult } from '@/testing/mixedResult';

import { applyTreeEdits, changeSpecies, createAddedTree, groupBySpecies } from './treeEdits';

const result = buildMixedResult();
const birchTrees = result.trees.map((tree) =>
  tree.id > 2 ? changeSpecies(tree, 'birch', result) : tree,
);

test('an added tree has a new ID, the main species and that species’ mean diameter', () => {
  expect(createAddedTree(result.trees, 100, result)).toMatchObject({
    id: 21,
    azimuthDeg: 100,
    species: 'pine',
    dbhCm: 25,
    tallyWeight: 1,
  });
});

test('an added tree’s default diameter follows its species', () => {
  const tree = createAddedTree(result.trees, 100, result);

  expect(changeSpecies(tree, 'birch', result).dbhCm).toBe(20);
});

test('a typed diameter survives a species change', () => {
  const tree = { ...createAddedTree(result.trees, 100, result), dbhCm: 31 };

  expect(changeSpecies(tree, 'birch', result).dbhCm).toBe(31);
});

test('a measured diameter survives a species change', () => {
  expect(changeSpecies(result.trees[0], 'birch', result).dbhCm).toBe(25);
});

test('each species group lists its least certain trees first', () => {
  const [, birchGroup] = groupBySpecies(result.trees);

  expect(birchGroup.trees.map((tree) => tree.id)).toEqual([20, 19, 18, 17, 16]);
});

test('tree edits confirm no species by themselves', () => {
  expect(applyTreeEdits({ result }, birchTrees).confirmedSpecies).toBeUndefined();
});

test('an applied answer follows tree edits that change the main species', () => {
  const correction = { trees: result.trees, confirmedSpecies: ['pine', 'birch'] };

  expect(
    applyTreeEdits({ result, correction, correctedResult: result }, birchTrees).confirmedSpecies,
  ).toEqual(['birch', 'pine']);
});

test('an answer that waits for recalculation survives tree edits', () => {
  const correction = { trees: result.trees, confirmedSpecies: ['spruce'] };

  expect(applyTreeEdits({ result, correction }, birchTrees).confirmedSpecies).toEqual(['spruce']);
});
