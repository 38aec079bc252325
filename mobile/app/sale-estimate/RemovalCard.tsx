import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, SectionTitle, Table, Text, type TableRow } from '@/components/ui';
import type { Sale } from '@/domain/sale/offers';
import { roundEuros } from '@/domain/valuation';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { formatUnitPrice, formatVolumeNumber } from '@/locales/descriptions/quantities';
import { describeDifference, listRemovalNotes } from '@/locales/descriptions/sale';

/** The volumes and euros by assortment, and why their sum differs from Result's. */
export function RemovalCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation(['sale', 'common']);
  const { formatNumber } = useFormat();
  const { clock } = useServices();
  const { estimate } = sale;
  const notes = listRemovalNotes(sale, clock.now());
  const difference = describeDifference(estimate);

  const productRows = estimate.products.map(
    ({ key, species, volumeM3, price, valueEur }): TableRow => ({
      key,
      species,
      title: t(`products.${key}`),
      subtitle: price && formatUnitPrice(price.eurPerM3),
      cells: [
        formatVolumeNumber(volumeM3),
        price ? (
          formatNumber(roundEuros(valueEur))
        ) : (
          <Text variant="captionStrong" color="warning" align="right">
            {t('removal.noPrice')}
          </Text>
        ),
      ],
    }),
  );
  const totalRow = {
    key: 'total',
    title: t('removal.total'),
    cells: [formatVolumeNumber(estimate.volumeM3), formatNumber(roundEuros(estimate.valueEur))],
  };

  return (
    <>
      <SectionTitle title={t('removal.title')} />
      <Card>
        <Table
          columns={[
            { title: t('common:units.m3') },
            { title: t('common:units.eur'), flex: 1.4, isStrong: true },
          ]}
          rows={[...productRows, totalRow]}
        />
        <Text variant="caption" color="secondary">
          {notes.join('\n')}
        </Text>
      </Card>
      {difference !== undefined && <Banner message={difference} />}
    </>
  );
}
