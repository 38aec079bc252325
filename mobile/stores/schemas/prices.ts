import { z } from 'zod';

import type { PriceSet } from '@/types/api';

import { priceRegionSchema, speciesSchema, timestampSchema } from './common';

export const unitPriceSchema = z.object({
  species: speciesSchema,
  assortment: z.enum(['log', 'pulp']),
  eurPerM3: z.number(),
});

const marketPricesSchema = z.array(
  unitPriceSchema.extend({ period: z.string(), region: priceRegionSchema }),
);

export const priceSetSchema = z.object({
  region: priceRegionSchema,
  date: z.string(),
  period: z.string(),
  prices: marketPricesSchema,
  fellingPrices: z.object({
    final_felling: marketPricesSchema,
    thinning: marketPricesSchema,
    first_thinning: marketPricesSchema,
  }),
  fetchedAt: timestampSchema,
}) satisfies z.ZodType<PriceSet>;
