import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListRow, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useAppData } from '@/hooks/useAppData';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { getErrorCode } from '@/services/errorCode';
import { clearRejections } from '@/stores/tasks/syncRejections';

import { useSyncStatus, type SyncStatus } from './useSyncStatus';

const APPEARANCES: Record<SyncStatus['name'], { icon: IconName; tone: Tone }> = {
  accountDeleted: { icon: 'person-remove-outline', tone: 'danger' },
  signInRequired: { icon: 'key-outline', tone: 'warning' },
  needsAccount: { icon: 'cloud-outline', tone: 'warning' },
  needsPro: { icon: 'phone-portrait-outline', tone: 'neutral' },
  lapsed: { icon: 'pause-circle-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  incomplete: { icon: 'warning-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  upToDate: { icon: 'cloud-done-outline', tone: 'success' },
};

export function SyncRow(): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const { services, tasks } = useAppData();
  const profile = useProfile();
  const { formatDateTime, formatTime } = useFormat();
  const status = useSyncStatus();
  const row = { ...APPEARANCES[status.name], title: t(`sync.titles.${status.name}`) };
  const syncAction = { label: t('sync.now'), onPress: syncAllRecords };

  function syncAllRecords(): void {
    clearRejections(profile);
    void tasks.sync.run();
  }

  function describeProgress(waitingCount: number, lastSyncedAt: string | undefined): string {
    if (waitingCount > 0) return t('sync.waiting', { count: waitingCount });
    if (!lastSyncedAt) return t('sync.never');
    return isSameDay(lastSyncedAt, services.clock.now())
      ? t('sync.lastSyncedToday', { time: formatTime(lastSyncedAt) })
      : t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) });
  }

  switch (status.name) {
    case 'accountDeleted':
      return <ListRow {...row} subtitle={t('sync.hints.accountDeleted')} />;
    case 'signInRequired':
    case 'needsAccount':
      return (
        <ListRow
          {...row}
          subtitle={t(`sync.hints.${status.name}`)}
          onPress={() => pushScreen('SignIn')}
        />
      );
    case 'needsPro':
    case 'lapsed':
      return (
        <ListRow
          {...row}
          subtitle={t(`sync.hints.${status.name}`)}
          onPress={() => pushScreen('Paywall')}
        />
      );
    case 'failed':
      return (
        <ListRow
          {...row}
          subtitle={t(`errors:${getErrorCode(status.error)}.title`)}
          action={syncAction}
        />
      );
    case 'incomplete':
      return (
        <ListRow
          {...row}
          subtitle={t('sync.rejected', { count: status.rejectedCount })}
          action={syncAction}
        />
      );
    default:
      return (
        <ListRow
          {...row}
          subtitle={describeProgress(status.waitingCount, status.lastSyncedAt)}
          action={status.name === 'upToDate' ? syncAction : undefined}
        />
      );
  }
}
