import type { DevControls } from '@/dev/controls';
import type { VideoRecorder } from '@/services/camera/types';

import type { SimulatedTurn } from './simulatedTurn';
import { waitWhileStalled } from './waitWhileStalled';

/** Runs `turn` while it records, and returns the sample's own `videoUri` as the recording. */
export function createSimulatedRecorder(
  controls: DevControls,
  turn: SimulatedTurn,
  videoUri: string,
): VideoRecorder {
  let finishRecording: (() => void) | undefined;

  return {
    record: () =>
      new Promise((resolve) => {
        const unsubscribe = controls.subscribe(({ isCameraInterrupted }) => {
          if (isCameraInterrupted) finishRecording?.();
        });
        finishRecording = () => {
          unsubscribe();
          turn.setTurning(false);
          // The track is exact already, and the sample outlasts the turn, so no duration is given.
          resolve(waitWhileStalled(controls, 'camera').then(() => ({ uri: videoUri })));
        };
        turn.setTurning(true);
      }),
    pause: () => turn.setTurning(false),
    resume: () => turn.setTurning(true),
    stop: () => finishRecording?.(),
    isCapturing: turn.isTurning,
  };
}
