import { createTombstone, createVersion } from '@/domain/recordVersion';
import { getMeasurementStandId } from '@/domain/stand/standId';
import { findUnchangedResult } from '@/domain/unchangedResult';
import { isRequestError } from '@/services/api/errors';
import type { Correction } from '@/types/api';
import type { Analysis, StoredMeasurement } from '@/types/records';

import { readAnalysisFile, writeMeasurements } from '../measurementStorage';
import type { Profile } from '../profile';
import { getImagePath, getMeasurementDirectory } from '../storageLayout';
import { deleteStand } from './saleActions';

function getMeasurement(profile: Profile, id: string): StoredMeasurement {
  const measurement = profile.measurements.get(id);
  if (!measurement || measurement.deleted) throw new Error(`Measurement ${id} does not exist.`);
  return measurement;
}

export async function updateMeasurement(
  profile: Profile,
  id: string,
  patch: Pick<StoredMeasurement, 'areaHa' | 'isTreelessConfirmed'>,
): Promise<void> {
  const measurement = getMeasurement(profile, id);
  const version = createVersion(profile.services.clock.now(), measurement);
  await profile.measurements.put({ ...measurement, ...patch, ...version });
}

/**
 * Stores `correction`, or resets to the analysis when it is undefined. A correction that changes a
 * figure waits for recalculation.
 */
export async function saveCorrection(
  profile: Profile,
  id: string,
  correction: Correction | undefined,
): Promise<void> {
  const measurement = getMeasurement(profile, id);
  const analysis = await readAnalysisFile(profile, measurement);
  if (!analysis) throw new Error(`Measurement ${id} has no readable analysis to correct.`);
  const version = createVersion(profile.services.clock.now(), measurement);
  const correctedResult = correction && findUnchangedResult(analysis, correction);
  await writeMeasurements(profile, [
    {
      measurement: { ...measurement, ...version },
      analysis: { result: analysis.result, correction, correctedResult },
    },
  ]);
}

/** Queues a failed measurement again, with a full retry schedule. */
export async function retryMeasurement(profile: Profile, id: string): Promise<void> {
  const measurement = getMeasurement(profile, id);
  if (measurement.status !== 'failed') return;
  await profile.measurements.put({
    ...measurement,
    status: 'queued',
    errorCode: undefined,
    retryCount: 0,
    nextAttemptAt: undefined,
    isRetryPending: true,
  });
}

/** Also deletes the sale settings and offers that belong to this measurement alone. */
export async function deleteMeasurement(profile: Profile, id: string): Promise<void> {
  const measurement = profile.measurements.get(id);
  if (!measurement || measurement.deleted) return;
  // The files go first: on a full disk, that frees the space for the tombstone.
  await profile.services.files.remove(getMeasurementDirectory(id));
  const tombstone = createTombstone(measurement, profile.services.clock.now(), {
    areaHa: undefined,
  });
  await writeMeasurements(profile, [{ measurement: { ...tombstone, isDeletionPending: true } }]);
  await deleteStand(profile, getMeasurementStandId(id));
}

export function readAnalysis(profile: Profile, id: string): Promise<Analysis | undefined> {
  return readAnalysisFile(profile, profile.measurements.get(id));
}

/** Returns the readable analyses by measurement ID. */
export async function readAnalyses(
  profile: Profile,
  ids: readonly string[],
): Promise<Map<string, Analysis>> {
  const analyses = new Map<string, Analysis>();
  await Promise.allSettled(
    ids.map(async (id) => {
      const analysis = await readAnalysis(profile, id);
      if (analysis) analyses.set(id, analysis);
    }),
  );
  return analyses;
}

/** Resolves to undefined when the panorama is not on the phone and cannot be downloaded. */
export async function readPanoramaDataUri(
  profile: Profile,
  id: string,
): Promise<string | undefined> {
  try {
    if (!(await profile.images.load(id, 'panorama'))) return undefined;
  } catch (error) {
    if (isRequestError(error)) return undefined;
    throw error;
  }
  const content = await profile.services.files.readBase64(getImagePath(id, 'panorama'));
  return `data:image/jpeg;base64,${content}`;
}
