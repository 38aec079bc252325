import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, Table, Text } from '@/components/ui';
import { findPrice } from '@/domain/valuation';
import { useFormat } from '@/hooks/useFormat';
import type { Assortment, PriceSet, Species } from '@/types/api';

import { usePriceSource } from './usePriceSource';

type PricesSheetProps = {
  priceSet: PriceSet;
  speciesList: readonly Species[];
  onClose: () => void;
};

/** The unit prices of `speciesList`. A price from another month or region names its own source. */
export function PricesSheet({ priceSet, speciesList, onClose }: PricesSheetProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const { formatNumber } = useFormat();
  const describeSource = usePriceSource();
  const mainSource = describeSource(priceSet);

  const rows = speciesList.flatMap((species) => {
    const assortments: Assortment[] = species === 'other_broadleaf' ? ['pulp'] : ['log', 'pulp'];
    return assortments.map((assortment) => {
      const price = findPrice(priceSet.prices, species, assortment);
      const source = price && describeSource(price);
      return {
        key: `${species}:${assortment}`,
        species,
        title: `${t(`common:species.${species}`)}, ${t(`common:assortments.${assortment}`).toLowerCase()}`,
        subtitle: source === mainSource ? undefined : source,
        cells: [formatNumber(price?.eurPerM3, 2)],
      };
    });
  });

  return (
    <Sheet
      isOpen
      title={t('prices.title')}
      subtitle={t('prices.caption', { source: mainSource })}
      onClose={onClose}
    >
      <Table
        columns={[{ title: t('common:units.eurPerM3'), flex: 0.6, isStrong: true }]}
        rows={rows}
      />
      <Text variant="caption" color="secondary">
        {t('prices.note')}
      </Text>
    </Sheet>
  );
}
