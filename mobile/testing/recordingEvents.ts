import { normalizeDeg } from '@/domain/angles';
import { INITIAL_RECORDING_STATE, reduceRecording } from '@/domain/recording/stateMachine';

const SAMPLE_INTERVAL_S = 0.125;

/**
 * Runs the recording state machine. A step is an event type, an end reason, or a movement such as
 * `{ turnDeg: 90, durationS: 4, tiltDeg: 70, isCapturing: false }`.
 */
export function runRecording(...steps) {
  let state = INITIAL_RECORDING_STATE;
  let orientation = { timestampS: 500, headingDeg: 300.5, tiltDeg: 90, rollDeg: 0 };
  const dispatch = (event) => (state = reduceRecording(state, event));

  function move({
    turnDeg = 0,
    durationS = Math.abs(turnDeg) / 20,
    tiltDeg = 90,
    rollDeg = 0,
    isCapturing = true,
  }) {
    const sampleCount = Math.round(durationS / SAMPLE_INTERVAL_S);
    const start = orientation;
    for (let index = 0; index < sampleCount; index += 1) {
      orientation = {
        timestampS: orientation.timestampS + SAMPLE_INTERVAL_S,
        headingDeg: normalizeDeg(start.headingDeg + (turnDeg * index) / (sampleCount - 1)),
        tiltDeg,
        rollDeg,
      };
      dispatch({ type: 'sample', orientation, isCapturing });
    }
  }

  move({ durationS: 1, isCapturing: false });
  for (const step of steps) {
    if (step === 'hold' || step === 'release') dispatch({ type: step });
    else if (typeof step === 'string') dispatch({ type: 'end', reason: step });
    else move(step);
  }
  return state;
}
