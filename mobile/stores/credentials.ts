import { Mutex } from 'async-mutex';

import type { Credentials } from '@/services/api/api';
import { ApiError } from '@/services/api/errors';
import { sendRequest } from '@/services/api/sendRequest';
import type { Services } from '@/services/types';

import { ANONYMOUS_PROFILE_ID, getHighestFreeUsed, type SessionState } from './session';
import { getTokenKey } from './storageLayout';
import type { StoredValue } from './storedValue';

/** Gets an anonymous token on first use, and a new one after the server has refused it. */
export function createAnonymousCredentials(
  services: Services,
  session: StoredValue<SessionState>,
  signal?: AbortSignal,
): Credentials {
  const tokenKey = getTokenKey(ANONYMOUS_PROFILE_ID);
  const mutex = new Mutex();

  async function createToken(): Promise<string> {
    const body = { freeUsed: getHighestFreeUsed(session.get()) };
    const { token, user } = await sendRequest(
      services,
      (client) => client.POST('/auth/device', { body }),
      { signal },
    );
    await services.secureStorage.setItem(tokenKey, token);
    if (!session.get().user?.email) await session.update({ user });
    return token;
  }

  return {
    getToken: () =>
      mutex.runExclusive(
        async () => (await services.secureStorage.getItem(tokenKey)) ?? createToken(),
      ),
    invalidateToken: () => services.secureStorage.removeItem(tokenKey),
  };
}

/** Uses the token from sign-in. Once it is refused, every call fails until the next sign-in. */
export function createAccountCredentials(
  services: Services,
  session: StoredValue<SessionState>,
  profileId: string,
): Credentials {
  return {
    async getToken() {
      const { tokenError } = session.get();
      const token = await services.secureStorage.getItem(getTokenKey(profileId));
      if (tokenError || !token) throw new ApiError(401, tokenError ?? 'unauthorized');
      return token;
    },
    invalidateToken: ({ errorCode }) =>
      session.update({ tokenError: errorCode === 'account_deleted' ? errorCode : 'unauthorized' }),
  };
}
