import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui';
import { canSync } from '@/stores/session';

import { useAppData } from './useAppData';
import { useIsOnline } from './useIsOnline';
import { useSave } from './useSave';

/** Returns a button's action that runs `prepareRestore` and then syncs, or undefined without sync. */
export function useBackupRestore(
  prepareRestore: () => Promise<void>,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation('history');
  const { session, tasks } = useAppData();
  const hasBackup = useStore(session.store, canSync);
  const isOnline = useIsOnline();
  const save = useSave();

  async function restoreRecords(): Promise<void> {
    if (!(await save(prepareRestore()))) return;
    showToast({ message: t(isOnline ? 'restore.started' : 'restore.offline') });
    await tasks.sync.run();
  }

  return hasBackup
    ? { label: t('restore.action'), onPress: () => void restoreRecords() }
    : undefined;
}
