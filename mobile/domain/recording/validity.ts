import type { MotionSample } from '@/types/api';

import { getCoverageDeg } from './coverage';
import {
  MAX_BAD_TILT_SHARE,
  MAX_GPS_ACCURACY_M,
  MAX_TILT_DEG,
  MIN_COVERAGE_DEG,
  MIN_TILT_DEG,
} from './limits';
import type { RecordingState } from './stateMachine';

/** A reason why a recording cannot be saved. */
export type RecordingProblem = 'timeLimit' | 'interrupted' | 'incompleteTurn' | 'badTilt';

export function isTiltValid(tiltDeg: number): boolean {
  return tiltDeg >= MIN_TILT_DEG && tiltDeg <= MAX_TILT_DEG;
}

export function isTrackUpright(samples: readonly MotionSample[]): boolean {
  const badTiltCount = samples.filter((sample) => !isTiltValid(sample.tiltDeg)).length;
  return badTiltCount <= samples.length * MAX_BAD_TILT_SHARE;
}

/** `accuracyM` is null for a position that was placed on the map. */
export function isGpsWeak(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > MAX_GPS_ACCURACY_M;
}

export function findRecordingProblem(state: RecordingState): RecordingProblem | undefined {
  if (state.endReason === 'timeLimit') return 'timeLimit';
  if (getCoverageDeg(state.coverage) < MIN_COVERAGE_DEG) {
    return state.endReason === 'interrupted' ? 'interrupted' : 'incompleteTurn';
  }
  return isTrackUpright(state.samples) ? undefined : 'badTilt';
}
