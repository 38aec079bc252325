import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResultMark } from '@/components/measurement/useResultMark';
import { ChipRow, FigureRow, StandFigure, SummaryCard, Tag } from '@/components/ui';
import { arePricesStale, roundEuros } from '@/domain/valuation';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { PriceSet } from '@/types/api';
import type { ResultSummary, StoredMeasurement } from '@/types/records';

import { usePriceSource } from './usePriceSource';

type ValueCardProps = {
  measurement: StoredMeasurement;
  summary: ResultSummary;
  priceSet: PriceSet | undefined;
  /** Unrounded; null without prices. */
  valueEurHa: number | null;
};

export function ValueCard({
  measurement,
  summary,
  priceSet,
  valueEurHa,
}: ValueCardProps): ReactElement {
  const { t } = useTranslation(['result', 'common', 'errors']);
  const { formatNumber, formatDate } = useFormat();
  const { clock } = useServices();
  const describeSource = usePriceSource();
  const mark = useResultMark(measurement);
  const isStale = priceSet !== undefined && arePricesStale(priceSet, clock.now());
  const hasValue = priceSet !== undefined && valueEurHa !== null;

  return (
    <SummaryCard
      overline={t('common:figures.value.name')}
      value={formatNumber(roundEuros(valueEurHa))}
      unit={hasValue ? t('common:figures.value.unit') : undefined}
      caption={
        hasValue
          ? t('prices.caption', { source: describeSource(priceSet) })
          : t('errors:prices_unavailable.message')
      }
      explanation={t('common:figures.value.explanation')}
    >
      {(isStale || mark) && (
        <ChipRow isWrapping>
          {isStale && (
            <Tag
              tone="warning"
              icon="calendar-outline"
              label={t('prices.stale', { date: formatDate(priceSet.date) })}
            />
          )}
          {mark && <Tag {...mark} />}
        </ChipRow>
      )}
      <FigureRow>
        <StandFigure figure="volume" value={summary.volumeM3Ha} />
        <StandFigure figure="basalArea" value={summary.basalAreaM2Ha} />
      </FigureRow>
      <FigureRow>
        <StandFigure figure="meanDiameter" value={summary.meanDiameterCm} />
        <StandFigure figure="trunks" value={summary.trunksPerHa} />
      </FigureRow>
    </SummaryCard>
  );
}
