import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApi, type Api } from '@/services/api/api';
import type { Services } from '@/services/types';
import type {
  Progress,
  StoredMeasurement,
  StoredOffer,
  StoredPoint,
  StoredStand,
  SyncRejection,
} from '@/types/records';

import { createCollection, type Collection } from './collection';
import { createAccountCredentials, createAnonymousCredentials } from './credentials';
import { createHistoryStore, type History } from './history';
import { createImageCache, type ImageCache } from './imageCache';
import { createPropertyCache, type PropertyCache } from './propertyCache';
import { createPropertyStorage } from './propertyStorage';
import { propertyIndexEntrySchema } from './schemas/property';
import {
  measurementSchema,
  offerSchema,
  pointSchema,
  standSchema,
  syncCursorSchema,
  type SyncCursor,
} from './schemas/records';
import { ANONYMOUS_PROFILE_ID, getProfileId, type SessionState } from './session';
import { getProfileDirectory, getProfileKeyPrefix } from './storageLayout';
import { loadStoredValue, type StoredValue } from './storedValue';

/** The data and server access of one account, or of the user without an account. */
export type Profile = {
  id: string;
  keyPrefix: string;
  directory: string;
  services: Services;
  session: StoredValue<SessionState>;
  api: Api;
  /** Returns the API for routes without user data. It also works while sign-in is required. */
  getPublicApi(): Api;
  points: Collection<StoredPoint>;
  measurements: Collection<StoredMeasurement>;
  stands: Collection<StoredStand>;
  offers: Collection<StoredOffer>;
  syncCursor: StoredValue<SyncCursor>;
  /** By record ID. */
  syncRejections: StoreApi<Record<string, SyncRejection | undefined>>;
  history: StoreApi<History>;
  /** By measurement ID. */
  progress: StoreApi<Record<string, Progress | undefined>>;
  images: ImageCache;
  properties: PropertyCache;
  /** Aborts when the profile closes. */
  signal: AbortSignal;
  /** Serializes read-modify-write operations on the records. Rejects after `close`. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Waits for the writes that have been requested, then ends requests and refuses new writes. */
  close(): Promise<void>;
};

/** Loads the profile of the session's user. */
export async function openProfile(
  services: Services,
  session: StoredValue<SessionState>,
): Promise<Profile> {
  const id = getProfileId(session.get().user);
  const keyPrefix = getProfileKeyPrefix(id);
  const directory = getProfileDirectory(id);
  const storage = services.keyValueStorage;
  const mutex = new Mutex();
  const controller = new AbortController();
  const { signal } = controller;

  async function loadCollection<Stored extends { id: string }>(
    name: string,
    schema: z.ZodType<Stored>,
  ): Promise<Collection<Stored>> {
    const collection = createCollection({ storage, prefix: `${keyPrefix}${name}/`, schema });
    await collection.load();
    return collection;
  }

  const [points, measurements, stands, offers, propertyIndex, syncCursor] = await Promise.all([
    loadCollection('points', pointSchema),
    loadCollection('measurements', measurementSchema),
    loadCollection('stands', standSchema),
    loadCollection('offers', offerSchema),
    loadCollection('properties', propertyIndexEntrySchema),
    loadStoredValue({
      storage,
      key: `${keyPrefix}sync`,
      schema: syncCursorSchema,
      defaultValue: {},
    }),
  ]);

  const anonymousCredentials = createAnonymousCredentials(services, session, signal);
  const anonymousApi = createApi(services, anonymousCredentials, signal);
  const api =
    id === ANONYMOUS_PROFILE_ID
      ? anonymousApi
      : createApi(services, createAccountCredentials(services, session, id), signal);
  const getPublicApi = (): Api => (session.get().tokenError ? anonymousApi : api);

  const runExclusive: Profile['runExclusive'] = (operation) =>
    mutex.runExclusive(() => {
      if (signal.aborted) throw new Error(`Profile ${id} is closed.`);
      return operation();
    });
  const propertyStorage = createPropertyStorage({
    services,
    directory,
    index: propertyIndex,
    runExclusive,
  });

  return {
    id,
    keyPrefix,
    directory,
    services,
    session,
    api,
    getPublicApi,
    points,
    measurements,
    stands,
    offers,
    syncCursor,
    syncRejections: createStore(() => ({})),
    history: createHistoryStore(points, measurements),
    progress: createStore(() => ({})),
    images: createImageCache(services.files, api),
    properties: createPropertyCache(propertyStorage, services.clock, getPublicApi),
    signal,
    runExclusive,
    close: () => mutex.runExclusive(() => controller.abort()),
  };
}
