import { getRelativeBearingDeg, hasArrived } from './wayfinding';

test('true north is to the left of a user who faces magnetic north', () => {
  expect(getRelativeBearingDeg({ headingDeg: 0, tiltDeg: 45, rollDeg: 0 }, 0)).toBe(349);
});

test.each([
  [4, 2, true],
  [9, 10, true],
  [9, 4, false],
  [40, 60, false],
])(
  'at %d m with an accuracy of %d m the user has arrived: %s',
  (distanceM, accuracyM, expected) => {
    expect(hasArrived(distanceM, accuracyM)).toBe(expected);
  },
);
