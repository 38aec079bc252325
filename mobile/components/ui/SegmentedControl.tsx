import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Colors } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="bodyStrong" align="center" style={isSelected && styles.selectedLabel}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // Segments that do not fit move to a second line instead of breaking a long word.
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.field,
      backgroundColor: colors.track,
    },
    target: { flexGrow: 1, paddingVertical: spacing.xs },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radius.field - 3,
    },
    selectedSegment: { backgroundColor: colors.action },
    selectedLabel: { color: colors.onAction },
  });
