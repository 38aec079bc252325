import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { Panorama } from '@/components/panorama/Panorama';
import { SpeciesQuestion } from '@/components/species/SpeciesQuestion';
import { Card, ListRow, ProgressBar, Screen, SummaryCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { summarizeConfirmation, type Plot } from '@/domain/stand/plots';
import type { StandDetails } from '@/domain/stand/standInfo';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/locales/descriptions/quantities';
import { describeStand } from '@/locales/descriptions/stand';

/** Leaves the answer buttons in view on a small phone. */
const PANORAMA_HEIGHT_FRACTION = 0.24;

export function SpeciesStep({ stand, plot }: { stand: StandDetails; plot: Plot }): ReactElement {
  const { t } = useTranslation('sale');
  const { formatDate } = useFormat();
  const { height } = useWindowDimensions();
  const { plotCount, confirmedPlotCount } = summarizeConfirmation(stand.plots);
  const progress = t('species.progress', { number: confirmedPlotCount + 1, total: plotCount });
  const measurementId = plot.measurement.id;
  return (
    <Screen title={t('title')} subtitle={describeStand(stand)}>
      <SummaryCard headline={t('species.title')} caption={t('species.message')}>
        {plotCount > 1 && (
          <ProgressBar label={progress} fraction={confirmedPlotCount / plotCount} />
        )}
      </SummaryCard>
      <Card key={measurementId} style={styles.card}>
        <Panorama
          measurementId={measurementId}
          height={Math.round(height * PANORAMA_HEIGHT_FRACTION)}
        />
        <View style={styles.caption}>
          <ListRow
            title={plot.point.name}
            subtitle={joinFacts(plotCount > 1 && progress, formatDate(plot.measurement.recordedAt))}
            onPress={() => pushScreen('CountedTrees', { measurementId })}
          />
        </View>
      </Card>
      <SpeciesQuestion measurementId={measurementId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: spacing.lg },
});
