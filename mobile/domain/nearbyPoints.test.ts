import { findNearbyPoints, findSamePoint, isOutOfRange } from './nearbyPoints';

const POSITION = { lat: 62, lon: 25 };
const createPoint = (northM) => ({ northM, lat: 62 + northM / 111_195, lon: 25 });

test('findNearbyPoints lists the points within 50 m, nearest first', () => {
  const nearbyPoints = findNearbyPoints([49, 51, -3, 20].map(createPoint), POSITION);
  expect(nearbyPoints.map(({ point }) => point.northM)).toEqual([-3, 20, 49]);
});

test('findSamePoint returns the nearest point within 15 m', () => {
  expect(findSamePoint([14.9, 14].map(createPoint), POSITION).northM).toBe(14);
});

test('findSamePoint ignores a point beyond 15 m', () => {
  expect(findSamePoint([createPoint(15.1)], POSITION)).toBeUndefined();
});

test.each([
  [70, 5, true],
  [70, 25, false],
])(
  'a point at %d m with an accuracy of %d m is out of range: %s',
  (distanceM, accuracyM, expected) => {
    expect(isOutOfRange(distanceM, accuracyM)).toBe(expected);
  },
);
