import { buildPosition, buildRectangle } from '@/testing/properties';

import { getDistanceM } from './geodesy';
import {
  areBoundsOverlapping,
  containsPosition,
  getBounds,
  getBoundsAround,
  getDistanceToEdgeM,
} from './geometry';

const getRing = (sides) => buildRectangle(sides).coordinates[0][0];

const TWO_PARCELS_WITH_HOLE = {
  type: 'MultiPolygon',
  coordinates: [
    [getRing({}), getRing({ west: -10, south: -10, east: 10, north: 10 })],
    [getRing({ west: 500, east: 600 })],
  ],
};

test.each([
  ['the first parcel', 50, true],
  ['the second parcel', 550, true],
  ['the hole', 0, false],
  ['the gap between the parcels', 300, false],
])('containsPosition in %s', (_name, eastM, expected) => {
  expect(containsPosition(TWO_PARCELS_WITH_HOLE, buildPosition(eastM, 0))).toBe(expected);
});

test.each([
  ['an outline, from inside', 80, 0, 20],
  ['a hole', 25, 0, 15],
  ['a corner, from outside', 130, 90, 50],
])('getDistanceToEdgeM to %s', (_name, eastM, northM, expectedM) => {
  expect(getDistanceToEdgeM(TWO_PARCELS_WITH_HOLE, buildPosition(eastM, northM))).toBeCloseTo(
    expectedM,
    1,
  );
});

test('the local projection agrees with the great-circle distance to 0.5%', () => {
  expect(getDistanceM(buildPosition(0, 0), buildPosition(3000, 4000)) / 5000).toBeCloseTo(1, 2);
});

test.each([
  [19, true],
  [21, false],
])('bounds with a margin of 20 m reach a position %d m away: %s', (eastM, expected) => {
  const bounds = getBoundsAround([buildPosition(0, 0)], 20);
  expect(areBoundsOverlapping(bounds, getBounds([buildPosition(eastM, 0)]))).toBe(expected);
});
