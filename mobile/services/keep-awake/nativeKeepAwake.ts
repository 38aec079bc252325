import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './types';

let lockCount = 0;

/** Android rejects both calls once its activity is gone, and then no screen needs to stay on. */
function ignoreMissingActivity(): void {}

export const nativeKeepAwake: KeepAwakeService = {
  acquireLock() {
    lockCount += 1;
    const tag = `hahlo-${lockCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    };
  },
};
