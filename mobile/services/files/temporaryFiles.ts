import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const getSharedFileDirectory = (): Directory => new Directory(Paths.cache, 'documents');

/** expo-camera leaves a video here when recording fails, or the system ends the app on Review. */
const getCameraDirectory = (): Directory => new Directory(Paths.cache, 'Camera');

export async function deleteTemporaryFiles(): Promise<void> {
  for (const directory of [getSharedFileDirectory(), getCameraDirectory()]) {
    if (directory.exists) directory.delete();
  }
  // expo-image keeps copies of the local panoramas and thumbnails that it has shown.
  await Image.clearDiskCache();
}
