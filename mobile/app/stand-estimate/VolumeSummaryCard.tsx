import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SamplingErrorFigure } from '@/components/stand/SamplingErrorFigure';
import { Figure, FigureRow, StandFigure, SummaryCard } from '@/components/ui';
import type { Interval } from '@/domain/stand/sampling';
import type { StandMean } from '@/domain/stand/standMean';
import { useFormat } from '@/hooks/useFormat';
import { describeInterval } from '@/locales/descriptions/stand';

type VolumeSummaryCardProps = {
  mean: StandMean;
  interval: Interval | undefined;
  areaHa: number | undefined;
};

export function VolumeSummaryCard({
  mean,
  interval,
  areaHa,
}: VolumeSummaryCardProps): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { formatNumber } = useFormat();
  return (
    <SummaryCard
      overline={t('meanVolume')}
      value={formatNumber(mean.volumeM3Ha)}
      unit={t('common:units.m3PerHa')}
      caption={describeInterval(interval, mean.plotCount, t('common:units.m3PerHa'))}
      explanation={t('common:figures.volume.explanation')}
    >
      <FigureRow>
        {areaHa !== undefined && (
          <Figure
            name={t('total.name')}
            value={formatNumber(mean.volumeM3Ha * areaHa)}
            unit={t('common:units.m3')}
            explanation={t('total.explanation')}
          />
        )}
        <StandFigure figure="basalArea" value={mean.basalAreaM2Ha} />
        <SamplingErrorFigure interval={interval} />
      </FigureRow>
    </SummaryCard>
  );
}
