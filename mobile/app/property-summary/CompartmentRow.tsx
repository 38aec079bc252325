import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openTab, pushScreen } from '@/app/navigation';
import { useResultMark } from '@/components/measurement/useResultMark';
import { Card, Tag, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { CompartmentSummary } from '@/domain/sale/propertySummary';
import { hasTrees, needsSpeciesAnswer } from '@/domain/stand/plots';
import { getCompartmentStandId } from '@/domain/stand/standId';
import { calculateStandMean } from '@/domain/stand/standMean';
import {
  formatArea,
  formatValue,
  formatVolume,
  joinFacts,
} from '@/locales/descriptions/quantities';
import { describeConfirmation, describeOwnSettings } from '@/locales/descriptions/stand';

const SOURCE_TONES = { measured: 'success', official: 'neutral', none: 'warning' } as const;

/** Opens a measured compartment's estimate, and any other compartment on the map. */
function openCompartment({ compartment, source }: CompartmentSummary): void {
  if (source === 'measured') {
    pushScreen('StandEstimate', { standId: getCompartmentStandId(compartment) });
  } else {
    openTab('Map', { propertyId: compartment.propertyId, compartmentId: compartment.id });
  }
}

export function CompartmentRow({ row }: { row: CompartmentSummary }): ReactElement {
  const { t } = useTranslation(['property', 'map', 'common']);
  const { compartment, plots, source, volumeM3 } = row;
  const title = t('map:compartmentTitle', { number: compartment.number });
  const value = formatValue(row.valueEur);
  const size = joinFacts(
    formatArea(row.areaHa),
    volumeM3 !== null && formatVolume(volumeM3),
    source === 'measured'
      ? t('common:counts.points', { count: plots.length })
      : compartment.mainSpecies && t(`common:species.${compartment.mainSpecies}`),
    describeOwnSettings(row.settings, plots),
  );
  const confirmation = plots.some(hasTrees) && describeConfirmation(plots);
  const restriction = compartment.hasFellingRestriction && t('restricted');
  const mark = useResultMark(calculateStandMean(plots) ?? {});

  return (
    <Touchable
      label={joinFacts(
        title,
        value,
        t(`sources.${source}`),
        size,
        confirmation,
        restriction,
        mark?.label,
      )}
      onPress={() => openCompartment(row)}
    >
      <Card style={styles.card}>
        <View style={styles.line}>
          <Text variant="label" style={styles.text}>
            {title}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondary" style={styles.text}>
            {size}
          </Text>
          <Tag label={t(`sources.${source}`)} tone={SOURCE_TONES[source]} />
        </View>
        {confirmation && (
          <Text
            variant="captionStrong"
            color={plots.some(needsSpeciesAnswer) ? 'warning' : 'success'}
          >
            {confirmation}
          </Text>
        )}
        {restriction && <Tag label={restriction} tone="danger" icon="alert-circle-outline" />}
        {mark && <Tag {...mark} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radius.button },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
