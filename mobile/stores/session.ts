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
  /** The highest used count of the phone's earlier users, which its next anonymous user inherits. */
  inheritedFreeUsed: z.number().default(0),
});

export type SessionState = z.infer<typeof sessionSchema>;

const EMPTY_SESSION: SessionState = { user: null, tokenError: null, inheritedFreeUsed: 0 };

export function loadSession(services: Services): Promise<StoredValue<SessionState>> {
  return loadStoredValue({
    storage: services.keyValueStorage,
    key: 'session',
    schema: sessionSchema,
    defaultValue: EMPTY_SESSION,
  });
}

export function getHighestFreeUsed({ user, inheritedFreeUsed }: SessionState): number {
  return Math.max(user?.freeUsed ?? 0, inheritedFreeUsed);
}

/** Keeps only the used count, so that signing out or deleting data refunds no measurement. */
export function createEndedSession(session: SessionState): SessionState {
  return { ...EMPTY_SESSION, inheritedFreeUsed: getHighestFreeUsed(session) };
}

export function canSync({ user, tokenError }: SessionState): boolean {
  return user?.plan === 'pro' && user.email !== null && tokenError === null;
}

export function getProfileId(user: User | null): string {
  return user?.email ? user.id : ANONYMOUS_PROFILE_ID;
}
