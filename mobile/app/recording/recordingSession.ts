import { createStore, type StoreApi } from 'zustand';

import type { OrientationSample } from '@/domain/orientation';
import { STORAGE_RESERVE_BYTES } from '@/domain/recording/limits';
import {
  INITIAL_RECORDING_STATE,
  type RecordingEvent,
  type RecordingState,
  reduceRecording,
} from '@/domain/recording/stateMachine';
import { findRecordingProblem, type RecordingProblem } from '@/domain/recording/validity';
import type { CameraService, VideoRecorder } from '@/services/camera/types';

export type RecordingStore = StoreApi<RecordingState>;

/** `videoUri` is a temporary file. */
export type AcceptedRecording = { state: RecordingState; videoUri: string; problem?: undefined };

export type RejectedRecording = {
  state: RecordingState;
  /** Absent when the camera failed to write a file. */
  videoUri?: string;
  problem: RecordingProblem | 'storageFull';
};

export type FinishedRecording = AcceptedRecording | RejectedRecording;

/** One attempt at a turn. It runs the state machine and makes the camera follow its phase. */
export type RecordingSession = {
  store: RecordingStore;
  /** Must be called before the first `hold` event. */
  attachRecorder(recorder: VideoRecorder): void;
  dispatch(event: RecordingEvent): void;
  addSample(orientation: OrientationSample): void;
  /** Returns a function that abandons the session and deletes an unfinished video. */
  onFinish(listener: (recording: FinishedRecording) => void): () => void;
};

export function createRecordingSession(camera: CameraService): RecordingSession {
  const store = createStore(() => INITIAL_RECORDING_STATE);
  let recorder: VideoRecorder | undefined;
  let finishListener: ((recording: FinishedRecording) => void) | undefined;

  function dispatch(event: RecordingEvent): void {
    const previous = store.getState();
    const next = reduceRecording(previous, event);
    store.setState(next, true);
    if (next.phase === previous.phase) return;

    if (next.phase === 'ended') recorder?.stop();
    else if (next.phase === 'paused') recorder?.pause();
    else if (previous.phase === 'paused') recorder?.resume();
    else recorder?.record().then(handleCameraStop, () => handleCameraStop(undefined));
  }

  function handleCameraStop(videoUri: string | undefined): void {
    // This has no effect when the state machine stopped the camera itself.
    dispatch({ type: 'end', reason: 'interrupted' });
    if (finishListener) finishListener(validateRecording(videoUri));
    else if (videoUri) camera.discardVideo(videoUri);
  }

  function validateRecording(videoUri: string | undefined): FinishedRecording {
    const state = store.getState();
    const problem = findRecordingProblem(state);
    if (!videoUri || problem === 'interrupted') {
      const isStorageFull = camera.getFreeBytes() < STORAGE_RESERVE_BYTES;
      return { state, videoUri, problem: isStorageFull ? 'storageFull' : 'interrupted' };
    }
    return { state, videoUri, problem };
  }

  return {
    store,
    dispatch,
    addSample(orientation) {
      dispatch({ type: 'sample', orientation, isCapturing: recorder?.isCapturing() ?? false });
    },
    attachRecorder(readyRecorder) {
      recorder = readyRecorder;
    },
    onFinish(listener) {
      finishListener = listener;
      return () => {
        finishListener = undefined;
        dispatch({ type: 'end', reason: 'interrupted' });
      };
    },
  };
}
