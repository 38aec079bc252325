import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { REQUIRED_FREE_BYTES } from '@/domain/recording/limits';
import { useServices } from '@/hooks/useServices';

/** Renders `children` once there is space for the longest recording. */
export function StorageGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation(['record', 'common', 'errors']);
  const { camera } = useServices();
  const [freeBytes, setFreeBytes] = useState(() => camera.getFreeBytes());

  if (freeBytes >= REQUIRED_FREE_BYTES) return children;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="server-outline"
        tone="warning"
        title={t('errors:device_storage_full.title')}
        message={t('storageNeeded', { megabytes: REQUIRED_FREE_BYTES / 1e6 })}
        action={{
          label: t('common:actions.retry'),
          onPress: () => setFreeBytes(camera.getFreeBytes()),
        }}
      />
    </Screen>
  );
}
