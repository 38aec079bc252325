import { createDerivedVersion } from '@/domain/recordVersion';
import type { StoredMeasurement } from '@/types/records';

import { readAnalysisFile, writeMeasurements } from '../measurementStorage';
import type { Profile } from '../profile';
import { processEach } from './processEach';

async function recalculateResult(profile: Profile, measurement: StoredMeasurement): Promise<void> {
  const analysis = await profile.runExclusive(() => readAnalysisFile(profile, measurement));
  if (!analysis?.correction) return;
  const body = {
    lat: measurement.lat,
    priceRegion: profile.points.get(measurement.pointId)?.priceRegion,
    result: analysis.result,
    correction: analysis.correction,
  };
  const correctedResult = await profile
    .getPublicApi()
    .request((client) => client.POST('/recalculations', { body }));

  await profile.runExclusive(async () => {
    const current = profile.measurements.get(measurement.id);
    if (current?.analysisRevision !== measurement.analysisRevision || current.deleted) return;
    const version = createDerivedVersion(current);
    await writeMeasurements(profile, [
      { measurement: { ...current, ...version }, analysis: { ...analysis, correctedResult } },
    ]);
  });
}

/** Has the server compute the result of each correction that lacks one. */
export function recalculateResults(profile: Profile): Promise<void> {
  const { measurements } = profile.history.getState();
  return processEach(
    measurements.filter((measurement) => measurement.isAwaitingRecalculation),
    (measurement) => recalculateResult(profile, measurement),
  );
}
