import type { Measurement } from '@/types/api';
import type { Analysis, StoredMeasurement } from '@/types/records';

import type { MeasurementChange } from './measurementStorage';

/** The phone's own fields of a measurement that has no result and no failed upload. */
export const INITIAL_LOCAL_FIELDS = {
  analysisRevision: 0,
  isEdited: false,
  isAwaitingRecalculation: false,
  retryCount: 0,
} satisfies Partial<StoredMeasurement>;

/** Splits the server's version of a measurement into its record and its analysis. */
export function convertFromApi(remote: Measurement): MeasurementChange {
  const { result, correction, correctedResult, ...fields } = remote;
  return {
    measurement: { ...fields, ...INITIAL_LOCAL_FIELDS, isDirty: false },
    analysis: result && { result, correction, correctedResult },
  };
}

/** Returns the fields that sync. File paths and the queue's state stay on the phone. */
export function convertToApi(measurement: StoredMeasurement, analysis?: Analysis): Measurement {
  return {
    id: measurement.id,
    pointId: measurement.pointId,
    recordedAt: measurement.recordedAt,
    lat: measurement.lat,
    lon: measurement.lon,
    gpsAccuracyM: measurement.gpsAccuracyM,
    durationS: measurement.durationS,
    coverageDeg: measurement.coverageDeg,
    status: measurement.status,
    errorCode:
      measurement.errorCode === 'video_missing' ? 'video_unreadable' : measurement.errorCode,
    videoRemoteId: measurement.videoRemoteId,
    counted: measurement.counted,
    areaHa: measurement.areaHa,
    isTreelessConfirmed: measurement.isTreelessConfirmed,
    updatedAt: measurement.updatedAt,
    deleted: measurement.deleted,
    result: analysis?.result,
    correction: analysis?.correction,
    correctedResult: analysis?.correctedResult,
  };
}
