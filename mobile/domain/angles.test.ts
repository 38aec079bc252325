import fc from 'fast-check';

import { getAngleDifferenceDeg, normalizeDeg } from './angles';

fc.configureGlobal({ seed: 1 });

test('normalizeDeg returns an angle in [0, 360)', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e4, max: 1e4, noNaN: true }), (angleDeg) => {
      expect(normalizeDeg(angleDeg)).toBeGreaterThanOrEqual(0);
      expect(normalizeDeg(angleDeg)).toBeLessThan(360);
    }),
  );
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
])('the rotation from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getAngleDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
});
