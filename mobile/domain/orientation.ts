import { getAngleDifferenceDeg, normalizeDeg, toDegrees, toRadians } from './angles';

/** The pose of the back camera. */
export type Orientation = {
  /** Bearing of the camera axis, clockwise from magnetic north. */
  headingDeg: number;
  /** 0 is screen up and 90 is upright. Above 90 the camera points above the horizon. */
  tiltDeg: number;
  /** Positive when the phone is rotated clockwise as its user sees it. */
  rollDeg: number;
};

export type OrientationSample = Orientation & {
  /** Time on the sensor clock, whose origin is arbitrary. */
  timestampS: number;
};

/** Euler angles in radians of the device rotation Rz(alpha)·Rx(beta)·Ry(gamma). */
export type DeviceRotation = { alpha: number; beta: number; gamma: number };

export const UPRIGHT_TILT_DEG = 90;

/** A hand cannot turn the phone this far between two sensor samples. */
const MAX_HEADING_STEP_DEG = 20;

/**
 * Returns the pose of the camera axis (-Z). `alpha` alone is not a heading, because the Euler
 * angles are in gimbal lock when the phone is upright. `yAxisBearingDeg` is the bearing of the
 * Y axis of the platform's reference frame.
 */
export function getCameraOrientation(
  { alpha, beta, gamma }: DeviceRotation,
  yAxisBearingDeg: number,
): Orientation {
  const { sin, cos } = Math;
  const axisX = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
  const axisY = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
  return {
    headingDeg: normalizeDeg(toDegrees(Math.atan2(axisX, axisY)) + yAxisBearingDeg),
    tiltDeg: toDegrees(Math.acos(cos(beta) * cos(gamma))),
    rollDeg: toDegrees(Math.atan2(cos(beta) * sin(gamma), sin(beta))),
  };
}

/** Returns the magnetic bearing that the user faces, whether the phone is flat or upright. */
export function getFacingDeg({ headingDeg, tiltDeg, rollDeg }: Orientation): number {
  const roll = toRadians(rollDeg);
  const yawFromRoll = Math.atan2(Math.sin(roll) * Math.cos(toRadians(tiltDeg)), Math.cos(roll));
  return normalizeDeg(headingDeg + toDegrees(yawFromRoll));
}

/**
 * Creates a predicate for one sensor stream. It rejects repeated timestamps, non-finite values and
 * the isolated heading jumps that rounding causes near gimbal lock. A jump is accepted once the
 * next sample confirms it.
 */
export function createSampleFilter(): (sample: OrientationSample) => boolean {
  let lastSeen: OrientationSample | undefined;
  let lastAccepted: OrientationSample | undefined;

  return (sample) => {
    if (!Object.values(sample).every(Number.isFinite)) return false;
    if (sample.timestampS === lastSeen?.timestampS) return false;

    const isAccepted = isContinuous(lastAccepted, sample) || isContinuous(lastSeen, sample);
    lastSeen = sample;
    if (isAccepted) lastAccepted = sample;
    return isAccepted;
  };
}

function isContinuous(previous: Orientation | undefined, next: Orientation): boolean {
  if (!previous) return true;
  const stepDeg = getAngleDifferenceDeg(getFacingDeg(previous), getFacingDeg(next));
  return Math.abs(stepDeg) <= MAX_HEADING_STEP_DEG;
}
