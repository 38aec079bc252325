import { getNextAttemptTime } from '@/domain/uploadRetry';
import { ApiError } from '@/services/api/errors';
import type { MeasurementState } from '@/types/api';
import type { StoredMeasurement } from '@/types/records';

import type { AppData } from '../appData';
import { readJsonFile } from '../jsonFiles';
import { patchMeasurement } from '../measurementStorage';
import type { Profile } from '../profile';
import { motionTrackSchema } from '../schemas/analysis';
import { getMotionPath } from '../storageLayout';
import { fetchServerState } from './results';
import { applyServerState, failMeasurement } from './serverState';
import { uploadVideo } from './uploadVideo';

function isUploadDue(measurement: StoredMeasurement, now: Date): boolean {
  const { status, nextAttemptAt, videoPath, isRetryPending } = measurement;
  if (measurement.deleted || !(videoPath || isRetryPending)) return false;
  if (status === 'failed') return nextAttemptAt !== undefined && new Date(nextAttemptAt) <= now;
  // Between runs, `uploading` means that the app was killed during the upload.
  return status === 'queued' || status === 'uploading';
}

/** Without a readable motion track, only a measurement that the server knows can continue. */
async function registerMeasurement(
  profile: Profile,
  measurement: StoredMeasurement,
): Promise<MeasurementState | undefined> {
  const { id, pointId, recordedAt, lat, lon, gpsAccuracyM, durationS, coverageDeg } = measurement;
  const motion = await readJsonFile(profile.services.files, getMotionPath(id), motionTrackSchema);
  if (!motion) return fetchServerState(profile, id);
  const priceRegion = profile.points.get(pointId)?.priceRegion;
  return profile.api.request((client) =>
    client.PUT('/measurements/{id}', {
      params: { path: { id } },
      body: {
        pointId,
        recordedAt,
        lat,
        lon,
        gpsAccuracyM,
        durationS,
        coverageDeg,
        priceRegion,
        motion,
      },
    }),
  );
}

/** Continues from the server's state of the measurement, so every step can be repeated. */
async function submitMeasurement(
  profile: Profile,
  appData: AppData,
  measurement: StoredMeasurement,
): Promise<void> {
  const { id, videoPath } = measurement;
  let state = await registerMeasurement(profile, measurement);
  if (!state) return failMeasurement(profile, id, 'video_missing');
  if (state.status === 'failed' && measurement.isRetryPending) {
    state = await profile.api.request((client) =>
      client.POST('/measurements/{id}/retry', { params: { path: { id } } }),
    );
  }
  await patchMeasurement(profile, id, {
    status: 'uploading',
    errorCode: undefined,
    nextAttemptAt: undefined,
    isRetryPending: undefined,
  });
  if (state.status !== 'queued' && state.status !== 'uploading') {
    // The results task fetches the outcome.
    return applyServerState(profile, { ...state, status: 'analysing' });
  }

  const file = videoPath && (await profile.services.files.getInfo(videoPath));
  if (!file) return failMeasurement(profile, id, 'video_missing');
  const videoRemoteId = await uploadVideo(profile, appData, {
    measurementId: id,
    path: videoPath,
    sizeBytes: file.sizeBytes,
    videoRemoteId: state.videoRemoteId,
  });
  await applyServerState(profile, {
    ...state,
    status: 'analysing',
    step: 'waiting',
    videoRemoteId,
  });
}

function recordFailedAttempt(
  profile: Profile,
  { id, retryCount }: StoredMeasurement,
  { status, errorCode }: ApiError,
): Promise<void> {
  const nextAttemptTime = getNextAttemptTime(status, retryCount, profile.services.clock.now());
  if (!nextAttemptTime) return failMeasurement(profile, id, errorCode);
  return patchMeasurement(profile, id, {
    status: 'failed',
    errorCode,
    retryCount: retryCount + 1,
    nextAttemptAt: nextAttemptTime.toISOString(),
  });
}

function findOldestDueUpload(profile: Profile): Promise<StoredMeasurement | undefined> {
  // The lock waits for a recording whose video is still being moved.
  return profile.runExclusive(async () => {
    const now = profile.services.clock.now();
    const { measurements } = profile.history.getState();
    return measurements.findLast((measurement) => isUploadDue(measurement, now));
  });
}

/** Uploads the waiting recordings one at a time. Only an error response uses an attempt. */
export async function processUploadQueue(profile: Profile, appData: AppData): Promise<void> {
  for (;;) {
    const measurement = await findOldestDueUpload(profile);
    if (!measurement) return;
    // A failure to get a token ends the run here, where it counts against no recording.
    await profile.api.runWithToken(async () => {});
    try {
      await submitMeasurement(profile, appData, measurement);
    } catch (error) {
      if (error instanceof ApiError && error.status !== 401) {
        await recordFailedAttempt(profile, measurement, error);
        continue;
      }
      const current = profile.measurements.get(measurement.id);
      if (current?.deleted) continue;
      if (current?.status === 'uploading') {
        await patchMeasurement(profile, current.id, { status: 'queued' });
      }
      throw error;
    }
  }
}
