import fc from 'fast-check';

import { getAngleDifferenceDeg, toRadians } from './angles';
import { createSampleFilter, getCameraOrientation, getFacingDeg } from './orientation';

fc.configureGlobal({ seed: 1 });

/** Returns the Euler angles that Android reports for a pose, as `SensorManager.getOrientation` does. */
function getDeviceRotation({ headingDeg, tiltDeg, rollDeg }) {
  const { sin, cos } = Math;
  const [heading, tilt, roll] = [headingDeg, tiltDeg, rollDeg].map(toRadians);
  // The device's axes before the roll, as east, north and up.
  const right = [cos(heading), -sin(heading), 0];
  const top = [sin(heading) * cos(tilt), cos(heading) * cos(tilt), sin(tilt)];
  const xAxis = right.map((value, axis) => value * cos(roll) - top[axis] * sin(roll));
  const yAxis = right.map((value, axis) => value * sin(roll) + top[axis] * cos(roll));
  return {
    alpha: -Math.atan2(yAxis[0], yAxis[1]),
    beta: Math.asin(yAxis[2]),
    gamma: Math.atan2(-xAxis[2], cos(tilt)),
  };
}

describe('getCameraOrientation', () => {
  test('recovers the pose on both sides of upright', () => {
    const poses = fc.record({
      headingDeg: fc.integer({ min: 0, max: 359 }),
      tiltDeg: fc.integer({ min: 20, max: 160 }).map((tiltDeg) => tiltDeg + 0.5),
      rollDeg: fc.integer({ min: -40, max: 40 }),
    });
    fc.assert(
      fc.property(poses, (pose) => {
        const actual = getCameraOrientation(getDeviceRotation(pose), 0);
        expect(getAngleDifferenceDeg(pose.headingDeg, actual.headingDeg)).toBeCloseTo(0, 6);
        expect(actual.tiltDeg).toBeCloseTo(pose.tiltDeg, 6);
        expect(actual.rollDeg).toBeCloseTo(pose.rollDeg, 6);
      }),
    );
  });

  test("adds the bearing of the reference frame's Y axis", () => {
    const rotation = getDeviceRotation({ headingDeg: 100, tiltDeg: 85, rollDeg: 0 });
    expect(getCameraOrientation(rotation, 270).headingDeg).toBeCloseTo(10);
  });
});

test('getFacingDeg follows the top edge of a nearly flat phone, whichever way it leans', () => {
  const leanRad = fc.integer({ min: -5, max: 5 }).map((leanDeg) => toRadians(leanDeg + 0.5));
  fc.assert(
    fc.property(leanRad, leanRad, (beta, gamma) => {
      const orientation = getCameraOrientation({ alpha: toRadians(-70), beta, gamma }, 0);
      expect(Math.abs(getFacingDeg(orientation) - 70)).toBeLessThan(1);
    }),
  );
});

describe('createSampleFilter', () => {
  const filterHeadings = (headingsDeg) =>
    headingsDeg
      .map((headingDeg, index) => ({ timestampS: index / 30, headingDeg, tiltDeg: 90, rollDeg: 0 }))
      .filter(createSampleFilter())
      .map(({ headingDeg }) => headingDeg);

  test('rejects an isolated jump', () => {
    expect(filterHeadings([358, 359, 180, 1, 2])).toEqual([358, 359, 1, 2]);
  });

  test('follows a jump that the next sample confirms', () => {
    expect(filterHeadings([10, 90, 91, 92])).toEqual([10, 91, 92]);
  });

  test('rejects a non-finite value', () => {
    expect(filterHeadings([NaN, 10, NaN, 11])).toEqual([10, 11]);
  });

  test('rejects a repeated timestamp', () => {
    const sample = { timestampS: 5, headingDeg: 0, tiltDeg: 90, rollDeg: 0 };
    expect([sample, sample].filter(createSampleFilter())).toEqual([sample]);
  });
});
