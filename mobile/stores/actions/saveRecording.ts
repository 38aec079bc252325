import type { RecordingTarget } from '@/app/navigation/routes';
import { getPointAssignment } from '@/domain/compartments';
import { createVersion } from '@/domain/recordVersion';
import type { MotionTrack } from '@/types/api';

import { writeJsonFile } from '../jsonFiles';
import { INITIAL_LOCAL_FIELDS } from '../measurementConversion';
import type { Profile } from '../profile';
import { getMeasurementDirectory, getMotionPath, getVideoPath } from '../storageLayout';

export type RecordingInput = {
  target: RecordingTarget;
  /** The name of the point that is created when `target` has no `pointId`. */
  newPointName: string;
  /** The camera's temporary file. */
  videoUri: string;
  motion: MotionTrack;
  durationS: number;
  coverageDeg: number;
};

/**
 * Queues a recording and resolves to its measurement ID. The video moves last, so after a failure
 * nothing is stored and `videoUri` can be saved again.
 */
export async function saveRecording(profile: Profile, recording: RecordingInput): Promise<string> {
  const { clock, createId, files } = profile.services;
  const { target } = recording;
  const { lat, lon } = target.position;
  const version = createVersion(clock.now());
  const id = createId();
  const pointId = target.pointId ?? createId();
  const videoPath = getVideoPath(id, recording.videoUri);

  try {
    await writeJsonFile(files, getMotionPath(id), recording.motion);
    if (!target.pointId) {
      const property = await profile.properties.readAt(target.position);
      await profile.points.put({
        ...version,
        ...(property && getPointAssignment(property, target.position)),
        id: pointId,
        name: recording.newPointName,
        lat,
        lon,
        createdAt: version.updatedAt,
        deleted: false,
      });
    }
    await profile.measurements.put({
      ...version,
      ...INITIAL_LOCAL_FIELDS,
      id,
      pointId,
      recordedAt: version.updatedAt,
      lat,
      lon,
      gpsAccuracyM: target.gpsAccuracyM,
      durationS: recording.durationS,
      coverageDeg: Math.round(recording.coverageDeg),
      status: 'queued',
      counted: false,
      deleted: false,
      videoPath,
    });
    await files.importFile(recording.videoUri, videoPath);
    return id;
  } catch (error) {
    await Promise.allSettled([
      profile.measurements.remove(id),
      target.pointId ? undefined : profile.points.remove(pointId),
      files.remove(getMeasurementDirectory(id)),
    ]);
    throw error;
  }
}
