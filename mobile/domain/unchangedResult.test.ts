import { buildResult, buildTree } from '@/testing/builders';
import { buildMixedResult } from '@/testing/mixedResult';

import { findUnchangedResult } from './unchangedResult';

const result = buildMixedResult();
const { trees } = result;
const YES = ['pine', 'birch'];

const editFirstTree = (patch) => [{ ...trees[0], ...patch }, ...trees.slice(1)];

test.each([
  ['confirms the analysed species', YES],
  ['adds a species that has no tree', [...YES, 'spruce']],
])('an answer that %s keeps the result', (_name, confirmedSpecies) => {
  expect(findUnchangedResult({ result }, { trees, confirmedSpecies })).toBe(result);
});

test.each([
  ['another main species', { confirmedSpecies: ['birch', 'pine'] }],
  ['a species left out', { confirmedSpecies: ['pine'] }],
  ['a mean height', { meanHeightM: 22 }],
  ['a measured tree', { measuredTree: { treeId: 1, heightM: 22 } }],
  ['another diameter', { trees: editFirstTree({ dbhCm: 30 }) }],
  ['a species that the user set', { trees: editFirstTree({ isSpeciesUserSet: true }) }],
])('a correction with %s needs the server', (_name, changes) => {
  expect(
    findUnchangedResult({ result }, { trees, confirmedSpecies: YES, ...changes }),
  ).toBeUndefined();
});

test('confirming one of two equal species as the main one needs the server', () => {
  const tiedTrees = [buildTree(), buildTree({ id: 2, species: 'birch' })];
  const analysis = { result: buildResult({ trees: tiedTrees }) };

  expect(
    findUnchangedResult(analysis, { trees: tiedTrees, confirmedSpecies: YES }),
  ).toBeUndefined();
});

describe('after a height edit', () => {
  const correction = { trees, meanHeightM: 22 };
  const answer = { ...correction, confirmedSpecies: YES };
  const correctedResult = { ...result, volumeM3Ha: 215 };

  test('confirming the species keeps the recalculated result', () => {
    expect(findUnchangedResult({ result, correction, correctedResult }, answer)).toBe(
      correctedResult,
    );
  });

  test('confirming the species leaves an edit that waits waiting', () => {
    expect(findUnchangedResult({ result, correction }, answer)).toBeUndefined();
  });

  test('removing the height returns to the original result', () => {
    const analysis = { result, correction: answer, correctedResult };

    expect(findUnchangedResult(analysis, { trees, confirmedSpecies: YES })).toBe(result);
  });
});
