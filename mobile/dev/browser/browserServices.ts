import { randomUUID } from 'expo-crypto';

import { getDeviceLocale } from '@/services/deviceLocale';
import { openWebSocket } from '@/services/socket';
import type { Observable, Services } from '@/services/types';
import { createTusUploader } from '@/services/upload/tusUploader';

import { createControlledNetwork } from '../controlledNetwork';
import type { DevControls } from '../controls';
import { createFakeBilling } from '../fakeBilling';
import { svgMap } from '../map/svgMap';
import { createSimulatedHardware } from '../simulation/simulatedHardware';
import { browserDocuments } from './browserDocuments';
import { createBrowserStorage } from './browserStorage';

const ALWAYS_TRUE: Observable<boolean> = {
  subscribe(listener) {
    listener(true);
    return () => undefined;
  },
};

export function createBrowserServices(apiUrl: string, controls: DevControls): Services {
  const storage = createBrowserStorage(controls);
  return {
    ...storage,
    ...createSimulatedHardware(controls),
    ...createControlledNetwork(controls, {
      network: ALWAYS_TRUE,
      fetch: (request, options) => fetch(request, options),
    }),
    apiUrl,
    deviceLocale: getDeviceLocale(),
    foreground: ALWAYS_TRUE,
    clock: { now: () => new Date() },
    createId: randomUUID,
    openSocket: openWebSocket,
    uploader: createTusUploader(storage.files),
    billing: createFakeBilling(controls),
    documents: browserDocuments,
    deleteTemporaryFiles: async () => undefined,
    map: svgMap,
    haptics: { play: () => undefined },
  };
}
