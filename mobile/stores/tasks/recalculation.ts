import { createDerivedVersion } from '@/domain/recordVersion';
import { ApiError } from '@/services/api/errors';
import type { ErrorCode } from '@/types/api';
import type { StoredMeasurement } from '@/types/records';

import { readAnalysisFile, writeMeasurements } from '../measurementStorage';
import type { Profile } from '../profile';
import { processEach } from './processEach';

/** Repeating the request would give these errors again. */
const REJECTION_CODES: readonly ErrorCode[] = ['invalid_correction', 'invalid_request'];

function ignoreRejectedCorrection(error: unknown): undefined {
  if (error instanceof ApiError && REJECTION_CODES.includes(error.errorCode)) return undefined;
  throw error;
}

async function recalculateResult(profile: Profile, measurement: StoredMeasurement): Promise<void> {
  const analysis = await profile.runExclusive(() => readAnalysisFile(profile, measurement));
  if (!analysis?.correction) return;
  const { result, correction } = analysis;
  const priceRegion = profile.points.get(measurement.pointId)?.priceRegion;
  const body = { lat: measurement.lat, priceRegion, result, correction };
  const correctedResult = await profile
    .getPublicApi()
    .request((client) => client.POST('/recalculations', { body }))
    .catch(ignoreRejectedCorrection);

  await profile.runExclusive(async () => {
    const current = profile.measurements.get(measurement.id);
    if (current?.analysisRevision !== measurement.analysisRevision || current.deleted) return;
    if (correctedResult) {
      await writeMeasurements(profile, [
        {
          measurement: { ...current, ...createDerivedVersion(current) },
          analysis: { result, correction, correctedResult },
        },
      ]);
    } else {
      // The forms check every other limit. This one needs the server's height curve.
      const rejectedInput = correction.measuredTree ? 'measuredTree' : 'unknown';
      await profile.measurements.put({ ...current, rejectedInput });
    }
  });
}

/** Has the server compute the result of each correction that lacks one. */
export function recalculateResults(profile: Profile): Promise<void> {
  const { measurements } = profile.history.getState();
  return processEach(
    measurements.filter((record) => record.isAwaitingRecalculation && !record.rejectedInput),
    (measurement) => recalculateResult(profile, measurement),
  );
}
