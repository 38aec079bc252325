import { z } from 'zod';

import type { User } from '@/types/api';

export const localeSchema = z.enum(['fi', 'en']);

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  plan: z.enum(['free', 'pro']),
  freeUsed: z.number(),
  locale: localeSchema,
  createdAt: z.string(),
  subscription: z
    .object({ active: z.boolean(), productId: z.string(), expiresAt: z.string().nullable() })
    .optional(),
}) satisfies z.ZodType<User>;
