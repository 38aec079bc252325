import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab, pushScreen } from '@/app/navigation';
import { ResultShareButton } from '@/components/report/ResultShareButton';
import { SpeciesQuestion } from '@/components/species/SpeciesQuestion';
import { Banner, Button, ButtonRow, ListCard, ListRow } from '@/components/ui';
import { calculateValuePerHa, sumVolumePerHa } from '@/domain/valuation';
import { usePrices } from '@/hooks/usePrices';
import { usePoint } from '@/hooks/useRecords';
import { useSaleStandId } from '@/hooks/useSaleStandId';
import { describeWarning } from '@/locales/descriptions/serverCodes';
import type { ResultSummary, StoredMeasurement } from '@/types/records';

import { BasisCard } from './BasisCard';
import { Disclaimer } from './Disclaimer';
import { RecalculationBanner } from './RecalculationBanner';
import { RejectionBanner } from './RejectionBanner';
import { ResultLayout } from './ResultLayout';
import { SpeciesCard } from './SpeciesCard';
import { StandAreaCard } from './StandAreaCard';
import { TreesCard } from './TreesCard';
import { ValueCard } from './ValueCard';

type FinishedResultProps = { measurement: StoredMeasurement; summary: ResultSummary };

export function FinishedResult({ measurement, summary }: FinishedResultProps): ReactElement {
  const { id: measurementId, pointId, rejectedInput } = measurement;
  const { t } = useTranslation(['result', 'common', 'history']);
  const standId = useSaleStandId(measurementId);
  const priceSet = usePrices(usePoint(pointId)?.priceRegion);
  const valueEurHa = calculateValuePerHa(summary.species, priceSet?.prices);

  return (
    <ResultLayout
      measurement={measurement}
      headerAction={<ResultShareButton measurementId={measurementId} />}
      footer={
        <ButtonRow>
          <Button
            label={t('common:tabs.Map')}
            icon="map-outline"
            variant="secondary"
            onPress={() => openTab('Map', { pointId })}
          />
          <Button
            label={t('links.compare')}
            icon="git-compare-outline"
            onPress={() => pushScreen('Compare', { measurementId })}
          />
        </ButtonRow>
      }
    >
      {rejectedInput && (
        <RejectionBanner measurementId={measurementId} rejectedInput={rejectedInput} />
      )}
      <SpeciesQuestion measurementId={measurementId} />
      <ValueCard
        measurement={measurement}
        summary={summary}
        priceSet={priceSet}
        valueEurHa={valueEurHa}
      />
      {measurement.isAwaitingRecalculation && !rejectedInput && <RecalculationBanner />}
      {summary.warnings.map((warning) => (
        <Banner key={warning} tone="warning" {...describeWarning(warning)} />
      ))}
      <Disclaimer />
      <TreesCard measurementId={measurementId} summary={summary} />
      {summary.species.length > 0 && <SpeciesCard shares={summary.species} />}
      <StandAreaCard
        measurement={measurement}
        volumeM3Ha={sumVolumePerHa(summary.species)}
        valueEurHa={valueEurHa}
      />
      <ListCard>
        <ListRow
          icon="cash-outline"
          title={t('links.sale')}
          subtitle={t('links.saleHint')}
          onPress={() => pushScreen('SaleEstimate', { standId })}
        />
        <ListRow
          icon="layers-outline"
          title={t('history:stands')}
          subtitle={t('links.standsHint')}
          onPress={() => pushScreen('StandList')}
        />
      </ListCard>
      <BasisCard measurement={measurement} summary={summary} priceSet={priceSet} />
    </ResultLayout>
  );
}
