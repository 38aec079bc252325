import { getBearingDeg, getDistanceM } from './geodesy';

const ORIGIN = { lat: 60, lon: 25 };

test('a minute of latitude is about one nautical mile', () => {
  expect(getDistanceM(ORIGIN, { lat: 60 + 1 / 60, lon: 25 })).toBeCloseTo(1853, 0);
});

test('a minute of longitude at 60° N is half as long', () => {
  expect(getDistanceM(ORIGIN, { lat: 60, lon: 25 + 1 / 60 })).toBeCloseTo(926.6, 0);
});

test.each([
  [0.001, 0, 0],
  [0.001, 0.002, 45],
  [-0.001, 0, 180],
  [0, -0.001, 270],
])('an offset of %d° N and %d° E has a bearing of %d°', (north, east, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, { lat: 60 + north, lon: 25 + east })).toBeCloseTo(expectedDeg, 1);
});
