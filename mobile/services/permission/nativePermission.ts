import { Linking } from 'react-native';

import type { Permission, PermissionStatus } from './types';

type PermissionQuery = () => Promise<{ status: PermissionStatus }>;

/** Adapts an Expo module's pair of permission functions. */
export function createNativePermission(
  getPermission: PermissionQuery,
  requestPermission: PermissionQuery,
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    request: async () => (await requestPermission()).status,
    openSettings: () => Linking.openSettings(),
  };
}
