import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { IconTile, ListCard, ListRow, SectionTitle, Tag, Text, Touchable } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import type { RankedOffer, Sale } from '@/domain/sale/offers';
import { roundEuros } from '@/domain/valuation';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import {
  formatUnitPrice,
  formatValue,
  formatValueDifference,
  joinFacts,
} from '@/locales/descriptions/quantities';
import { describeRank, describeUnpricedProducts } from '@/locales/descriptions/sale';

/** Matches a word that would break beside the difference tag. */
const LONG_WORD_PATTERN = /[^\s-]{14}/;

function getDifferenceTone(differenceEur: number): Tone {
  if (roundEuros(differenceEur) === 0) return 'neutral';
  return differenceEur > 0 ? 'success' : 'danger';
}

function OfferIcon({ ranked }: { ranked: RankedOffer }): ReactElement {
  if (ranked.valueEur === null) return <IconTile icon="warning-outline" tone="warning" />;
  if (ranked.shortfallEur === 0) return <IconTile icon="trophy-outline" />;
  return <IconTile icon="document-text-outline" tone="neutral" />;
}

function OfferRow({ ranked }: { ranked: RankedOffer }): ReactElement {
  const { t } = useTranslation('sale');
  const { offer, valueEur, meanPriceEurM3, marketDifferenceEur, shortfallEur } = ranked;
  const isStacked = useIsStackedLayout() || LONG_WORD_PATTERN.test(offer.buyerName);
  const total =
    valueEur === null
      ? describeUnpricedProducts(ranked)
      : joinFacts(
          formatValue(valueEur),
          meanPriceEurM3 !== null && formatUnitPrice(meanPriceEurM3),
        );
  const rank = describeRank(ranked);
  const difference = marketDifferenceEur === null ? '' : formatValueDifference(marketDifferenceEur);
  const differenceTag = marketDifferenceEur !== null && (
    <View style={isStacked ? styles.stackedDifference : styles.difference}>
      <Tag label={difference} tone={getDifferenceTone(marketDifferenceEur)} />
      <Text variant="caption" color="secondary">
        {t('offers.versusMarket')}
      </Text>
    </View>
  );
  return (
    <Touchable
      label={joinFacts(
        offer.buyerName,
        total,
        rank,
        difference && `${difference} ${t('offers.versusMarket')}`,
      )}
      onPress={() => pushScreen('OfferEditor', { standId: offer.standId, offerId: offer.id })}
      style={styles.row}
    >
      <OfferIcon ranked={ranked} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{offer.buyerName}</Text>
        <Text variant="caption" color={valueEur === null ? 'warning' : 'secondary'}>
          {total}
        </Text>
        {rank !== undefined && (
          <Text variant="captionStrong" color={shortfallEur === 0 ? 'success' : 'secondary'}>
            {rank}
          </Text>
        )}
        {isStacked && differenceTag}
      </View>
      {!isStacked && differenceTag}
    </Touchable>
  );
}

export function OfferList({ sale: { stand, offers } }: { sale: Sale }): ReactElement {
  const { t } = useTranslation('sale');
  return (
    <>
      <SectionTitle title={t('offers.title')} />
      <ListCard>
        {offers.map((ranked) => (
          <OfferRow key={ranked.offer.id} ranked={ranked} />
        ))}
        <ListRow
          icon="add"
          title={t('offers.add')}
          subtitle={offers.length === 0 ? t('offers.addHint') : undefined}
          onPress={() => pushScreen('OfferEditor', { standId: stand.id })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  stackedDifference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  difference: { alignItems: 'center', gap: 2 },
});
