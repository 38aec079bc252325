import { summarizeAnalysis } from '@/domain/analysis';
import type { Analysis, StoredMeasurement } from '@/types/records';

import { readJsonFile, writeJsonFile } from './jsonFiles';
import type { Profile } from './profile';
import { analysisSchema } from './schemas/analysis';
import { getAnalysisPath, getMeasurementDirectory } from './storageLayout';

/** A new version of a measurement. Without `analysis`, its current analysis file stays. */
export type MeasurementChange = { measurement: StoredMeasurement; analysis?: Analysis };

/** Resolves to undefined when there is no readable analysis. Call it inside `runExclusive`. */
export async function readAnalysisFile(
  { services }: Profile,
  measurement: StoredMeasurement | undefined,
): Promise<Analysis | undefined> {
  if (!measurement?.summary) return undefined;
  const path = getAnalysisPath(measurement.id, measurement.analysisRevision);
  return readJsonFile(services.files, path, analysisSchema);
}

/** Carries the last recalculated result over to an analysis whose correction waits. */
async function addPreviousResult(
  profile: Profile,
  id: string,
  analysis: Analysis,
): Promise<Analysis> {
  if (!analysis.correction || analysis.correctedResult) return analysis;
  const stored = await readAnalysisFile(profile, profile.measurements.get(id));
  return { ...analysis, previousResult: stored?.correctedResult ?? stored?.previousResult };
}

/**
 * Stores `changes`. Each analysis goes to a new file before its record names that file, so an
 * interruption leaves the previous version whole. Call it inside `runExclusive`.
 */
export async function writeMeasurements(
  profile: Profile,
  changes: MeasurementChange[],
): Promise<void> {
  const { files } = profile.services;
  const records: StoredMeasurement[] = [];
  const obsoletePaths: string[] = [];
  for (const { measurement, analysis } of changes) {
    const { id, analysisRevision } = measurement;
    if (measurement.deleted) {
      records.push({ ...measurement, summary: undefined, videoPath: undefined });
      obsoletePaths.push(getMeasurementDirectory(id));
    } else if (analysis) {
      const nextAnalysis = await addPreviousResult(profile, id, analysis);
      await writeJsonFile(files, getAnalysisPath(id, analysisRevision + 1), nextAnalysis);
      records.push({
        ...measurement,
        ...summarizeAnalysis(nextAnalysis),
        rejectedInput: undefined,
        analysisRevision: analysisRevision + 1,
      });
      if (analysisRevision > 0) obsoletePaths.push(getAnalysisPath(id, analysisRevision));
    } else {
      records.push(measurement);
    }
  }
  await profile.measurements.put(...records);
  await Promise.all(obsoletePaths.map((path) => files.remove(path)));
}

/** Applies `patch` to the current version of a measurement, unless it has been deleted. */
export function patchMeasurement(
  profile: Profile,
  id: string,
  patch: Partial<StoredMeasurement>,
): Promise<void> {
  return profile.runExclusive(async () => {
    const measurement = profile.measurements.get(id);
    if (measurement?.deleted === false)
      await profile.measurements.put({ ...measurement, ...patch });
  });
}
