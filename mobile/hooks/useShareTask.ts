import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

/** Runs one of `useSharing`'s functions from a button, and reports a failure in a toast. */
export function useShareTask(): { isRunning: boolean; run: (share: () => Promise<void>) => void } {
  const { t } = useTranslation('report');
  const [isRunning, setIsRunning] = useState(false);

  function run(share: () => Promise<void>): void {
    setIsRunning(true);
    void share()
      .catch(() => showToast({ tone: 'danger', message: t('share.failed') }))
      .finally(() => setIsRunning(false));
  }

  return { isRunning, run };
}
