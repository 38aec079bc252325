import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { valueOffer } from '@/domain/sale/offers';
import type { SaleEstimate } from '@/domain/sale/saleEstimate';
import { formatValue, formatValueDifference, joinFacts } from '@/locales/descriptions/quantities';

import type { OfferForm } from './useOfferForm';

/** The offer's sum as it is typed. It stays in view, so it also repeats the form's errors. */
export function OfferTotal({
  form,
  estimate,
}: {
  form: OfferForm;
  estimate: SaleEstimate | undefined;
}): ReactElement | null {
  const { t } = useTranslation('sale');
  const errors = [
    form.isBuyerMissing && t('editor.buyerMissing'),
    form.arePricesMissing && t('editor.pricesMissing'),
    Object.values(form.inputs).some(({ error }) => error) && t('editor.pricesInvalid'),
  ].filter(Boolean);

  if (errors.length > 0) {
    return (
      <Text variant="bodyStrong" color="danger" align="center" role="alert">
        {errors.join(' ')}
      </Text>
    );
  }
  if (!estimate || form.prices.length === 0) return null;

  const { valueEur, marketDifferenceEur, unpricedProducts } = valueOffer(form.prices, estimate);
  return (
    <Text variant="bodyStrong" color={valueEur === null ? 'warning' : 'text'} align="center">
      {valueEur === null
        ? t('editor.unpriced', { count: unpricedProducts.length })
        : joinFacts(
            t('editor.total', { value: formatValue(valueEur) }),
            marketDifferenceEur !== null &&
              `${formatValueDifference(marketDifferenceEur)} ${t('offers.versusMarket')}`,
          )}
    </Text>
  );
}
