import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DevControls } from '@/dev/controls';
import type { CameraPreviewProps, CameraService } from '@/services/camera/types';

import { SAMPLE_RECORDINGS } from './sampleRecordings';
import { createSimulatedPermission } from './simulatedPermission';
import { createSimulatedRecorder } from './simulatedRecorder';
import type { SimulatedTurn } from './simulatedTurn';
import { addStrapShortcuts } from './strapShortcuts';
import { getVideoStyle } from './videoStyle';
import { waitWhileStalled } from './waitWhileStalled';

/** Chromium throws above this rate. */
const MAX_PLAYBACK_RATE = 16;

/** A camera that shows a sample video and plays it while the simulated user turns. */
export function createSimulatedCamera(controls: DevControls, turn: SimulatedTurn): CameraService {
  /** The element only illustrates the turn. Its own clock never reaches the motion track. */
  function followTurn(video: HTMLVideoElement): () => void {
    let previousTimeS = 0;
    return turn.motion.subscribe(({ timestampS }) => {
      const isAdvancing = timestampS > previousTimeS;
      previousTimeS = timestampS;
      if (isAdvancing && video.paused && !video.ended) {
        video.playbackRate = Math.min(controls.getState().turnSpeed, MAX_PLAYBACK_RATE);
        // play() rejects when pause() comes before the first frame.
        video.play().catch(() => undefined);
      } else if (!isAdvancing && !video.paused) {
        video.pause();
        video.currentTime = timestampS;
      }
    });
  }

  function SimulatedCameraPreview({ onReady, onError }: CameraPreviewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const [{ videoUri, samples }] = useState(
      SAMPLE_RECORDINGS[controls.getState().sampleRecording],
    );
    const reportStart = useEffectEvent(() =>
      controls.getState().isCameraAvailable
        ? onReady?.(createSimulatedRecorder(controls, turn, videoUri))
        : onError(),
    );

    useEffect(() => {
      turn.loadTrack(samples);
      void waitWhileStalled(controls, 'camera').then(() => reportStart());
      return videoRef.current ? followTurn(videoRef.current) : undefined;
    }, [samples]);
    useEffect(() => addStrapShortcuts(), []);

    return (
      <video
        ref={videoRef}
        src={videoUri}
        style={getVideoStyle('cover')}
        muted
        playsInline
        aria-hidden
      />
    );
  }

  return {
    permission: createSimulatedPermission(controls, 'cameraPermission'),
    Preview: SimulatedCameraPreview,
    getFreeBytes: () => (controls.getState().isDiskFull ? 0 : Infinity),
    // The recording is a bundled asset, so there is no temporary file.
    discardVideo: () => undefined,
  };
}
