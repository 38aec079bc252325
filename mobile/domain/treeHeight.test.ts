import fc from 'fast-check';

import { toDegrees } from './angles';
import { calculateTreeHeightM, findMedianTree, findSightingProblem } from './treeHeight';

fc.configureGlobal({ seed: 1 });

test('calculateTreeHeightM recovers the height uphill and downhill', () => {
  const scenes = fc.record({
    heightM: fc.integer({ min: 2, max: 50 }),
    distanceM: fc.integer({ min: 3, max: 60 }),
    baseAbovePhoneM: fc.integer({ min: -8, max: 8 }),
  });
  fc.assert(
    fc.property(scenes, ({ heightM, distanceM, baseAbovePhoneM }) => {
      const baseElevationDeg = toDegrees(Math.atan2(baseAbovePhoneM, distanceM));
      const topElevationDeg = toDegrees(Math.atan2(baseAbovePhoneM + heightM, distanceM));
      expect(calculateTreeHeightM({ distanceM, baseElevationDeg, topElevationDeg })).toBe(heightM);
    }),
  );
});

test.each([
  [-4, 45, undefined],
  [45, -4, 'topBelowBase'],
  [-4, 70, 'tooClose'],
  [-4, -2, 'outOfRange'],
])(
  'a sighting from %d° to %d° at 20 m has the problem %s',
  (baseElevationDeg, topElevationDeg, expected) => {
    expect(findSightingProblem({ distanceM: 20, baseElevationDeg, topElevationDeg })).toBe(
      expected,
    );
  },
);

test('findMedianTree takes the median diameter of the most common species', () => {
  const trees = [
    { species: 'birch', dbhCm: 22 },
    { species: 'pine', dbhCm: 35 },
    { species: 'pine', dbhCm: 18 },
    { species: 'spruce', dbhCm: 12 },
    { species: 'pine', dbhCm: 27 },
  ];
  expect(findMedianTree(trees)).toEqual({ species: 'pine', dbhCm: 27 });
});
