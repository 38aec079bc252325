import { hasStatus } from '@/services/api/errors';

import type { AppData } from '../appData';
import type { Profile } from '../profile';

type VideoUpload = {
  measurementId: string;
  path: string;
  sizeBytes: number;
  /** The server's partial upload, if it has one. */
  videoRemoteId?: string;
};

async function createUpload({ api }: Profile, video: VideoUpload): Promise<string> {
  const header = {
    'Tus-Resumable': '1.0.0',
    'Upload-Length': video.sizeBytes,
    'Upload-Metadata': `measurementId ${btoa(video.measurementId)}`,
  };
  const upload = await api.request((client) => client.POST('/videos', { params: { header } }));
  return upload.videoRemoteId;
}

async function sendRemainingBytes(
  profile: Profile,
  { connectivity }: AppData,
  { measurementId, path, sizeBytes, videoRemoteId }: VideoUpload,
): Promise<void> {
  const controller = new AbortController();

  function abortIfObsolete(): void {
    const isDeleted = profile.measurements.get(measurementId)?.deleted;
    if (isDeleted || profile.signal.aborted || !connectivity.getState().isOnline) {
      controller.abort();
    }
  }

  const unsubscribeMeasurements = profile.measurements.store.subscribe(abortIfObsolete);
  const unsubscribeConnectivity = connectivity.subscribe(abortIfObsolete);
  profile.signal.addEventListener('abort', abortIfObsolete);
  abortIfObsolete();
  // A locked screen suspends the app, and an upload takes longer than the screen timeout.
  const releaseWakeLock = profile.services.keepAwake.acquireLock();
  try {
    await profile.api.runWithToken((token) =>
      profile.services.uploader.upload({
        url: `${profile.services.apiUrl}/videos/${videoRemoteId}`,
        token,
        path,
        sizeBytes,
        signal: controller.signal,
        onProgress: (sentBytes) =>
          profile.progress.setState({ [measurementId]: { sentBytes, totalBytes: sizeBytes } }),
      }),
    );
  } finally {
    releaseWakeLock();
    unsubscribeMeasurements();
    unsubscribeConnectivity();
    profile.signal.removeEventListener('abort', abortIfObsolete);
  }
}

/**
 * Sends the part of the video that the server lacks, and resolves to its `videoRemoteId`. It stops
 * with `NetworkError` when the phone goes offline, the measurement is deleted or the profile closes.
 */
export async function uploadVideo(
  profile: Profile,
  appData: AppData,
  video: VideoUpload,
): Promise<string> {
  if (video.videoRemoteId) {
    try {
      await sendRemainingBytes(profile, appData, video);
      return video.videoRemoteId;
    } catch (error) {
      // The server removes abandoned uploads.
      if (!hasStatus(error, 404)) throw error;
    }
  }
  const videoRemoteId = await createUpload(profile, video);
  await sendRemainingBytes(profile, appData, { ...video, videoRemoteId });
  return videoRemoteId;
}
