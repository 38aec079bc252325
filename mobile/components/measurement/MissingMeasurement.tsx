import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen } from '@/app/navigation';
import { EmptyState, Screen } from '@/components/ui';

/** The screen for a measurement that was deleted while it was open. */
export function MissingMeasurement(): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  return (
    <Screen>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('missing')}
        action={{ label: t('common:actions.back'), onPress: popScreen }}
      />
    </Screen>
  );
}
