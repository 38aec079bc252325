import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrendChart } from '@/components/charts/TrendChart';
import { NoticeBanner } from '@/components/stand/NoticeBanner';
import {
  Banner,
  Card,
  EmptyState,
  Figure,
  FigureRow,
  StandFigure,
  SummaryCard,
  Text,
} from '@/components/ui';
import {
  getTrendSamples,
  summarizeTrend,
  type TrendSample,
  type TrendSummary,
} from '@/domain/trend';
import { useFormat } from '@/hooks/useFormat';
import { getRecalculationNotice } from '@/locales/descriptions/stand';
import type { StoredMeasurement } from '@/types/records';

type ChartCardProps = { figure: 'volume' | 'basalArea'; samples: readonly TrendSample[] };

function ChartCard({ figure, samples }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`figures.${figure}.name`);
  const unit = t(`figures.${figure}.unit`);
  return (
    <Card role="figure" aria-label={name}>
      <View style={styles.chartHeader}>
        <Text variant="label" isHeader>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {unit}
        </Text>
      </View>
      <TrendChart samples={samples} unit={unit} />
    </Card>
  );
}

function ChangeNotice({ trend }: { trend: TrendSummary }): ReactElement {
  const { t } = useTranslation('point');
  const { formatNumber, formatSigned } = useFormat();
  const direction = trend.change > 0 ? 'increase' : 'decrease';
  const verdict = trend.isWithinNoise ? 'withinNoise' : direction;
  const tone = ({ withinNoise: 'info', increase: 'success', decrease: 'warning' } as const)[
    verdict
  ];
  const values = { change: formatSigned(trend.change), noise: formatNumber(trend.noise) };

  return (
    <Banner tone={tone} title={t(`change.${verdict}`)} message={t('change.message', values)} />
  );
}

export function TrendSection({
  measurements,
}: {
  measurements: readonly StoredMeasurement[];
}): ReactElement {
  const { t } = useTranslation(['point', 'common']);
  const { formatSigned } = useFormat();
  const volumes = getTrendSamples(measurements, 'volumeM3Ha');
  const trend = summarizeTrend(volumes);

  return (
    <>
      <SummaryCard>
        <FigureRow>
          <StandFigure figure="volume" value={volumes.at(-1)?.value} />
          {trend?.growthPerYear !== undefined && (
            <Figure
              name={t('growth.name')}
              value={formatSigned(trend.growthPerYear, 1)}
              unit={t('common:units.m3PerHa')}
              explanation={t('growth.explanation')}
            />
          )}
          <Figure name={t('resultCount')} value={String(volumes.length)} />
        </FigureRow>
      </SummaryCard>
      <NoticeBanner
        icon="sync-outline"
        notice={getRecalculationNotice(measurements.map((measurement) => ({ measurement })))}
      />
      {trend ? (
        <>
          <ChartCard figure="volume" samples={volumes} />
          <ChangeNotice trend={trend} />
          <ChartCard figure="basalArea" samples={getTrendSamples(measurements, 'basalAreaM2Ha')} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="trending-up"
            title={t('noTrend.title')}
            message={t('noTrend.message')}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chartHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
