import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import { hasTrees, needsSpeciesAnswer, type Plot } from '@/domain/stand/plots';
import { getPlotVolumeM3Ha } from '@/domain/stand/standMean';
import { useFormat } from '@/hooks/useFormat';
import { formatVolumePerHa, joinFacts } from '@/locales/descriptions/quantities';
import { getRecalculationNotice } from '@/locales/descriptions/stand';

export function PlotList({ plots }: { plots: readonly Plot[] }): ReactElement {
  const { t } = useTranslation('stand');
  const { formatDate } = useFormat();
  return (
    <>
      <SectionTitle title={t('plots.title')} />
      <ListCard>
        {plots.map((plot) => (
          <ListRow
            key={plot.point.id}
            title={plot.point.name}
            subtitle={joinFacts(
              formatDate(plot.measurement.recordedAt),
              !hasTrees(plot) && t('plots.treeless'),
              needsSpeciesAnswer(plot) && t('confirmation.none'),
              getRecalculationNotice([plot])?.title,
            )}
            value={formatVolumePerHa(getPlotVolumeM3Ha(plot))}
            onPress={() => pushScreen('Result', { measurementId: plot.measurement.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
