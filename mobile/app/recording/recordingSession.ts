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
import { alignToVideo } from '@/domain/recording/videoAlignment';
import type { RecordedVideo, VideoRecorder } from '@/services/camera/types';
import type { Services } from '@/services/types';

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

export function createRecordingSession({
  camera,
  haptics,
}: Pick<Services, 'camera' | 'haptics'>): RecordingSession {
  const store = createStore(() => INITIAL_RECORDING_STATE);
  let recorder: VideoRecorder | undefined;
  let finishListener: ((recording: FinishedRecording) => void) | undefined;

  function dispatch(event: RecordingEvent): void {
    const previous = store.getState();
    const next = reduceRecording(previous, event);
    store.setState(next, true);
    if (next.phase === previous.phase) return;

    if (next.endReason === 'fullTurn') haptics.play('success');
    if (next.endReason === 'timeLimit') haptics.play('warning');

    if (next.phase === 'ended') recorder?.stop();
    else if (next.phase === 'paused') recorder?.pause();
    else if (previous.phase === 'paused') recorder?.resume();
    else recorder?.record().then(handleCameraStop, () => handleCameraStop(undefined));
  }

  function handleCameraStop(video: RecordedVideo | undefined): void {
    // This has no effect when the state machine stopped the camera itself.
    dispatch({ type: 'end', reason: 'interrupted' });
    if (finishListener) finishListener(validateRecording(video));
    else if (video) camera.discardVideo(video.uri);
  }

  function validateRecording(video: RecordedVideo | undefined): FinishedRecording {
    const state = store.getState();
    const problem = findRecordingProblem(state);
    const alignedState = alignToVideo(state, video?.durationS ?? state.videoTimeS);
    if (video && alignedState && problem !== 'interrupted') {
      return { state: alignedState, videoUri: video.uri, problem };
    }
    const isStorageFull = camera.getFreeBytes() < STORAGE_RESERVE_BYTES;
    return { state, videoUri: video?.uri, problem: isStorageFull ? 'storageFull' : 'interrupted' };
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
