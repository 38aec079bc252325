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

async function createUpload(profile: Profile, video: VideoUpload): Promise<string> {
  const header = {
    'Tus-Resumable': '1.0.0',
    'Upload-Length': video.sizeBytes,
    'Upload-Metadata': `measurementId ${btoa(video.measurementId)}`,
  };
  const upload = await profile.api.request((client) =>
    client.POST('/videos', { params: { header } }),
  );
  return upload.videoRemoteId;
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
  const { activeProfile, connectivity } = appData;
  const { measurementId, path, sizeBytes } = video;
  const videoRemoteId = video.videoRemoteId ?? (await createUpload(profile, video));
  const controller = new AbortController();

  function abortIfObsolete(): void {
    const isDeleted = profile.measurements.get(measurementId)?.deleted;
    if (isDeleted || profile.signal.aborted || !connectivity.getState().isOnline)
      controller.abort();
  }

  const subscriptions = [profile.measurements.store, activeProfile, connectivity].map((store) =>
    store.subscribe(abortIfObsolete),
  );
  abortIfObsolete();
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
    return videoRemoteId;
  } catch (error) {
    // The server removes partial uploads that have been idle for long.
    if (!video.videoRemoteId || !hasStatus(error, 404)) throw error;
    return await uploadVideo(profile, appData, { ...video, videoRemoteId: undefined });
  } finally {
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
