import { StorageFullError } from '@/services/files/types';
import type { MeasurementState, StandResult } from '@/types/api';
import type { MeasurementErrorCode } from '@/types/records';

import { patchMeasurement, writeMeasurements } from '../measurementStorage';
import type { Profile } from '../profile';
import { refreshUser } from './account';

/** Fails a measurement with no automatic retry. */
export function failMeasurement(
  profile: Profile,
  id: string,
  errorCode: MeasurementErrorCode,
): Promise<void> {
  return patchMeasurement(profile, id, { status: 'failed', errorCode, nextAttemptAt: undefined });
}

async function storeResult(
  profile: Profile,
  { id, counted, videoRemoteId }: MeasurementState,
  result: StandResult,
): Promise<void> {
  try {
    // The used count rises before the measurement stops being pending, so the quota has no gap.
    await refreshUser(profile);
    await profile.runExclusive(async () => {
      const measurement = profile.measurements.get(id);
      if (!measurement || measurement.deleted || measurement.summary) return;
      await writeMeasurements(profile, [
        {
          measurement: { ...measurement, status: 'done', counted, videoRemoteId, isDirty: true },
          analysis: { result },
        },
      ]);
    });
    profile.progress.setState({ [id]: undefined });
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    profile.progress.setState({ [id]: { isStorageFull: true } });
  }
}

/** Makes the stored measurement follow its state on the server. */
export async function applyServerState(profile: Profile, state: MeasurementState): Promise<void> {
  const { id, status, step, result, videoRemoteId } = state;
  switch (status) {
    case 'queued':
    case 'uploading':
      return patchMeasurement(profile, id, { status: 'queued' });
    case 'analysing':
      profile.progress.setState({ [id]: { step } });
      if (profile.measurements.get(id)?.status === status) return;
      return patchMeasurement(profile, id, { status, videoRemoteId });
    case 'done':
    case 'failed':
      if (result) return storeResult(profile, state, result);
      return failMeasurement(profile, id, state.errorCode ?? 'analysis_failed');
  }
}
