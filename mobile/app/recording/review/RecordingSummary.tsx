import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure, FigureRow, SummaryCard } from '@/components/ui';
import { MISSING_VALUE } from '@/domain/format';
import { getCoverageDeg } from '@/domain/recording/coverage';
import { MAX_DURATION_S, MIN_COVERAGE_DEG } from '@/domain/recording/limits';
import type { RecordingState } from '@/domain/recording/stateMachine';
import { useFormat } from '@/hooks/useFormat';

type RecordingSummaryProps = { state: RecordingState; gpsAccuracyM: number | null };

export function RecordingSummary({ state, gpsAccuracyM }: RecordingSummaryProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatNumber } = useFormat();

  return (
    <SummaryCard>
      <FigureRow>
        <Figure
          name={t('coverage')}
          value={`${getCoverageDeg(state.coverage)}°`}
          explanation={t('review.coverageExplanation', { min: MIN_COVERAGE_DEG })}
        />
        <Figure
          name={t('review.duration')}
          value={formatNumber(state.videoTimeS)}
          unit="s"
          explanation={t('review.durationExplanation', { max: MAX_DURATION_S })}
        />
        {gpsAccuracyM === null ? (
          <Figure
            name={t('review.gps')}
            value={MISSING_VALUE}
            explanation={t('review.noGpsExplanation')}
          />
        ) : (
          <Figure
            name={t('review.gps')}
            value={`±${formatNumber(gpsAccuracyM)}`}
            unit={t('common:units.m')}
            explanation={t('review.gpsExplanation')}
          />
        )}
      </FigureRow>
    </SummaryCard>
  );
}
