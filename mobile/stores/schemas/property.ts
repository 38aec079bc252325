import { z } from 'zod';

import type {
  Compartment,
  DevelopmentClass,
  OfficialSpecies,
  ProposedFellingType,
} from '@/types/api';
import type { PropertyDetails, PropertyIndexEntry } from '@/types/property';

import { createCodeSchema, priceRegionSchema, timestampSchema } from './common';

const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.number().array().array().array().array(),
});

const compartmentSchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  number: z.string(),
  geometry: multiPolygonSchema,
  labelPosition: z.object({ lat: z.number(), lon: z.number() }),
  areaHa: z.number(),
  mainSpecies: createCodeSchema<OfficialSpecies>().optional(),
  speciesShares: z
    .object({ pinePct: z.number(), sprucePct: z.number(), otherPct: z.number() })
    .optional(),
  ageYears: z.number().optional(),
  volumeM3Ha: z.number().optional(),
  logM3Ha: z.number().optional(),
  pulpM3Ha: z.number().optional(),
  basalAreaM2Ha: z.number().optional(),
  trunksPerHa: z.number().optional(),
  meanDiameterCm: z.number().optional(),
  meanHeightM: z.number().optional(),
  developmentClass: createCodeSchema<DevelopmentClass>().optional(),
  proposedFelling: createCodeSchema<ProposedFellingType>().optional(),
  proposedFellingYear: z.number().optional(),
  hasFellingRestriction: z.boolean(),
  inventoryDate: z.string().optional(),
  dataDate: z.string().optional(),
}) satisfies z.ZodType<Compartment>;

export const propertyDetailsSchema = z.object({
  id: z.string(),
  boundary: multiPolygonSchema,
  bounds: boundsSchema,
  areaHa: z.number(),
  priceRegion: priceRegionSchema,
  compartments: z.array(compartmentSchema),
  fetchedAt: timestampSchema,
  isStale: z.boolean(),
}) satisfies z.ZodType<PropertyDetails>;

export const propertyIndexEntrySchema = z.object({
  id: z.string(),
  bounds: boundsSchema,
  areaHa: z.number(),
  compartmentCount: z.number(),
  storedAt: timestampSchema,
  searchedAt: timestampSchema.optional(),
}) satisfies z.ZodType<PropertyIndexEntry>;
