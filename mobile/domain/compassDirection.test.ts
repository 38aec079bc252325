import { getCompassDirection } from './compassDirection';

test.each([
  [22, 'north'],
  [23, 'northEast'],
  [350, 'north'],
  [-90, 'west'],
  [540, 'south'],
])('a bearing of %d° is %s', (bearingDeg, expected) => {
  expect(getCompassDirection(bearingDeg)).toBe(expected);
});
