import type { Permission } from '@/services/permission/types';
import type { Position } from '@/types/api';

export type LocationFix = { position: Position; accuracyM: number };

export type LocationService = {
  permission: Permission;
  /**
   * Delivers fixes until the returned function is called. `onUnavailable` reports that positioning
   * is switched off or has failed. Requires a granted `permission`.
   */
  subscribe(onFix: (fix: LocationFix) => void, onUnavailable?: () => void): () => void;
};
