import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListRow } from '@/components/ui';
import { getPlotAdvice } from '@/domain/stand/sampling';
import type { StandDetails } from '@/domain/stand/standInfo';
import { calculateVolumeInterval } from '@/domain/stand/standMean';

/** Says how many more points the mean volume needs, and leads to the suggested spots. */
export function PlotAdviceRow({ stand }: { stand: StandDetails }): ReactElement {
  const { t } = useTranslation('stand');
  const { goal, additionalCount } = getPlotAdvice(
    stand.plots.length,
    calculateVolumeInterval(stand.plots),
  );
  if (goal === 'reached') {
    return (
      <ListRow
        icon="checkmark-done"
        title={t('spots.reachedTitle')}
        subtitle={t('spots.reachedMessage')}
      />
    );
  }
  return (
    <ListRow
      icon="locate-outline"
      tone="info"
      title={t(`advice.${goal}`, { count: additionalCount })}
      subtitle={t(stand.compartment ? 'advice.showSpots' : 'advice.showGuidance')}
      onPress={() => pushScreen('SuggestedPoints', { standId: stand.id })}
    />
  );
}
