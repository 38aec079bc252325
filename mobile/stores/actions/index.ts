import type { Profile } from '../profile';
import {
  deleteMeasurement,
  readAnalyses,
  readAnalysis,
  readPanoramaDataUri,
  retryMeasurement,
  saveCorrection,
  updateMeasurement,
} from './measurementActions';
import { deletePoint, updatePoint } from './pointActions';
import { discardUnreadableRecords, resetSyncCursor } from './recoveryActions';
import { deleteOffer, deleteStand, saveOffer, saveStand } from './saleActions';
import { saveRecording } from './saveRecording';

type Bound<Action> = Action extends (profile: Profile, ...parameters: infer Rest) => infer Result
  ? (...parameters: Rest) => Result
  : never;

/** What the screens do to a profile's records. A write rejects when it could not be stored. */
export type Actions = {
  saveRecording: Bound<typeof saveRecording>;
  updateMeasurement: Bound<typeof updateMeasurement>;
  saveCorrection: Bound<typeof saveCorrection>;
  retryMeasurement: Bound<typeof retryMeasurement>;
  deleteMeasurement: Bound<typeof deleteMeasurement>;
  updatePoint: Bound<typeof updatePoint>;
  deletePoint: Bound<typeof deletePoint>;
  saveStand: Bound<typeof saveStand>;
  deleteStand: Bound<typeof deleteStand>;
  saveOffer: Bound<typeof saveOffer>;
  deleteOffer: Bound<typeof deleteOffer>;
  discardUnreadableRecords: Bound<typeof discardUnreadableRecords>;
  resetSyncCursor: Bound<typeof resetSyncCursor>;
  readAnalysis: Bound<typeof readAnalysis>;
  readAnalyses: Bound<typeof readAnalyses>;
  readPanoramaDataUri: Bound<typeof readPanoramaDataUri>;
};

export function createActions(profile: Profile): Actions {
  function bindExclusive<Rest extends unknown[], Result>(
    action: (profile: Profile, ...parameters: Rest) => Promise<Result>,
  ): (...parameters: Rest) => Promise<Result> {
    return (...parameters) => profile.runExclusive(() => action(profile, ...parameters));
  }

  return {
    saveRecording: bindExclusive(saveRecording),
    updateMeasurement: bindExclusive(updateMeasurement),
    saveCorrection: bindExclusive(saveCorrection),
    retryMeasurement: bindExclusive(retryMeasurement),
    deleteMeasurement: bindExclusive(deleteMeasurement),
    updatePoint: bindExclusive(updatePoint),
    deletePoint: bindExclusive(deletePoint),
    saveStand: bindExclusive(saveStand),
    deleteStand: bindExclusive(deleteStand),
    saveOffer: bindExclusive(saveOffer),
    deleteOffer: bindExclusive(deleteOffer),
    discardUnreadableRecords: bindExclusive(discardUnreadableRecords),
    resetSyncCursor: bindExclusive(resetSyncCursor),
    readAnalysis: bindExclusive(readAnalysis),
    readAnalyses: bindExclusive(readAnalyses),
    // It can wait for a download, which must not block writes.
    readPanoramaDataUri: (id) => readPanoramaDataUri(profile, id),
  };
}
