import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { StorageFullError } from '@/services/files/types';

/** Returns a function that awaits a write, shows its failure, and resolves to whether it succeeded. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation('errors');
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        const errorCode = error instanceof StorageFullError ? 'device_storage_full' : 'save_failed';
        showToast({
          tone: 'danger',
          message: `${t(`${errorCode}.title`)}. ${t(`${errorCode}.message`)}`,
        });
        return false;
      }
    },
    [t],
  );
}
