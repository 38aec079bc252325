import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { useDescribeSpecies } from '@/components/species/useDescribeSpecies';
import { useSpeciesAnswer } from '@/components/species/useSpeciesAnswer';
import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { PriceSet } from '@/types/api';
import type { ResultSummary, StoredMeasurement } from '@/types/records';

import { PricesSheet } from './PricesSheet';

type BasisCardProps = {
  measurement: StoredMeasurement;
  summary: ResultSummary;
  priceSet: PriceSet | undefined;
};

/** The height, species and prices that the value rests on. */
export function BasisCard({ measurement, summary, priceSet }: BasisCardProps): ReactElement {
  const { id: measurementId, confirmedSpecies } = measurement;
  const { t } = useTranslation(['result', 'common']);
  const { formatDecimal, formatDate } = useFormat();
  const describeSpecies = useDescribeSpecies();
  const saveAnswer = useSpeciesAnswer(measurementId);
  const [arePricesOpen, setArePricesOpen] = useState(false);

  return (
    <>
      <SectionTitle title={t('basis.title')} />
      <ListCard>
        <ListRow
          icon="resize-outline"
          title={t('basis.height', { height: formatDecimal(summary.meanHeightM) })}
          subtitle={t(`common:heightSources.${summary.heightSource}`)}
          onPress={() => pushScreen('Height', { measurementId })}
        />
        {confirmedSpecies && (
          <ListRow
            icon="checkmark-circle-outline"
            title={describeSpecies(confirmedSpecies)}
            subtitle={t('basis.speciesConfirmed')}
            action={{ label: t('common:actions.undo'), onPress: () => void saveAnswer(undefined) }}
          />
        )}
        {priceSet && (
          <ListRow
            icon="pricetags-outline"
            title={t('prices.title')}
            subtitle={t('prices.published', { date: formatDate(priceSet.date) })}
            onPress={() => setArePricesOpen(true)}
          />
        )}
      </ListCard>
      {priceSet && arePricesOpen && (
        <PricesSheet
          priceSet={priceSet}
          speciesList={summary.species.map((share) => share.species)}
          onClose={() => setArePricesOpen(false)}
        />
      )}
    </>
  );
}
