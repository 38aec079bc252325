import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Exclusion } from '@/domain/stand/plots';
import { useActions } from '@/hooks/useActions';
import { useSave } from '@/hooks/useSave';

/** Asks the user to confirm each spot where no trees were found. */
export function TreelessBanners({
  exclusions,
}: {
  exclusions: readonly Exclusion[];
}): ReactElement[] {
  const { t } = useTranslation('stand');
  const { updateMeasurement } = useActions();
  const save = useSave();
  return exclusions
    .filter(({ reason }) => reason === 'treeless')
    .map(({ point, measurement }) => (
      <Banner
        key={measurement.id}
        tone="warning"
        title={t('treeless.title', { name: point.name })}
        message={t('treeless.message')}
        action={{
          label: t('treeless.confirm'),
          onPress: () =>
            void save(updateMeasurement(measurement.id, { isTreelessConfirmed: true })),
        }}
      />
    ));
}
