import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListCard, ListRow, SectionTitle, type IconName } from '@/components/ui';
import type { Exclusion, ExclusionReason } from '@/domain/stand/plots';

const REASON_ICONS: Record<ExclusionReason, IconName> = {
  pending: 'hourglass-outline',
  treeless: 'help-outline',
  outdated: 'time-outline',
  failed: 'alert-circle-outline',
  unreadable: 'alert-circle-outline',
};

export function ExclusionList({
  exclusions,
}: {
  exclusions: readonly Exclusion[];
}): ReactElement | null {
  const { t } = useTranslation('stand');
  if (exclusions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('exclusions.title')} />
      <ListCard>
        {exclusions.map(({ point, measurement, reason }) => (
          <ListRow
            key={measurement.id}
            icon={REASON_ICONS[reason]}
            tone="neutral"
            title={point.name}
            subtitle={t(`exclusions.${reason}`)}
            onPress={() => pushScreen('Result', { measurementId: measurement.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
