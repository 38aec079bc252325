import { z } from 'zod';

import type {
  MeasurementErrorCode,
  StoredMeasurement,
  StoredOffer,
  StoredPoint,
  StoredStand,
} from '@/types/records';

import { resultSummarySchema } from './analysis';
import { createCodeSchema, priceRegionSchema, speciesSchema, timestampSchema } from './common';
import { unitPriceSchema } from './prices';

const syncedRecordSchema = z.object({
  id: z.string(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  isDirty: z.boolean(),
});

export const pointSchema: z.ZodType<StoredPoint> = syncedRecordSchema.extend({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  markerNote: z.string().optional(),
  propertyId: z.string().optional(),
  compartmentId: z.string().optional(),
  priceRegion: priceRegionSchema.optional(),
  createdAt: timestampSchema,
});

export const measurementSchema: z.ZodType<StoredMeasurement> = syncedRecordSchema.extend({
  pointId: z.string(),
  recordedAt: timestampSchema,
  lat: z.number(),
  lon: z.number(),
  gpsAccuracyM: z.number().nullable(),
  durationS: z.number(),
  coverageDeg: z.number(),
  status: z.enum(['queued', 'uploading', 'analysing', 'done', 'failed']),
  errorCode: createCodeSchema<MeasurementErrorCode>().optional(),
  videoRemoteId: z.string().optional(),
  counted: z.boolean(),
  areaHa: z.number().optional(),
  isTreelessConfirmed: z.boolean().optional(),
  analysisRevision: z.number(),
  summary: resultSummarySchema.optional(),
  confirmedSpecies: z.array(speciesSchema).optional(),
  isEdited: z.boolean(),
  isAwaitingRecalculation: z.boolean(),
  rejectedInput: z.enum(['measuredTree', 'unknown']).optional(),
  videoPath: z.string().optional(),
  retryCount: z.number(),
  nextAttemptAt: timestampSchema.optional(),
  isRetryPending: z.boolean().optional(),
  isDeletionPending: z.boolean().optional(),
});

export const standSchema: z.ZodType<StoredStand> = syncedRecordSchema.extend({
  name: z.string().optional(),
  pointIds: z.array(z.string()),
  areaHa: z.number().optional(),
  fellingMethod: z.enum(['final_felling', 'thinning', 'first_thinning']).optional(),
  removalPct: z.number().optional(),
  logShares: z.array(z.object({ species: speciesSchema, sharePct: z.number() })),
});

export const offerSchema: z.ZodType<StoredOffer> = syncedRecordSchema.extend({
  standId: z.string(),
  buyerName: z.string(),
  prices: z.array(unitPriceSchema),
});

export const syncCursorSchema = z.object({
  since: z.string().optional(),
  lastSyncedAt: timestampSchema.optional(),
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;
