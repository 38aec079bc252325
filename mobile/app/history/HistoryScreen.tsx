import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { openTab, pushScreen, type TabParams } from '@/app/navigation';
import { EmptyState, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMeasurements, usePoint } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

import { HistoryHeader } from './HistoryHeader';
import { buildHistoryItems, type HistoryItem } from './historyItems';
import { PointFilter } from './PointFilter';
import { SwipeableRow } from './SwipeableRow';

export function HistoryScreen({ pointId }: NonNullable<TabParams['History']>): ReactElement {
  const { t } = useTranslation('history');
  const { formatMonth, formatShortDate, formatTime } = useFormat();
  const [selectedPointId, setSelectedPointId] = useState(pointId);
  const point = usePoint(selectedPointId);
  const measurements = useMeasurements(point?.id);
  const todayMs = startOfDay(useServices().clock.now()).getTime();
  const items = useMemo(
    () => buildHistoryItems(measurements, new Date(todayMs)),
    [measurements, todayMs],
  );

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    const { type, measurement, isToday } = item;
    if (type === 'measurement') {
      const formatRowDate = isToday ? formatTime : formatShortDate;
      return (
        <SwipeableRow measurement={measurement} shortDate={formatRowDate(measurement.recordedAt)} />
      );
    }
    return (
      <Text variant="section" isHeader style={styles.heading}>
        {isToday ? t('today') : formatMonth(measurement.recordedAt)}
      </Text>
    );
  }

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <HistoryHeader>
            {(point !== undefined || items.length > 0) && (
              <PointFilter
                firstPointId={pointId}
                selectedPointId={point?.id}
                onSelect={setSelectedPointId}
              />
            )}
            {point && (
              <ListCard>
                <ListRow
                  icon="trending-up-outline"
                  title={t('openPoint')}
                  onPress={() => pushScreen('PointDetail', { pointId: point.id })}
                />
              </ListCard>
            )}
          </HistoryHeader>
        }
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t(point ? 'empty.pointTitle' : 'empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => openTab('Measure') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    textTransform: 'capitalize',
  },
});
