import { FULL_TURN_DEG, getAngleDifferenceDeg } from '@/domain/angles';
import type { OrientationSample } from '@/domain/orientation';
import type { MotionSample } from '@/types/api';

import { addArc, type Coverage, EMPTY_COVERAGE, getCoverageDeg } from './coverage';
import { MAX_DURATION_S } from './limits';
import { createMotionSample } from './motionTrack';

/**
 * Rotation during a pause adds no coverage, unless it is this small: the frames on either side of
 * the pause, each over 30° wide, then show the sectors between them.
 */
const MAX_PAUSE_DRIFT_DEG = 8;

export type RecordingPhase = 'ready' | 'recording' | 'paused' | 'ended';
export type EndReason = 'fullTurn' | 'finishedByUser' | 'timeLimit' | 'interrupted';

export type RecordingState = {
  phase: RecordingPhase;
  endReason?: EndReason;
  videoTimeS: number;
  coverage: Coverage;
  /** The motion track. Pauses add no samples. */
  samples: readonly MotionSample[];
  /** The index in `samples` at which the latest hold began. */
  segmentStartIndex: number;
  /** The latest sensor sample, in any phase. */
  orientation?: OrientationSample;
};

export type RecordingEvent =
  | { type: 'hold' }
  | { type: 'release' }
  | { type: 'end'; reason: 'finishedByUser' | 'interrupted' }
  /** `isCapturing` tells whether the camera has written frames since the previous sample. */
  | { type: 'sample'; orientation: OrientationSample; isCapturing: boolean };

export const INITIAL_RECORDING_STATE: RecordingState = {
  phase: 'ready',
  videoTimeS: 0,
  coverage: EMPTY_COVERAGE,
  samples: [],
  segmentStartIndex: 0,
};

export function reduceRecording(state: RecordingState, event: RecordingEvent): RecordingState {
  if (state.phase === 'ended') return state;

  switch (event.type) {
    case 'hold':
      return state.phase === 'recording'
        ? state
        : { ...state, phase: 'recording', segmentStartIndex: state.samples.length };
    case 'release':
      return state.phase === 'recording' ? { ...state, phase: 'paused' } : state;
    case 'end':
      return state.phase === 'ready' ? state : endRecording(state, event.reason);
    case 'sample':
      return applyLimits(applySample(state, event.orientation, event.isCapturing));
  }
}

function applySample(
  state: RecordingState,
  orientation: OrientationSample,
  isCapturing: boolean,
): RecordingState {
  const elapsedS = orientation.timestampS - (state.orientation ?? orientation).timestampS;
  const videoTimeS = state.videoTimeS + (isCapturing ? elapsedS : 0);
  const next = { ...state, orientation, videoTimeS };
  if (state.phase !== 'recording' || !isCapturing) return next;

  const sample = createMotionSample(orientation, videoTimeS);
  const previous = state.samples.at(-1);
  if (previous && sample.timeS <= previous.timeS) return next;

  const isContinuous =
    previous &&
    (state.samples.length > state.segmentStartIndex ||
      Math.abs(getAngleDifferenceDeg(previous.headingDeg, sample.headingDeg)) <=
        MAX_PAUSE_DRIFT_DEG);
  const arcStart = isContinuous ? previous : sample;
  return {
    ...next,
    samples: [...state.samples, sample],
    coverage: addArc(state.coverage, arcStart.headingDeg, sample.headingDeg),
  };
}

function applyLimits(state: RecordingState): RecordingState {
  if (getCoverageDeg(state.coverage) === FULL_TURN_DEG) return endRecording(state, 'fullTurn');
  return state.videoTimeS >= MAX_DURATION_S ? endRecording(state, 'timeLimit') : state;
}

function endRecording(state: RecordingState, endReason: EndReason): RecordingState {
  return { ...state, phase: 'ended', endReason };
}
