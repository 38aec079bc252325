import type { Services } from '@/services/types';
import { loadAppData } from '@/stores/appData';
import { writeJsonFile } from '@/stores/jsonFiles';
import { convertFromApi } from '@/stores/measurementConversion';
import { writeMeasurements, type MeasurementChange } from '@/stores/measurementStorage';
import { openProfile } from '@/stores/profile';
import { ANONYMOUS_PROFILE_ID } from '@/stores/session';
import type { Settings } from '@/stores/settings';
import {
  getImagePath,
  getMotionPath,
  getTokenKey,
  getVideoPath,
  MEASUREMENTS_DIRECTORY,
  type ImageKind,
} from '@/stores/storageLayout';
import type { Measurement, MotionTrack, PriceSet, SyncRecords, User } from '@/types/api';

/** The stored state that the app starts from. A measurement without a result gets a sample video. */
export type Seed = Partial<SyncRecords> & {
  /** `hasSeenSignIn` defaults to true. */
  settings?: Partial<Settings>;
  user?: User;
  token?: string;
  prices?: PriceSet[];
};

/** The content of the seeded measurements' files. */
export type SampleFiles = {
  getUri(measurement: Measurement, kind: ImageKind | 'video'): string;
  motion: MotionTrack;
};

const EMPTY_SAMPLE_FILES: SampleFiles = {
  getUri: (_measurement, kind) => `file:///samples/${kind}`,
  motion: { version: 1, cameraHeightM: 1.3, samples: [] },
};

const markDirty = <Synced>(record: Synced): Synced & { isDirty: boolean } => ({
  ...record,
  isDirty: true,
});

async function seedMeasurementFiles(
  { files }: Services,
  remote: Measurement,
  samples: SampleFiles,
): Promise<MeasurementChange> {
  const { measurement, analysis } = convertFromApi(remote);
  if (analysis) {
    for (const kind of ['panorama', 'thumbnail'] as const) {
      await files.importFile(samples.getUri(remote, kind), getImagePath(remote.id, kind));
    }
    return { measurement: markDirty(measurement), analysis };
  }
  const videoUri = samples.getUri(remote, 'video');
  const videoPath = getVideoPath(remote.id, videoUri);
  await files.importFile(videoUri, videoPath);
  await writeJsonFile(files, getMotionPath(remote.id), samples.motion);
  return { measurement: { ...markDirty(measurement), videoPath } };
}

/** Writes `seed` to storage through the app's own stores. Call it before the app starts. */
export async function seedAppData(
  services: Services,
  seed: Seed,
  samples = EMPTY_SAMPLE_FILES,
): Promise<void> {
  const { points = [], measurements = [], stands = [], offers = [], prices = [] } = seed;
  const appData = await loadAppData(services);
  await appData.settings.update({ hasSeenSignIn: true, ...seed.settings });
  if (seed.user) await appData.session.update({ user: seed.user });
  await Promise.all(prices.map(appData.prices.save));

  const profile = await openProfile(services, appData.session);
  if (seed.token) await services.secureStorage.setItem(getTokenKey(profile.id), seed.token);
  await profile.points.put(...points.map(markDirty));
  await profile.stands.put(...stands.map(markDirty));
  await profile.offers.put(...offers.map(markDirty));
  const changes = measurements.map((remote) => seedMeasurementFiles(services, remote, samples));
  await writeMeasurements(profile, await Promise.all(changes));
}

/** Returns the storage to the state of a new installation. */
export async function eraseAppData(services: Services): Promise<void> {
  const { files, keyValueStorage, secureStorage } = services;
  await keyValueStorage.removeItems(await keyValueStorage.listKeys(''));
  await secureStorage.removeItem(getTokenKey(ANONYMOUS_PROFILE_ID));
  await files.remove(MEASUREMENTS_DIRECTORY);
}
