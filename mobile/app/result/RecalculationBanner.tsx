import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

const EXPECTED_RECALCULATION_MS = 4000;

/** Explains a pending recalculation: at once when offline, and otherwise only if it is delayed. */
export function RecalculationBanner(): ReactElement | null {
  const { t } = useTranslation('result');
  const isOnline = useIsOnline();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), EXPECTED_RECALCULATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOnline)
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message={t('recalculation.offline')} />
    );
  return isDelayed ? <Banner tone="warning" message={t('recalculation.delayed')} /> : null;
}
