import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { useResultMark } from '@/components/measurement/useResultMark';
import { Card, IconTile, SpeciesBar, Tag, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatVolumePerHa, joinFacts } from '@/locales/descriptions/quantities';
import { describeStandSize, getStandTitle } from '@/locales/descriptions/stand';
import { useFormat } from '@/hooks/useFormat';

import type { StandListItem } from './useStandList';

const KIND_ICONS = {
  compartment: 'map-outline',
  group: 'apps-outline',
  measurement: 'location-outline',
} as const;

export function StandCard({ stand }: { stand: StandListItem }): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { formatNumber, formatPercent } = useFormat();
  const { mean, offerCount } = stand;
  const title = getStandTitle(stand);
  const subtitles = [
    describeStandSize(stand.areaHa, mean?.plotCount ?? 0),
    stand.compartment?.propertyId,
  ].filter(Boolean);
  const details = joinFacts(
    ...(mean?.species ?? []).map(
      ({ species, shareBasalPct }) =>
        `${t(`common:species.${species}`)}\u00A0${formatPercent(shareBasalPct)}`,
    ),
    !mean && t('list.noResults'),
    offerCount > 0 && t('list.offers', { count: offerCount }),
  );
  const mark = useResultMark(mean ?? {});
  return (
    <Touchable
      label={joinFacts(
        title,
        ...subtitles,
        mean && formatVolumePerHa(mean.volumeM3Ha),
        details,
        mark?.label,
      )}
      onPress={() => pushScreen('StandEstimate', { standId: stand.id })}
    >
      <Card>
        <View style={styles.row}>
          <IconTile icon={KIND_ICONS[stand.reference.kind]} tone={mean ? 'success' : 'neutral'} />
          <View style={styles.texts}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondary">
              {subtitles.join('\n')}
            </Text>
          </View>
          {mean && (
            <View>
              <Text variant="heading" align="right">
                {formatNumber(mean.volumeM3Ha)}
              </Text>
              <Text variant="caption" color="secondary" align="right">
                {t('common:units.m3PerHa')}
              </Text>
            </View>
          )}
        </View>
        {details !== '' && (
          <View style={styles.details}>
            {mean && <SpeciesBar shares={mean.species} height={8} />}
            <Text variant="caption" color="secondary">
              {details}
            </Text>
          </View>
        )}
        {mark && <Tag {...mark} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: { gap: spacing.sm },
});
