import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, Icon, Logo, Text } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';
import { isGpsWeak } from '@/domain/recording/validity';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LocationState } from '@/hooks/useLocation';
import { useCompartmentAt } from '@/hooks/useProperty';
import { useQuota } from '@/hooks/useQuota';

import { QuotaStrip } from './QuotaStrip';

function GpsChip({ location }: { location: LocationState }): ReactElement {
  const { t } = useTranslation('measure');
  const { formatNumber } = useFormat();
  const { status, fix } = location;
  const isAccurate = fix && !isGpsWeak(fix.accuracyM);
  const statusLabel =
    status === 'checking' || status === 'searching' ? t('gps.searching') : t('gps.off');

  return (
    <View style={styles.chip}>
      <Icon
        name="locate"
        size={16}
        color={isAccurate ? onDarkColors.accent : onDarkColors.tones.warning.text}
      />
      <Text variant="captionStrong">
        {fix ? t('gps.accuracy', { accuracy: formatNumber(fix.accuracyM) }) : statusLabel}
      </Text>
    </View>
  );
}

export function MeasureHero({ location }: { location: LocationState }): ReactElement {
  const { t } = useTranslation(['measure', 'map']);
  const { canRecord } = useQuota();
  const isOnline = useIsOnline();
  const compartment = useCompartmentAt(location.fix?.position);

  function getSubtitle(): string {
    if (!canRecord) return t('subtitleAtLimit');
    if (!isOnline) return t('subtitleOffline');
    if (!compartment) return t('subtitle');
    return `${t('map:compartmentTitle', { number: compartment.number })} · ${compartment.propertyId}`;
  }

  return (
    <Hero hasForest>
      <View style={styles.topRow}>
        <Logo size={28} hasWordmark />
        <GpsChip location={location} />
      </View>
      <View style={styles.titles}>
        <Text variant="title" isHeader>
          {canRecord ? t('title') : t('titleAtLimit')}
        </Text>
        <Text color="secondary">{getSubtitle()}</Text>
      </View>
      <QuotaStrip />
    </Hero>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { gap: 2, marginTop: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.card,
  },
});
