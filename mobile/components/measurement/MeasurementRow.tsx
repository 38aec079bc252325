import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { Card, SpeciesBar, StatusChip, Tag, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMeasurement, usePoint } from '@/hooks/useRecords';
import { useColors } from '@/hooks/useTheme';
import type { StoredMeasurement } from '@/types/records';

import { MeasurementThumbnail } from './MeasurementThumbnail';
import { UploadProgressBar } from './UploadProgressBar';
import { useMeasurementDetails } from './useMeasurementDetails';
import { useResultMark } from './useResultMark';

type RowOptions = {
  /** With it, the point's name heads the row. Without it, the full date does. */
  shortDate?: string;
  /** Opens Result by default. */
  onPress?: () => void;
  /** Runs on a long press, and from the screen reader's actions. */
  onDelete?: () => void;
};

function Row({
  measurement,
  shortDate,
  onPress,
  onDelete,
}: RowOptions & { measurement: StoredMeasurement }): ReactElement {
  const { id: measurementId, summary } = measurement;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const colors = useColors();
  const point = usePoint(measurement.pointId);
  const mark = useResultMark(measurement);
  const title = shortDate ? point?.name : formatDate(measurement.recordedAt);
  const details = [shortDate, useMeasurementDetails(measurement)].filter(Boolean).join(' · ');
  const status =
    measurement.status === 'failed' && measurement.isTreelessConfirmed
      ? 'done'
      : measurement.status;

  return (
    <Touchable
      label={[title, details, t(`statuses.${status}`), mark?.label].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => pushScreen('Result', { measurementId }))}
      onLongPress={onDelete}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('actions.delete') }]}
      onAccessibilityAction={onDelete}
    >
      <Card style={styles.card}>
        <MeasurementThumbnail measurementId={measurementId} status={status} />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Text variant="label" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <StatusChip status={status} />
          </View>
          <Text variant="caption" color="secondary" style={styles.details}>
            {details}
          </Text>
          {status === 'uploading' && (
            <UploadProgressBar measurementId={measurementId} color={colors.tones.info.text} />
          )}
          {summary && <SpeciesBar shares={summary.species} height={6} />}
          {mark && <Tag {...mark} />}
        </View>
      </Card>
    </Touchable>
  );
}

/** A measurement's card in a list. */
export function MeasurementRow({
  measurementId,
  ...options
}: RowOptions & { measurementId: string }): ReactElement | null {
  const measurement = useMeasurement(measurementId);
  return measurement ? <Row measurement={measurement} {...options} /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  body: { flex: 1, gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  details: { marginTop: -spacing.xs },
});
