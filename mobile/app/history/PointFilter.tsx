import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMeasurements, usePoint } from '@/hooks/useRecords';

type PointFilterProps = {
  /** Listed first, so that it is in view when History opens filtered. */
  firstPointId: string | undefined;
  selectedPointId: string | undefined;
  onSelect: (pointId: string | undefined) => void;
};

type PointChipProps = { pointId: string | undefined; isSelected: boolean; onPress: () => void };

function PointChip({ pointId, ...chipProps }: PointChipProps): ReactElement | null {
  const { t } = useTranslation('history');
  const point = usePoint(pointId);
  if (pointId && !point) return null;
  return <FilterChip label={point?.name ?? t('allPoints')} {...chipProps} />;
}

/** A chip for all points, then one for each point, the most recently measured first. */
export function PointFilter({
  firstPointId,
  selectedPointId,
  onSelect,
}: PointFilterProps): ReactElement {
  const { t } = useTranslation('history');
  const measurements = useMeasurements();
  const chips = useMemo(() => {
    const pointIds = new Set([
      undefined,
      firstPointId,
      ...measurements.map(({ pointId }) => pointId),
    ]);
    return [...pointIds].map((pointId) => ({ key: pointId ?? 'all', pointId }));
  }, [firstPointId, measurements]);

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('filter')}
      data={chips}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { pointId } }) => (
        <PointChip
          pointId={pointId}
          isSelected={pointId === selectedPointId}
          onPress={() => onSelect(pointId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
