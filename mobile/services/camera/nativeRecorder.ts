import type { CameraView } from 'expo-camera';

import { MAX_DURATION_S } from '@/domain/recording/limits';

import type { VideoRecorder } from './types';
import { readVideoDurationS } from './videoDuration';

/**
 * The camera keeps running this long after a release. The motion track then has a gap that marks
 * the cut for the analysis, and a slipping thumb does not cut the video at all.
 */
const PAUSE_DELAY_MS = 1000;
/** Android's toggle reads a flag that is updated asynchronously, so toggles must be spaced. */
const MIN_TOGGLE_INTERVAL_MS = 500;

type RecordingCamera = Pick<
  CameraView,
  'recordAsync' | 'stopRecording' | 'toggleRecordingAsync' | 'getSupportedFeatures'
>;

export function createNativeRecorder(camera: RecordingCamera): VideoRecorder {
  // False before iOS 18, where the camera runs through a pause.
  const canPause = camera.getSupportedFeatures().toggleRecordingAsyncAvailable;
  let status: 'stopped' | 'capturing' | 'paused' = 'stopped';
  let lastToggleMs = 0;
  let toggleTimer: ReturnType<typeof setTimeout> | undefined;

  function markStopped(): void {
    clearTimeout(toggleTimer);
    status = 'stopped';
  }

  function stopRecording(): void {
    markStopped();
    camera.stopRecording();
  }

  function togglePause(): void {
    status = status === 'paused' ? 'capturing' : 'paused';
    lastToggleMs = performance.now();
    // After a failed toggle the video time is unknown, so the recording cannot continue.
    camera.toggleRecordingAsync().catch(stopRecording);
  }

  return {
    async record() {
      status = 'capturing';
      // iOS ignores the bit rate unless `codec` is set.
      const video = await camera
        .recordAsync({ maxDuration: MAX_DURATION_S, codec: 'avc1' })
        .finally(markStopped);
      if (!video) throw new Error('recordAsync returned no video: the camera is unmounted');
      return { uri: video.uri, durationS: await readVideoDurationS(video.uri) };
    },
    pause() {
      clearTimeout(toggleTimer);
      if (canPause && status === 'capturing') toggleTimer = setTimeout(togglePause, PAUSE_DELAY_MS);
    },
    resume() {
      clearTimeout(toggleTimer);
      if (status !== 'paused') return;
      const delayMs = Math.max(0, lastToggleMs + MIN_TOGGLE_INTERVAL_MS - performance.now());
      toggleTimer = setTimeout(togglePause, delayMs);
    },
    stop: stopRecording,
    isCapturing: () => status === 'capturing',
  };
}
