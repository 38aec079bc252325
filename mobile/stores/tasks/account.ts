import type { Entitlement } from '@/services/billing/types';
import type { User } from '@/types/api';

import type { AppData } from '../appData';
import type { Profile } from '../profile';
import { getTokenKey } from '../storageLayout';

function storeUser(profile: Profile, user: User): Promise<void> {
  return profile.runExclusive(() => profile.session.update({ user }));
}

/** Fetches the plan and the used count. */
export async function refreshUser(profile: Profile): Promise<void> {
  await storeUser(profile, await profile.api.request((client) => client.GET('/me')));
}

/** Has the server verify a store receipt, and resolves to the user with the resulting plan. */
export async function submitEntitlement(profile: Profile, { receipt }: Entitlement): Promise<User> {
  const user = await profile.api.request((client) =>
    client.PUT('/me/subscription', { body: { receipt } }),
  );
  await storeUser(profile, user);
  return user;
}

async function renewToken(profile: Profile): Promise<User> {
  const { token, user } = await profile.api.request((client) => client.POST('/auth/refresh'));
  await profile.runExclusive(() =>
    profile.services.secureStorage.setItem(getTokenKey(profile.id), token),
  );
  await storeUser(profile, user);
  return user;
}

/** Renews the token, and reports a changed language, a renewal or a lapse to the server. */
export async function refreshAccount(profile: Profile, { settings }: AppData): Promise<void> {
  const user = await renewToken(profile);
  const { locale } = settings.get();
  if (user.locale !== locale) {
    await profile.api.request((client) => client.PATCH('/me', { body: { locale } }));
  }
  const entitlement = await profile.services.billing.getEntitlement();
  const recordedExpiryMs = Date.parse(user.subscription?.expiresAt ?? '');
  if (entitlement && Date.parse(entitlement.expiresAt) !== recordedExpiryMs) {
    await submitEntitlement(profile, entitlement);
  }
}
