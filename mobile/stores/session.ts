import { z } from 'zod';

import type { Services } from '@/services/types';
import type { User } from '@/types/api';

import { userSchema } from './schemas/account';
import { loadStoredValue, type StoredValue } from './storedValue';

export const ANONYMOUS_PROFILE_ID = 'anonymous';

const sessionSchema = z.object({
  /** The server's latest answer. Null until the phone has reached the server. */
  user: userSchema.nullable(),
  /** Why the server refused the account's token. */
  tokenError: z.enum(['unauthorized', 'account_deleted']).nullable(),
});

export type SessionState = z.infer<typeof sessionSchema>;

export const EMPTY_SESSION: SessionState = { user: null, tokenError: null };

export function loadSession(services: Services): Promise<StoredValue<SessionState>> {
  return loadStoredValue({
    storage: services.keyValueStorage,
    key: 'session',
    schema: sessionSchema,
    defaultValue: EMPTY_SESSION,
  });
}

export function getProfileId(user: User | null): string {
  return user?.email ? user.id : ANONYMOUS_PROFILE_ID;
}
