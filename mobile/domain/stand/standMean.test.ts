import { buildResult, buildSpeciesShare } from '@/testing/builders';
import { buildPinePlots, buildPlot, TREELESS } from '@/testing/stands';

import { calculateStandMean } from './standMean';

const [pinePlot] = buildPinePlots(10);
const sprucePlot = buildPlot({
  result: buildResult({
    basalAreaM2Ha: 30,
    trunksPerHa: 396,
    meanDiameterCm: 33,
    meanHeightM: 24,
    species: [buildSpeciesShare({ species: 'spruce', logM3Ha: 180, pulpM3Ha: 180 })],
  }),
});

test('averages the figures per hectare with equal weights', () => {
  expect(calculateStandMean([pinePlot, sprucePlot])).toMatchObject({
    volumeM3Ha: 230,
    basalAreaM2Ha: 20,
    trunksPerHa: 300,
  });
});

test('weights diameter and height by basal area', () => {
  expect(calculateStandMean([pinePlot, sprucePlot])).toMatchObject({
    meanDiameterCm: 31,
    meanHeightM: 23,
  });
});

test('counts a species as zero on the plots that lack it', () => {
  expect(calculateStandMean([pinePlot, sprucePlot])?.species).toEqual([
    { species: 'spruce', shareBasalPct: 75, volumeM3Ha: 180 },
    { species: 'pine', shareBasalPct: 25, volumeM3Ha: 50 },
  ]);
});

test('a treeless plot lowers the volume but not the mean tree', () => {
  expect(calculateStandMean([pinePlot, buildPlot(TREELESS)])).toMatchObject({
    volumeM3Ha: 50,
    meanDiameterCm: 25,
  });
});

test('a treeless stand has no mean tree', () => {
  expect(calculateStandMean([buildPlot(TREELESS)])).toMatchObject({
    volumeM3Ha: 0,
    meanDiameterCm: undefined,
    species: [],
  });
});

test('averages the unrounded volumes', () => {
  const species = [buildSpeciesShare({ unroundedLogM3Ha: 90.25, unroundedPulpM3Ha: 110.125 })];
  expect(calculateStandMean([buildPlot({ result: buildResult({ species }) })])?.volumeM3Ha).toBe(
    200.375,
  );
});

test('waits for recalculation when any plot does', () => {
  expect(
    calculateStandMean([pinePlot, buildPlot({ correction: { trees: [] } })])
      ?.isAwaitingRecalculation,
  ).toBe(true);
});
