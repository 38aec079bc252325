import type { Services } from '@/services/types';

import {
  getMeasurementDirectory,
  getProfileDirectory,
  getProfileKeyPrefix,
  getTokenKey,
  MEASUREMENTS_DIRECTORY,
  PROFILES_KEY_PREFIX,
} from './storageLayout';

/** Copies the records and cached files of a closed profile into another. */
export async function copyProfile(
  { files, keyValueStorage }: Services,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const sourcePrefix = getProfileKeyPrefix(sourceId);
  const entries = await keyValueStorage.getItems(await keyValueStorage.listKeys(sourcePrefix));
  await keyValueStorage.setItems(
    entries.map(([key, value]) => [
      key.replace(sourcePrefix, getProfileKeyPrefix(targetId)),
      value,
    ]),
  );
  for (const name of await files.listDirectory(getProfileDirectory(sourceId))) {
    const content = await files.readText(`${getProfileDirectory(sourceId)}/${name}`);
    await files.write(`${getProfileDirectory(targetId)}/${name}`, content);
  }
}

/** Also removes what an interrupted save or a corrupt record has left behind. */
async function removeUnreferencedFiles({ files, keyValueStorage }: Services): Promise<void> {
  const keys = await keyValueStorage.listKeys(PROFILES_KEY_PREFIX);
  const recordIds = new Set(keys.map((key) => key.slice(key.lastIndexOf('/') + 1)));
  for (const measurementId of await files.listDirectory(MEASUREMENTS_DIRECTORY)) {
    if (!recordIds.has(measurementId)) await files.remove(getMeasurementDirectory(measurementId));
  }
}

/** Removes the records, files and token of a closed profile. */
export async function eraseProfile(services: Services, profileId: string): Promise<void> {
  const { files, keyValueStorage, secureStorage } = services;
  await keyValueStorage.removeItems(await keyValueStorage.listKeys(getProfileKeyPrefix(profileId)));
  await files.remove(getProfileDirectory(profileId));
  await removeUnreferencedFiles(services);
  await secureStorage.removeItem(getTokenKey(profileId));
}
