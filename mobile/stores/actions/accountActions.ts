import { sendRequest } from '@/services/api/sendRequest';

import type { AppData } from '../appData';
import { createAnonymousCredentials } from '../credentials';
import { openProfile } from '../profile';
import { copyProfile, eraseProfile } from '../profileStorage';
import { ANONYMOUS_PROFILE_ID, createEndedSession } from '../session';
import { getTokenKey } from '../storageLayout';
import { sendAccountDeletions } from '../tasks/deletions';

const SIGN_IN_TIMEOUT_MS = 15_000;

/** Runs `changeSession` while no profile is open, then opens the profile of the session's user. */
async function switchProfile(
  { activeProfile, services, session }: AppData,
  changeSession: (previousProfileId: string) => Promise<void>,
): Promise<void> {
  const previousProfile = activeProfile.getState();
  await previousProfile.close();
  try {
    await changeSession(previousProfile.id);
  } finally {
    activeProfile.setState(await openProfile(services, session), true);
  }
}

export async function requestSignInCode(appData: AppData, email: string): Promise<void> {
  // A deletion that was sent later would remove the account after the user has signed in to it.
  await sendAccountDeletions(appData);
  const body = { email, locale: appData.settings.get().locale };
  await sendRequest(appData.services, (client) => client.POST('/auth/code', { body }), {
    timeoutMs: SIGN_IN_TIMEOUT_MS,
  });
}

/** Signs in. What was recorded without an account moves to the account. */
export function signIn(appData: AppData, email: string, code: string): Promise<void> {
  const { services, session } = appData;
  return switchProfile(appData, async (previousId) => {
    const wasAnonymous = previousId === ANONYMOUS_PROFILE_ID;
    const wasDeleted = session.get().tokenError === 'account_deleted';
    // The successor of a deleted account gets its used count through an anonymous user.
    const anonymousToken = wasDeleted
      ? await createAnonymousCredentials(services, session).getToken()
      : await services.secureStorage.getItem(getTokenKey(ANONYMOUS_PROFILE_ID));
    const { token, user } = await sendRequest(
      services,
      (client) => client.POST('/auth/verify', { body: { email, code } }),
      { token: anonymousToken ?? undefined, timeoutMs: SIGN_IN_TIMEOUT_MS },
    );
    await services.secureStorage.setItem(getTokenKey(user.id), token);
    if (wasAnonymous) await copyProfile(services, previousId, user.id);
    await session.update({ user, tokenError: null });
    if (wasAnonymous || wasDeleted) await eraseProfile(services, previousId);
  });
}

/** Signs out. The account's data stays on the phone, hidden, until it signs in again. */
export function signOut(appData: AppData): Promise<void> {
  const { services, session, settings } = appData;
  return switchProfile(appData, async (profileId) => {
    await session.update(createEndedSession(session.get()));
    await services.secureStorage.removeItem(getTokenKey(profileId));
    await settings.update({ hasSeenSignIn: false });
  });
}

/** Erases the profile at once, and keeps its token to delete the server's data when online. */
export function deleteAllData(appData: AppData): Promise<void> {
  const { accountDeletions, services, session, settings } = appData;
  return switchProfile(appData, async (profileId) => {
    const token = await services.secureStorage.getItem(getTokenKey(profileId));
    if (token) {
      const id = services.createId();
      await services.secureStorage.setItem(getTokenKey(id), token);
      await accountDeletions.put({ id });
    }
    await eraseProfile(services, profileId);
    await session.update(createEndedSession(session.get()));
    await settings.update({ hasSeenSignIn: false, phoneHeightCm: null });
    await services.deleteTemporaryFiles();
  });
}
