export const FULL_TURN_DEG = 360;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % FULL_TURN_DEG) + FULL_TURN_DEG) % FULL_TURN_DEG;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeDeg(toDeg - fromDeg + 180) - 180;
}
