import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineTag(): ReactElement | null {
  const { t } = useTranslation('map');
  if (useIsOnline()) return null;
  return <Tag tone="warning" icon="cloud-offline-outline" label={t('offline')} />;
}
