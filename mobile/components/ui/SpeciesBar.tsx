import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { onDarkColors, radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import type { Species } from '@/types/api';

type SpeciesBarProps = {
  shares: readonly { species: Species; shareBasalPct: number }[];
  height?: number;
};

export function SpeciesBar({ shares, height = 10 }: SpeciesBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const colors = useColors();
  const presentShares = shares.filter((share) => share.shareBasalPct > 0);
  const label = presentShares
    .map((share) => `${t(`species.${share.species}`)} ${formatPercent(share.shareBasalPct)}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, { height }]}>
      {presentShares.map(({ species, shareBasalPct }) => (
        <View
          key={species}
          style={[
            styles.segment,
            { flex: shareBasalPct, backgroundColor: colors.species[species] },
          ]}
        />
      ))}
    </View>
  );
}

type SpeciesDotProps = {
  species: Species;
  /** Separates the dot from a green background. */
  hasOutline?: boolean;
};

/** The species' colour. It always stands beside the species' name. */
export function SpeciesDot({ species, hasOutline }: SpeciesDotProps): ReactElement {
  const backgroundColor = useColors().species[species];
  return <View style={[styles.dot, hasOutline && styles.outline, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, borderRadius: radius.full },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  outline: { boxShadow: `0 0 0 1.5px ${onDarkColors.text}` },
});
