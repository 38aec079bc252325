import type {
  AnalysisStep,
  Correction,
  ErrorCode,
  Measurement,
  MeasurementPoint,
  Offer,
  Species,
  Stand,
  StandResult,
} from './api';

/** The fields that every synced record has on the phone. */
export type SyncedRecord = {
  id: string;
  updatedAt: string;
  deleted: boolean;
  /** Whether the record has a change that the server has not received. */
  isDirty: boolean;
};

/** The version of a record that the server refused to sync. It is not stored. */
export type SyncRejection = {
  updatedAt: string;
  errorCode: 'invalid_request' | 'request_too_large';
};

export type StoredPoint = MeasurementPoint & SyncedRecord;
export type StoredStand = Stand & SyncedRecord;
export type StoredOffer = Offer & SyncedRecord;

/** A measurement's tree lists, which are stored in a file and read on demand. */
export type Analysis = {
  result: StandResult;
  correction?: Correction;
  /** Absent while `correction` waits for recalculation. */
  correctedResult?: StandResult;
  /** The result of an earlier correction, shown while `correction` waits. It is never synced. */
  previousResult?: StandResult;
};

/** The current result without its trees. The two counts follow a correction at once. */
export type ResultSummary = Omit<StandResult, 'trees'> & {
  countedTreeCount: number;
  borderlineTreeCount: number;
};

/** What a measurement's record repeats from its `Analysis`, so that lists read no file. */
export type AnalysisSummary = {
  summary?: ResultSummary;
  confirmedSpecies?: Species[];
  /** Whether the user changed a tree, a species or the height. */
  isEdited: boolean;
  isAwaitingRecalculation: boolean;
};

/** The input for which the server rejected a correction. */
export type RejectedInput = 'measuredTree' | 'unknown';

export type MeasurementErrorCode = ErrorCode | 'video_missing';

/** The upload queue's state of a measurement. It is never synced. */
export type QueueState = {
  /** Relative to the document directory. Present until the result is stored and acknowledged. */
  videoPath?: string;
  /** Automatic upload retries scheduled so far. */
  retryCount: number;
  /** When a failed upload is retried automatically. */
  nextAttemptAt?: string;
  /** The user pressed Retry, and the server has not been told. */
  isRetryPending?: boolean;
  /** The user deleted the measurement, and the server has not been told. */
  isDeletionPending?: boolean;
};

export type StoredMeasurement = Omit<Measurement, keyof Analysis | 'errorCode'> &
  SyncedRecord &
  AnalysisSummary &
  QueueState & {
    errorCode?: MeasurementErrorCode;
    /** Names the current analysis file. 0 before the first result. */
    analysisRevision: number;
    /** Set until the analysis changes. A rejected correction is kept, but not sent again. */
    rejectedInput?: RejectedInput;
  };

/** Live progress of a pending measurement. It is not stored. */
export type Progress = {
  sentBytes?: number;
  totalBytes?: number;
  step?: AnalysisStep;
  /** The result is ready on the server, and the phone has no space for it. */
  isStorageFull?: boolean;
};
