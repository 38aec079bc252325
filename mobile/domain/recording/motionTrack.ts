import { FULL_TURN_DEG, getAngleDifferenceDeg } from '@/domain/angles';
import type { Orientation } from '@/domain/orientation';
import type { MotionSample, MotionTrack } from '@/types/api';

const MOTION_TRACK_VERSION = 1;
/** Long enough to average out the sway of single steps. */
const SPEED_WINDOW_S = 0.8;

/** Rounds the values to the sensors' precision, which halves the size of the stored track. */
export function createMotionSample(orientation: Orientation, videoTimeS: number): MotionSample {
  return {
    timeS: Number(videoTimeS.toFixed(3)),
    headingDeg: Number(orientation.headingDeg.toFixed(2)) % FULL_TURN_DEG,
    tiltDeg: Number(orientation.tiltDeg.toFixed(2)),
    rollDeg: Number(orientation.rollDeg.toFixed(2)),
  };
}

export function createMotionTrack(
  samples: readonly MotionSample[],
  phoneHeightCm: number,
): MotionTrack {
  return {
    version: MOTION_TRACK_VERSION,
    cameraHeightM: phoneHeightCm / 100,
    samples: [...samples],
  };
}

/**
 * Returns the unsigned turn speed at the end of `segment`, a run of samples with no pause. Returns
 * 0 while the segment is shorter than the averaging window.
 */
export function getTurnSpeedDegPerS(segment: readonly MotionSample[]): number {
  const last = segment.at(-1);
  const first = last && segment.findLast(({ timeS }) => last.timeS - timeS >= SPEED_WINDOW_S);
  if (!last || !first) return 0;
  const turnDeg = getAngleDifferenceDeg(first.headingDeg, last.headingDeg);
  return Math.abs(turnDeg) / (last.timeS - first.timeS);
}
