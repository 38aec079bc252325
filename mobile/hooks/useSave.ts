import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getErrorCode } from '@/services/errorCode';

/** Returns a function that awaits a write, shows its failure, and resolves to whether it succeeded. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation('errors');
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        const errorCode = getErrorCode(error);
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
