import { useEffect, useMemo, useState } from 'react';

import type { VideoSource } from '@/services/video-playback/types';
import type { Profile } from '@/stores/profile';
import type { ImageKind } from '@/stores/storageLayout';

import { useIsOnline } from './useIsOnline';
import { useProfile } from './useProfile';
import { useMeasurement } from './useRecords';

export type MediaStatus = 'loading' | 'ready' | 'unavailable';
export type ImageState = { status: MediaStatus; uri?: string };

type Loader<Value> = () => Promise<Value | undefined>;

/** Runs `load`, and again when the connection changes while its value is missing. */
function useLoadedValue<Value>(load: Loader<Value> | undefined): [MediaStatus, Value?] {
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<{ load: Loader<Value>; value?: Value }>();
  const value = outcome?.load === load ? outcome?.value : undefined;

  useEffect(() => {
    if (!load || value) return;
    let isCurrent = true;
    void load()
      .catch(() => undefined)
      .then((loadedValue) => isCurrent && setOutcome({ load, value: loadedValue }));
    return () => {
      isCurrent = false;
    };
  }, [load, value, isOnline]);

  if (value) return ['ready', value];
  return [!load || outcome?.load === load ? 'unavailable' : 'loading'];
}

function useImage(measurementId: string | undefined, kind: ImageKind): ImageState {
  const { images } = useProfile();
  const isDone = useMeasurement(measurementId)?.status === 'done';
  const load = useMemo(
    () => (measurementId && isDone ? () => images.load(measurementId, kind) : undefined),
    [images, measurementId, isDone, kind],
  );
  const [status, uri] = useLoadedValue(load);
  return { status, uri };
}

/** Returns the measurement's panorama, downloading it when it is not on the phone. */
export function usePanorama(measurementId?: string): ImageState {
  return useImage(measurementId, 'panorama');
}

/** Returns the measurement's thumbnail, downloading it when it is not on the phone. */
export function useThumbnail(measurementId?: string): ImageState {
  return useImage(measurementId, 'thumbnail');
}

async function findBackupSource({ api, services }: Profile, id: string): Promise<VideoSource> {
  // One byte shows whether the server has the video and can be reached.
  await api.request((client) =>
    client.GET('/measurements/{id}/video', {
      params: { path: { id } },
      headers: { Range: 'bytes=0-0' },
      parseAs: 'arrayBuffer',
    }),
  );
  return api.runWithToken(async (token) => ({
    uri: `${services.apiUrl}/measurements/${id}/video`,
    headers: { Authorization: `Bearer ${token}` },
  }));
}

/** Returns the video on the phone, or else its backup on the server. */
export function useVideoSource(measurementId: string): {
  status: MediaStatus;
  source?: VideoSource;
} {
  const profile = useProfile();
  const { videoPath, videoRemoteId } = useMeasurement(measurementId) ?? {};
  const load = useMemo<Loader<VideoSource>>(
    () => async () => {
      const file = videoPath && (await profile.services.files.getInfo(videoPath));
      if (file) return { uri: file.uri };
      return videoRemoteId ? findBackupSource(profile, measurementId) : undefined;
    },
    [profile, measurementId, videoPath, videoRemoteId],
  );
  const [status, source] = useLoadedValue(load);
  return { status, source };
}
