import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag, Text, Touchable } from '@/components/ui';
import { radius, shadows, spacing, type Colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStyles } from '@/hooks/useTheme';
import type { Product } from '@/services/billing/types';

type PlanPickerProps = {
  products: Product[];
  selectedId: string;
  onSelect: (productId: string) => void;
};

function getMonthlyPriceEur({ period, priceEur }: Product): number {
  return period === 'year' ? priceEur / 12 : priceEur;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const { formatEuros, formatSignedPercent } = useFormat();
  const highestMonthlyPriceEur = Math.max(...products.map(getMonthlyPriceEur));

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {products.map((product) => {
        const monthlyPriceEur = getMonthlyPriceEur(product);
        const differencePct = Math.round(100 * (monthlyPriceEur / highestMonthlyPriceEur - 1));
        const name = t(`plans.${product.period}.name`);
        const price = formatEuros(product.priceEur, Number.isInteger(product.priceEur) ? 0 : 2);
        const note = t(`plans.${product.period}.note`, { price: formatEuros(monthlyPriceEur, 2) });
        return (
          <Touchable
            key={product.id}
            role="radio"
            label={[name, price, note].join(', ')}
            aria-checked={product.id === selectedId}
            onPress={() => onSelect(product.id)}
            style={[styles.plan, product.id === selectedId && styles.selectedPlan]}
          >
            <View style={styles.nameRow}>
              <Text variant="bodyStrong">{name}</Text>
              {differencePct < 0 && (
                <Tag tone="success" label={formatSignedPercent(differencePct)} />
              )}
            </View>
            <Text variant="heading">{price}</Text>
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    plans: { flexDirection: 'row', gap: spacing.md },
    plan: {
      flex: 1,
      gap: 2,
      padding: spacing.md,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
      ...shadows.card,
    },
    selectedPlan: { borderColor: colors.action },
    nameRow: {
      minHeight: 26,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
