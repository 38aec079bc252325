import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useOrientation } from '@/hooks/useOrientation';
import { useServices } from '@/hooks/useServices';
import type { VideoRecorder } from '@/services/camera/types';

import {
  createRecordingSession,
  type FinishedRecording,
  type RecordingStore,
} from '../recordingSession';

type RecordingControls = {
  store: RecordingStore;
  /** Whether both the camera and the sensors have started. */
  isReady: boolean;
  attachRecorder: (recorder: VideoRecorder) => void;
  finishRecording: () => void;
};

/** Connects a recording session to the sensors and the app state. It records while `isHeld`. */
export function useRecordingControls(
  isHeld: boolean,
  onFinish: (recording: FinishedRecording) => void,
): RecordingControls {
  const services = useServices();
  const [session] = useState(() => createRecordingSession(services));
  const [hasRecorder, setHasRecorder] = useState(false);
  const hasOrientation = useStore(session.store, (state) => state.orientation !== undefined);
  const isVisible = useIsScreenVisible();
  const isReady = hasRecorder && hasOrientation;

  useOrientation(session.addSample);

  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => session.onFinish((recording) => handleFinish(recording)), [session]);

  useEffect(() => {
    // Both platforms close the camera in the background, so a recording cannot continue.
    if (!isVisible) session.dispatch({ type: 'end', reason: 'interrupted' });
    else session.dispatch({ type: isHeld && isReady ? 'hold' : 'release' });
  }, [isHeld, isReady, isVisible, session]);

  const attachRecorder = useCallback(
    (recorder: VideoRecorder) => {
      session.attachRecorder(recorder);
      setHasRecorder(true);
    },
    [session],
  );

  return {
    store: session.store,
    isReady,
    attachRecorder,
    finishRecording: () => session.dispatch({ type: 'end', reason: 'finishedByUser' }),
  };
}
