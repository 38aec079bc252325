import { type Coverage, getCoverageDeg } from './coverage';
import { MAX_TILT_DEG, MAX_TURN_SPEED_DEG_PER_S, MIN_COVERAGE_DEG, MIN_TILT_DEG } from './limits';
import { getTurnSpeedDegPerS } from './motionTrack';
import type { RecordingState } from './stateMachine';

const MAX_ROLL_DEG = 10;

export type Cue =
  | 'ready'
  | 'aimHigher'
  | 'aimLower'
  | 'straighten'
  | 'slowDown'
  | 'fillGap'
  | 'keepTurning'
  | 'completeTurn'
  | 'canSave'
  | 'finishing';

export const WARNING_CUES: readonly Cue[] = [
  'aimHigher',
  'aimLower',
  'straighten',
  'slowDown',
  'fillGap',
];

/** Returns the most urgent instruction for the user. */
export function getCue(state: RecordingState): Cue {
  const { phase, orientation, coverage } = state;
  if (phase === 'ended') return 'finishing';
  if (phase === 'paused') {
    return getCoverageDeg(coverage) >= MIN_COVERAGE_DEG ? 'canSave' : 'completeTurn';
  }
  if (orientation && orientation.tiltDeg < MIN_TILT_DEG) return 'aimHigher';
  if (orientation && orientation.tiltDeg > MAX_TILT_DEG) return 'aimLower';
  if (orientation && Math.abs(orientation.rollDeg) > MAX_ROLL_DEG) return 'straighten';
  if (phase === 'ready') return 'ready';

  const speedDegPerS = getTurnSpeedDegPerS(state.samples.slice(state.segmentStartIndex));
  if (speedDegPerS > MAX_TURN_SPEED_DEG_PER_S) return 'slowDown';
  return countArcs(coverage) > 1 ? 'fillGap' : 'keepTurning';
}

/** A second arc appears when the user turns further during a pause. */
function countArcs(coverage: Coverage): number {
  return coverage.filter((isCovered, sector) => isCovered && !coverage.at(sector - 1)).length;
}
