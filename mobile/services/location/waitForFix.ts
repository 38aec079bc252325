import { isGpsWeak } from '@/domain/recording/validity';

import type { LocationFix, LocationService } from './types';

const FIX_TIMEOUT_MS = 10_000;

/**
 * Requests the permission and resolves with the first accurate fix, or with the latest weak one at
 * the timeout. Resolves with undefined when there is no position.
 */
export async function waitForFix(location: LocationService): Promise<LocationFix | undefined> {
  if ((await location.permission.request()) !== 'granted') return undefined;

  let latestFix: LocationFix | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    timeout = setTimeout(resolve, FIX_TIMEOUT_MS);
    unsubscribe = location.subscribe((fix) => {
      latestFix = fix;
      if (!isGpsWeak(fix.accuracyM)) resolve();
    }, resolve);
  });
  clearTimeout(timeout);
  unsubscribe?.();
  return latestFix;
}
