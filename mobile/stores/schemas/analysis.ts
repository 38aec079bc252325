import { z } from 'zod';

import type { MotionTrack, ResultWarning } from '@/types/api';
import type { Analysis, ResultSummary } from '@/types/records';

import { createCodeSchema, speciesSchema } from './common';

const treeObservationSchema = z.object({
  id: z.number(),
  azimuthDeg: z.number(),
  elevationDeg: z.number(),
  angularWidthDeg: z.number(),
  distanceM: z.number(),
  dbhCm: z.number(),
  species: speciesSchema,
  speciesProbabilities: z.record(speciesSchema, z.number()),
  tallyWeight: z.number(),
  isSpeciesUserSet: z.boolean().optional(),
  isUserAdded: z.boolean().optional(),
});

const treeSchema = treeObservationSchema.extend({
  heightM: z.number(),
  trunksPerHa: z.number(),
  taperLogM3Ha: z.number(),
  taperPulpM3Ha: z.number(),
});

const speciesShareSchema = z.object({
  species: speciesSchema,
  shareBasalPct: z.number(),
  meanDiameterCm: z.number(),
  volumeM3Ha: z.number(),
  logM3Ha: z.number(),
  pulpM3Ha: z.number(),
  unroundedLogM3Ha: z.number(),
  unroundedPulpM3Ha: z.number(),
});

const figuresSchema = z.object({
  measurementId: z.string().optional(),
  trunksPerHa: z.number(),
  meanDiameterCm: z.number(),
  basalAreaM2Ha: z.number(),
  meanHeightM: z.number(),
  heightSource: z.enum(['user', 'analysis', 'curve']),
  heightScale: z.number(),
  volumeM3Ha: z.number(),
  species: z.array(speciesShareSchema),
  valueEurHa: z.number().nullable(),
  priceDate: z.string().nullable(),
  modelVersion: z.string(),
  warnings: z.array(createCodeSchema<ResultWarning>()),
  panorama: z.object({ topElevationDeg: z.number(), bottomElevationDeg: z.number() }),
});

const resultSchema = figuresSchema.extend({ trees: z.array(treeSchema) });

export const resultSummarySchema = figuresSchema.extend({
  countedTreeCount: z.number(),
  borderlineTreeCount: z.number(),
}) satisfies z.ZodType<ResultSummary>;

export const analysisSchema = z.object({
  result: resultSchema,
  correction: z
    .object({
      trees: z.array(treeObservationSchema),
      confirmedSpecies: z.array(speciesSchema).optional(),
      meanHeightM: z.number().optional(),
      measuredTree: z.object({ treeId: z.number(), heightM: z.number() }).optional(),
    })
    .optional(),
  correctedResult: resultSchema.optional(),
  previousResult: resultSchema.optional(),
}) satisfies z.ZodType<Analysis>;

export const motionTrackSchema = z.object({
  version: z.number(),
  cameraHeightM: z.number(),
  samples: z.array(
    z.object({
      timeS: z.number(),
      headingDeg: z.number(),
      tiltDeg: z.number(),
      rollDeg: z.number(),
    }),
  ),
}) satisfies z.ZodType<MotionTrack>;
