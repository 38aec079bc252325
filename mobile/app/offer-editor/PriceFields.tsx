import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, NumberField, SpeciesDot, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { PRODUCTS, type Product, type ProductValue } from '@/domain/sale/products';
import { formatUnitPrice, formatVolume } from '@/locales/descriptions/quantities';

import type { OfferForm } from './useOfferForm';

type PriceFieldsProps = { inputs: OfferForm['inputs']; felledProducts: readonly ProductValue[] };

/** A field for each product. Those that this felling yields come first. */
export function PriceFields({ inputs, felledProducts }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation('sale');
  const products: (Product & Partial<ProductValue>)[] = [
    ...felledProducts,
    ...PRODUCTS.filter(({ key }) => !felledProducts.some((felled) => felled.key === key)),
  ];
  return (
    <ListCard>
      {products.map(({ key, species, volumeM3, price }) => (
        <View key={key} style={styles.row}>
          <View style={styles.texts}>
            <View style={styles.name}>
              <SpeciesDot species={species} />
              <Text variant="bodyStrong">{t(`products.${key}`)}</Text>
            </View>
            <Text variant="caption" color="secondary">
              {volumeM3 === undefined ? t('editor.notFelled') : formatVolume(volumeM3)}
              {price && `\n${t('editor.marketPrice', { price: formatUnitPrice(price.eurPerM3) })}`}
            </Text>
          </View>
          <View style={styles.field}>
            <NumberField label={t(`products.${key}`)} isLabelHidden input={inputs[key]} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1.1 },
});
