import { z } from 'zod';

import type { PriceRegion } from '@/types/api';

/** Accepts any string, so that a code from a newer server does not make its record unreadable. */
export function createCodeSchema<Code extends string>(): z.ZodType<Code> {
  return z.custom<Code>((value) => typeof value === 'string');
}

export const timestampSchema = z.iso.datetime({ offset: true });
export const speciesSchema = z.enum(['pine', 'spruce', 'birch', 'other_broadleaf']);
export const priceRegionSchema = createCodeSchema<PriceRegion>();
