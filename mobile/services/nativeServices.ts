import { randomUUID } from 'expo-crypto';

import { unavailableBilling } from './billing/unavailableBilling';
import { nativeCamera } from './camera/nativeCamera';
import { getDeviceLocale } from './deviceLocale';
import { nativeDocuments } from './documents/nativeDocuments';
import { nativeFiles } from './files/nativeFiles';
import { deleteTemporaryFiles } from './files/temporaryFiles';
import { nativeKeepAwake } from './keep-awake/nativeKeepAwake';
import { nativeLocation } from './location/nativeLocation';
import { nativeMap } from './map/nativeMap';
import { nativeMotion } from './motion/nativeMotion';
import { nativeForeground } from './nativeForeground';
import { nativeHaptics } from './nativeHaptics';
import { nativeNetwork } from './nativeNetwork';
import { openWebSocket } from './socket';
import { nativeKeyValueStorage, nativeSecureStorage } from './storage/nativeStorage';
import type { Services } from './types';
import { createTusUploader } from './upload/tusUploader';
import { nativeVideoPlayback } from './video-playback/nativeVideoPlayback';

/** Creates the services of a phone that uses the server at `apiUrl`. */
export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    deviceLocale: getDeviceLocale(),
    keyValueStorage: nativeKeyValueStorage,
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    deleteTemporaryFiles,
    network: nativeNetwork,
    foreground: nativeForeground,
    clock: { now: () => new Date() },
    createId: randomUUID,
    fetch: (request, options) => fetch(request, options),
    openSocket: openWebSocket,
    uploader: createTusUploader(nativeFiles),
    billing: unavailableBilling,
    camera: nativeCamera,
    motion: nativeMotion,
    location: nativeLocation,
    map: nativeMap,
    keepAwake: nativeKeepAwake,
    videoPlayback: nativeVideoPlayback,
    documents: nativeDocuments,
    haptics: nativeHaptics,
  };
}
