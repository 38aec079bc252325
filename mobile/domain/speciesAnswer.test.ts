import { buildTree } from '@/testing/builders';
import { buildMixedResult } from '@/testing/mixedResult';

import { applySpeciesAnswer, deriveOfficialAnswer, rankSpecies } from './speciesAnswer';

const result = buildMixedResult();

test('species rank by basal area, without uncounted trees', () => {
  const trees = [
    buildTree({ species: 'pine', tallyWeight: 0.5 }),
    buildTree({ species: 'spruce', tallyWeight: 0 }),
    buildTree({ species: 'birch', tallyWeight: 1 }),
  ];

  expect(rankSpecies(trees)).toEqual(['birch', 'pine']);
});

test('an answer keeps the height that the user gave', () => {
  const correction = { trees: result.trees, meanHeightM: 21.5 };

  expect(applySpeciesAnswer({ result, correction }, ['pine'])).toEqual({
    ...correction,
    confirmedSpecies: ['pine'],
  });
});

test('withdrawing an answer that was the only edit removes the correction', () => {
  const correction = { trees: result.trees, confirmedSpecies: ['spruce'] };

  expect(applySpeciesAnswer({ result, correction }, undefined)).toBeUndefined();
});

test('withdrawing an answer restores every species that the user did not set on a tree', () => {
  const trees = result.trees.map((tree) => ({
    ...tree,
    species: 'spruce',
    isSpeciesUserSet: tree.id === 1,
  }));

  const correction = applySpeciesAnswer(
    { result, correction: { trees, confirmedSpecies: ['spruce'] } },
    undefined,
  );

  expect(correction.trees.slice(0, 2).map((tree) => tree.species)).toEqual(['spruce', 'pine']);
});

test.each([
  [
    { mainSpecies: 'spruce', speciesShares: { pinePct: 5, sprucePct: 70, otherPct: 25 } },
    ['pine'],
    ['spruce', 'birch'],
  ],
  [{ mainSpecies: 'spruce' }, ['pine', 'birch'], ['spruce', 'birch']],
  [{ mainSpecies: 'broadleaf' }, ['other_broadleaf'], ['other_broadleaf']],
  [{ mainSpecies: 'other_conifer' }, ['pine'], undefined],
  [{}, ['pine'], undefined],
])('the compartment %j with %j found implies %j', (compartment, foundSpecies, expected) => {
  expect(deriveOfficialAnswer(compartment, foundSpecies)).toEqual(expected);
});
