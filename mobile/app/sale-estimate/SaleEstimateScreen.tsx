import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenParams } from '@/app/navigation';
import { StandGate } from '@/components/stand/StandGate';
import { needsSpeciesAnswer } from '@/domain/stand/plots';

import { SaleOverview } from './SaleOverview';
import { SpeciesStep } from './SpeciesStep';

/** Shows no sale figure until the species of every plot are confirmed. */
export function SaleEstimateScreen({ standId }: ScreenParams['SaleEstimate']): ReactElement {
  const { t } = useTranslation('sale');
  return (
    <StandGate standId={standId} title={t('title')}>
      {(stand) => {
        const plot = stand.plots.find(needsSpeciesAnswer);
        return plot ? <SpeciesStep stand={stand} plot={plot} /> : <SaleOverview stand={stand} />;
      }}
    </StandGate>
  );
}
