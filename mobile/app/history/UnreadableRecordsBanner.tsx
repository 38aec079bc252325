import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { countUnreadableRecords, subscribeToRecords } from '@/stores/recordCollections';

/** Says that corrupt records are missing from the figures, until they are restored or removed. */
export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useTranslation('history');
  const profile = useProfile();
  const { discardUnreadableRecords } = useActions();
  const restoreAction = useBackupRestore(discardUnreadableRecords);
  const save = useSave();
  const count = useSyncExternalStore(
    useCallback((listener) => subscribeToRecords(profile, listener), [profile]),
    () => countUnreadableRecords(profile),
  );

  if (count === 0) return null;
  const removeAction = {
    label: t('unreadable.remove', { count }),
    onPress: () => void save(discardUnreadableRecords()),
  };
  return (
    <Banner
      tone="danger"
      title={t('unreadable.title', { count })}
      message={t('unreadable.message')}
      action={restoreAction ?? removeAction}
    />
  );
}
