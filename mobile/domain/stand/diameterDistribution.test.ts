import { buildTree } from '@/testing/builders';
import { buildPlot, TREELESS } from '@/testing/stands';
import type { Tree } from '@/types/api';

import { calculateDiameterDistribution, formatDiameterClass } from './diameterDistribution';

const buildTreePlot = (...trees: Partial<Tree>[]) => ({
  ...buildPlot(),
  trees: trees.map(buildTree),
});

test('averages each class over all plots and keeps the empty classes between', () => {
  const classes = calculateDiameterDistribution([
    buildTreePlot({ dbhCm: 19.9, trunksPerHa: 32 }, { dbhCm: 25, trunksPerHa: 20 }),
    buildTreePlot({ dbhCm: 29.9, trunksPerHa: 14 }),
  ]);
  expect(classes.map((item) => [formatDiameterClass(item), item.totalTrunksPerHa])).toEqual([
    ['15–20', 16],
    ['20–25', 0],
    ['25–30', 17],
  ]);
});

test('splits a class by species', () => {
  const plot = buildTreePlot({ trunksPerHa: 20 }, { species: 'birch', trunksPerHa: 10 });
  expect(calculateDiameterDistribution([plot])[0].trunksPerHa).toEqual({
    pine: 20,
    spruce: 0,
    birch: 10,
    other_broadleaf: 0,
  });
});

test('puts the thickest trees in an open-ended class', () => {
  expect(
    calculateDiameterDistribution([buildTreePlot({ dbhCm: 140 })]).map(formatDiameterClass),
  ).toEqual(['50+']);
});

test('is empty without trees', () => {
  expect(calculateDiameterDistribution([buildPlot(TREELESS)])).toEqual([]);
});
