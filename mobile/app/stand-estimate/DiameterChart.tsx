import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, SpeciesDot, Text } from '@/components/ui';
import { radius, spacing, type Colors } from '@/constants/theme';
import {
  calculateDiameterDistribution,
  formatDiameterClass,
} from '@/domain/stand/diameterDistribution';
import type { TallyPlot } from '@/domain/stand/plots';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useFormat } from '@/hooks/useFormat';
import { useColors, useStyles } from '@/hooks/useTheme';
import type { Species } from '@/types/api';

const TRACK_HEIGHT = 120;

type DiameterChartProps = {
  plots: readonly TallyPlot[];
  /** In stacking order, from the bottom. */
  species: readonly Species[];
};

export function DiameterChart({ plots, species }: DiameterChartProps): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { formatNumber } = useFormat();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout();
  const classes = calculateDiameterDistribution(plots);
  const heightPerTrunk =
    TRACK_HEIGHT / Math.max(...classes.map(({ totalTrunksPerHa }) => totalTrunksPerHa));

  return (
    <Card>
      <View>
        <Text variant="section" isHeader>
          {t('diameters.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('diameters.axis')}
        </Text>
      </View>
      <ScrollView horizontal contentContainerStyle={styles.chart}>
        {classes.map((diameterClass) => {
          const range = formatDiameterClass(diameterClass);
          const trunks = formatNumber(diameterClass.totalTrunksPerHa);
          return (
            <View
              key={range}
              accessible
              role="img"
              aria-label={t('diameters.bar', { range, trunks })}
              style={styles.column}
            >
              <Text variant="captionStrong">{trunks}</Text>
              <View style={styles.track}>
                {species.map((name) => (
                  <View
                    key={name}
                    style={{
                      height: diameterClass.trunksPerHa[name] * heightPerTrunk,
                      backgroundColor: colors.species[name],
                    }}
                  />
                ))}
              </View>
              <Text variant="caption" color="secondary">
                {isStacked ? range.replace('–', '–\n') : range}
              </Text>
            </View>
          );
        })}
      </ScrollView>
      <View style={styles.legend}>
        {species.map((name) => (
          <View key={name} style={styles.legendItem}>
            <SpeciesDot species={name} />
            <Text variant="caption">{t(`common:species.${name}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    chart: { flexGrow: 1, gap: spacing.xs },
    column: { flexGrow: 1, minWidth: 36, alignItems: 'center', gap: spacing.xs },
    track: {
      width: 28,
      height: TRACK_HEIGHT,
      flexDirection: 'column-reverse',
      overflow: 'hidden',
      borderRadius: radius.tag,
      backgroundColor: colors.inset,
    },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.lg,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  });
