import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/types';

import { createCollection, type Collection } from './collection';
import { loadPriceCache, type PriceCache } from './priceCache';
import { openProfile, type Profile } from './profile';
import { loadSession, type SessionState } from './session';
import { loadSettings, type Settings } from './settings';
import type { StoredValue } from './storedValue';

/** The state of one running app. */
export type AppData = {
  services: Services;
  settings: StoredValue<Settings>;
  session: StoredValue<SessionState>;
  prices: PriceCache;
  /** Unsent "Delete my data" requests. Each ID names a token in secure storage. */
  accountDeletions: Collection<{ id: string }>;
  connectivity: StoreApi<{ isOnline: boolean; isForeground: boolean }>;
  /** Replaced on sign-in, sign-out and deletion. */
  activeProfile: StoreApi<Profile>;
};

/** Reads the stored state. It sends no request. */
export async function loadAppData(services: Services): Promise<AppData> {
  const accountDeletions = createCollection({
    storage: services.keyValueStorage,
    prefix: 'account-deletions/',
    schema: z.object({ id: z.string() }),
  });
  const [settings, session, prices] = await Promise.all([
    loadSettings(services),
    loadSession(services),
    loadPriceCache(services),
    accountDeletions.load(),
  ]);
  const profile = await openProfile(services, session);
  return {
    services,
    settings,
    session,
    prices,
    accountDeletions,
    // Online until the phone reports otherwise, so that no offline notice flashes at start.
    connectivity: createStore<{ isOnline: boolean; isForeground: boolean }>(() => ({
      isOnline: true,
      isForeground: true,
    })),
    activeProfile: createStore(() => profile),
  };
}
