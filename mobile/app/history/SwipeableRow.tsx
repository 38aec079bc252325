import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { pushScreen } from '@/app/navigation';
import { MeasurementRow } from '@/components/measurement/MeasurementRow';
import { useDeleteMeasurement } from '@/components/measurement/useDeleteMeasurement';
import { Icon, Text } from '@/components/ui';
import { radius, spacing, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';
import type { StoredMeasurement } from '@/types/records';

function DeletePanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { onDestructive } = useColors();
  return (
    <View aria-hidden style={styles.actions}>
      <View style={styles.deletePanel}>
        <Icon name="trash-outline" size={22} color={onDestructive} />
        <Text variant="captionStrong" style={{ color: onDestructive }}>
          {t('actions.delete')}
        </Text>
      </View>
    </View>
  );
}

type SwipeableRowProps = { measurement: StoredMeasurement; shortDate: string };

/** A measurement that a swipe to the left, or a long press, deletes after a confirmation. */
export const SwipeableRow = memo(function SwipeableRow({
  measurement,
  shortDate,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const deleteMeasurement = useDeleteMeasurement(measurement);
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  async function requestDeletion(): Promise<void> {
    if (!(await deleteMeasurement())) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={() => <DeletePanel />}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => void requestDeletion()}
      childrenContainerStyle={styles.row}
    >
      <MeasurementRow
        measurementId={measurement.id}
        shortDate={shortDate}
        onPress={() => {
          if (!isSwiping.current) pushScreen('Result', { measurementId: measurement.id });
        }}
        onDelete={() => {
          if (!isSwiping.current) void requestDeletion();
        }}
      />
    </ReanimatedSwipeable>
  );
});

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
    actions: { paddingVertical: 6, paddingEnd: spacing.gutter },
    deletePanel: {
      flex: 1,
      width: 84,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: radius.card,
      backgroundColor: colors.destructive,
    },
  });
