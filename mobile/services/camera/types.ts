import type { ComponentType } from 'react';

import type { Permission } from '@/services/permission/types';

export type RecordedVideo = {
  /** A temporary file. */
  uri: string;
  /** Read from the file. Absent when it is unknown. */
  durationS?: number;
};

/** Records one video from a mounted preview. */
export type VideoRecorder = {
  /** Resolves when the recording ends, for any reason. */
  record(): Promise<RecordedVideo>;
  /** Requests a pause. The camera may comply late or never; see `isCapturing`. */
  pause(): void;
  resume(): void;
  stop(): void;
  /** Whether frames are being written, so that video time advances. */
  isCapturing(): boolean;
};

export type CameraPreviewProps = {
  onReady?: (recorder: VideoRecorder) => void;
  onError: () => void;
};

export type CameraService = {
  permission: Permission;
  /** Shows the back camera and fills its parent. Overlays must be its siblings. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Returns the free space on the volume that receives recordings. */
  getFreeBytes(): number;
  /** Deletes a temporary recording, if it still exists. */
  discardVideo(uri: string): void;
};
