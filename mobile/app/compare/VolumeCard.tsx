import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, SummaryCard, Text } from '@/components/ui';
import { onDarkColors, spacing } from '@/constants/theme';
import type { FigureComparison } from '@/domain/comparison';
import { useFormat } from '@/hooks/useFormat';

type VolumeCardProps = { volume: FigureComparison; measuredLabel: string };

export function VolumeCard({ volume, measuredLabel }: VolumeCardProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const { formatPercent } = useFormat();
  const { measured, official, differencePct } = volume;
  const maxM3Ha = Math.max(measured ?? 0, official ?? 0, 1);

  function getHeadline(): string {
    if (differencePct === undefined) return t('headline.missing');
    if (differencePct === 0) return t('headline.same');
    const difference = formatPercent(Math.abs(differencePct));
    return t(differencePct > 0 ? 'headline.above' : 'headline.below', { difference });
  }

  return (
    <SummaryCard overline={t('common:figures.volume.name')} headline={getHeadline()}>
      <VolumeBar
        label={measuredLabel}
        volumeM3Ha={measured}
        maxM3Ha={maxM3Ha}
        color={onDarkColors.accent}
      />
      <VolumeBar
        label={t('forestCentre')}
        volumeM3Ha={official}
        maxM3Ha={maxM3Ha}
        color={onDarkColors.text}
      />
    </SummaryCard>
  );
}

type VolumeBarProps = { label: string; volumeM3Ha?: number; maxM3Ha: number; color: string };

function VolumeBar({ label, volumeM3Ha, maxM3Ha, color }: VolumeBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong">
          {formatNumber(volumeM3Ha)}
          {volumeM3Ha !== undefined && ` ${t('units.m3PerHa')}`}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar
          label={label}
          fraction={(volumeM3Ha ?? 0) / maxM3Ha}
          color={color}
          height={10}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
