import { buildCompartment } from '@/testing/properties';

import { compareFigure, getVolumeShares } from './comparison';

function compareVolumes(measured, official) {
  return compareFigure(
    'volume',
    { volumeM3Ha: measured, species: [] },
    buildCompartment({ volumeM3Ha: official }),
  );
}

test.each([
  [260, 190, 37],
  [150, 200, -25],
  [0, 200, -100],
])('%d against an official %d differs by %d per cent', (measured, official, expected) => {
  expect(compareVolumes(measured, official).differencePct).toBe(expected);
});

test.each([
  [200, 0],
  [200, undefined],
  [undefined, 200],
])('%s against an official %s has no percentage', (measured, official) => {
  expect(compareVolumes(measured, official)).toEqual({ measured, official });
});

test.each([
  ['volume', { volumeM3Ha: 240 }, true],
  ['volume', { volumeM3Ha: 159 }, false],
  ['basalArea', { basalAreaM2Ha: 23.5 }, false],
  ['meanDiameter', { meanDiameterCm: 23 }, true],
  ['meanHeight', { meanHeightM: 23.5 }, false],
  ['trunks', { trunksPerHa: 450 }, undefined],
])('%s of %j is within the official tolerance: %s', (figure, figures, expected) => {
  expect(compareFigure(figure, figures, buildCompartment()).isWithinTolerance).toBe(expected);
});

test('birch and other broadleaves form one share', () => {
  const species = [
    { species: 'pine', volumeM3Ha: 150 },
    { species: 'birch', volumeM3Ha: 40 },
    { species: 'other_broadleaf', volumeM3Ha: 10 },
  ];
  expect(getVolumeShares({ species })).toEqual({ pinePct: 75, sprucePct: 0, otherPct: 25 });
});
