import { useEffect, useState } from 'react';

import type { LocationFix } from '@/services/location/types';

import { useIsScreenVisible } from './useIsScreenVisible';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

type Reception = { status: 'searching' | 'unavailable' | 'ready'; fix?: LocationFix };

export type LocationState = {
  /** `unavailable` means that positioning is switched off or has failed. */
  status: 'checking' | 'undetermined' | 'denied' | Reception['status'];
  /** Present when `status` is `ready`. */
  fix?: LocationFix;
  requestPermission: () => void;
  openSettings: () => void;
};

const SEARCHING: Reception = { status: 'searching' };

/** Tracks the GPS position while the calling screen is visible. Never shows the system prompt. */
export function useLocation(): LocationState {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const { status: permissionStatus, ...actions } = usePermission(location.permission);
  const [reception, setReception] = useState(SEARCHING);
  const isWatching = isVisible && permissionStatus === 'granted';

  useEffect(() => {
    if (!isWatching) return undefined;
    const unsubscribe = location.subscribe(
      (fix) => setReception({ status: 'ready', fix }),
      () => setReception({ status: 'unavailable' }),
    );
    return () => {
      unsubscribe();
      // The user may walk on before the next subscription, so the last fix is not kept.
      setReception(SEARCHING);
    };
  }, [isWatching, location]);

  return permissionStatus === 'granted'
    ? { ...reception, ...actions }
    : { status: permissionStatus ?? 'checking', ...actions };
}
