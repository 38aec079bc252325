import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SamplingErrorFigure } from '@/components/stand/SamplingErrorFigure';
import { Figure, FigureRow, SummaryCard } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { formatValue, formatVolumeNumber, joinFacts } from '@/locales/descriptions/quantities';
import { describeStalePrices, describeValueInterval } from '@/locales/descriptions/sale';

export function SaleSummaryCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation(['sale', 'common']);
  const { formatPercent } = useFormat();
  const { clock } = useServices();
  const { estimate, stand, priceSet } = sale;
  const isPerHectare = stand.areaHa === undefined;
  const caption = joinFacts(
    describeValueInterval(sale),
    priceSet && describeStalePrices(priceSet, clock.now()),
  );
  return (
    <SummaryCard
      overline={t('value.name')}
      value={formatValue(estimate.valueEur)}
      unit={isPerHectare && estimate.valueEur !== null ? '/ha' : undefined}
      caption={caption || undefined}
      explanation={t('value.explanation')}
    >
      <FigureRow>
        <Figure
          name={t('removal.name')}
          value={formatVolumeNumber(estimate.volumeM3)}
          unit={t(isPerHectare ? 'common:units.m3PerHa' : 'common:units.m3')}
          explanation={t('removal.explanation')}
        />
        <Figure
          name={t('logShare.name')}
          value={formatPercent(estimate.logSharePct)}
          explanation={t('logShare.explanation')}
        />
        <SamplingErrorFigure interval={estimate.valueInterval ?? estimate.volumeInterval} />
      </FigureRow>
    </SummaryCard>
  );
}
