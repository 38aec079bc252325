import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '@/services/permission/types';

import { useIsScreenVisible } from './useIsScreenVisible';

type PermissionState = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
  openSettings: () => void;
};

/**
 * Tracks `permission`. It is read whenever the screen becomes visible, because the system settings
 * or another screen may have changed it.
 */
export function usePermission(permission: Permission): PermissionState {
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => permission.getStatus().then(setStatus), [permission]);
  const requestPermission = useCallback(
    () => void permission.request().then(setStatus),
    [permission],
  );

  useEffect(() => {
    if (isVisible) void refreshStatus();
  }, [isVisible, refreshStatus]);

  return {
    status,
    requestPermission,
    openSettings: () => void permission.openSettings().then(refreshStatus),
  };
}
