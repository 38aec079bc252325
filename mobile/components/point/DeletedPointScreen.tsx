import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/app/navigation';
import { EmptyState, Screen } from '@/components/ui';

/** Replaces a point's screen when a sync has deleted the point. */
export function DeletedPointScreen(): ReactElement {
  const { t } = useTranslation('point');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="location-outline"
        tone="neutral"
        title={t('missing.title')}
        action={{ label: t('missing.action'), onPress: () => openTab('History', {}) }}
      />
    </Screen>
  );
}
