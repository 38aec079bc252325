import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { nativeFiles } from '@/services/files/nativeFiles';
import type { FileStorage } from '@/services/files/types';

import { findSampleAsset } from '../scenarios/sampleAssets';

/** The phone's files. It also imports the scenarios' samples, whose URIs point to the bundler. */
export const phoneFiles: FileStorage = {
  ...nativeFiles,
  async importFile(sourceUri, path) {
    const sample = await findSampleAsset(sourceUri)?.downloadAsync();
    if (!sample?.localUri) return nativeFiles.importFile(sourceUri, path);
    const temporaryFile = new File(Paths.cache, randomUUID());
    await new File(sample.localUri).copy(temporaryFile);
    return nativeFiles.importFile(temporaryFile.uri, path);
  },
};
