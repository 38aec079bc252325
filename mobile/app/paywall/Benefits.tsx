import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';

export function Benefits(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <ListCard>
      <ListRow icon="infinite-outline" title={t('benefits.unlimited')} />
      <ListRow icon="cloud-done-outline" title={t('benefits.backup')} />
      <ListRow icon="sync-outline" title={t('benefits.sync')} />
      <ListRow icon="time-outline" title={t('benefits.history')} />
    </ListCard>
  );
}
