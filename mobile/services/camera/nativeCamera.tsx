import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { VIDEO_BITS_PER_S } from '@/domain/recording/limits';
import { createNativePermission } from '@/services/permission/nativePermission';

import { createNativeRecorder } from './nativeRecorder';
import type { CameraPreviewProps, CameraService } from './types';

function NativeCameraPreview({ onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const hasReportedReady = useRef(false);

  // Android repeats this event whenever the camera reopens.
  function handleCameraReady(): void {
    if (!cameraRef.current || hasReportedReady.current) return;
    hasReportedReady.current = true;
    onReady?.(createNativeRecorder(cameraRef.current));
  }

  // Stabilization would crop and warp the frames, from which trunk widths are measured.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="back"
      mute
      zoom={0}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_S}
      videoStabilizationMode="off"
      onCameraReady={handleCameraReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: CameraService = {
  permission: createNativePermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Preview: NativeCameraPreview,
  getFreeBytes: () => Paths.availableDiskSpace,
  discardVideo(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
