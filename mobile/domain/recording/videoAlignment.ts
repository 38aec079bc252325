import { createMotionSample } from './motionTrack';
import type { RecordingState } from './stateMachine';

/** No start delay is this long, so a larger difference means that the camera lost frames. */
const MAX_CLOCK_ERROR_S = 3;

/**
 * Shifts the track so that it ends with the video. The camera reports no start time and starts
 * late, but it stops promptly. Returns undefined when the video does not hold the whole track.
 */
export function alignToVideo(
  state: RecordingState,
  videoDurationS: number,
): RecordingState | undefined {
  const startDelayS = state.videoTimeS - videoDurationS;
  if (Math.abs(startDelayS) > MAX_CLOCK_ERROR_S) return undefined;

  const samples = state.samples
    .filter(({ timeS }) => timeS >= startDelayS)
    .map((sample) => createMotionSample(sample, sample.timeS - startDelayS));
  return { ...state, samples, videoTimeS: videoDurationS };
}
