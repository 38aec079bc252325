import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppData } from '@/hooks/useAppData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useQuota } from '@/hooks/useQuota';
import { useSession } from '@/hooks/useSession';
import { subscribeToRecords } from '@/stores/recordCollections';
import { countUnsentChanges } from '@/stores/tasks/outgoingChanges';

import { useRejectedRecords } from './useRejectedRecords';

export type SyncStatus =
  | { name: 'accountDeleted' | 'signInRequired' | 'needsAccount' | 'needsPro' | 'lapsed' }
  | { name: 'failed'; error: unknown }
  | { name: 'incomplete'; rejectedCount: number }
  | { name: 'offline' | 'syncing' | 'upToDate'; waitingCount: number; lastSyncedAt?: string };

export function useSyncStatus(): SyncStatus {
  const profile = useProfile();
  const { user, isSignedIn, isPro, isSignInRequired, isAccountDeleted } = useSession();
  const isOnline = useIsOnline();
  const { isRunning, error } = useStore(useAppData().tasks.sync.store);
  const { lastSyncedAt } = useStore(profile.syncCursor.store);
  const unsentCount = useSyncExternalStore(
    useCallback((listener) => subscribeToRecords(profile, listener), [profile]),
    () => countUnsentChanges(profile),
  );
  const rejectedCount = useRejectedRecords().count;
  const waitingCount = unsentCount + rejectedCount + useQuota().pendingCount;

  if (isAccountDeleted) return { name: 'accountDeleted' };
  if (isSignInRequired) return { name: 'signInRequired' };
  if (!isPro) return { name: user?.subscription ? 'lapsed' : 'needsPro' };
  if (!isSignedIn) return { name: 'needsAccount' };
  if (!isOnline) return { name: 'offline', waitingCount, lastSyncedAt };
  if (error && !isRunning) return { name: 'failed', error };
  if (rejectedCount > 0) return { name: 'incomplete', rejectedCount };
  const isUpToDate = !isRunning && waitingCount === 0 && lastSyncedAt !== undefined;
  return { name: isUpToDate ? 'upToDate' : 'syncing', waitingCount, lastSyncedAt };
}
