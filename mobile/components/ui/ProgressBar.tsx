import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A value from `useColors`; the action colour by default. */
  color?: string;
  height?: number;
};

export function ProgressBar({
  label,
  fraction,
  color,
  height = 8,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height, backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${percent}%`, backgroundColor: color ?? colors.action },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radius.full },
});
