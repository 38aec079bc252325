import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, onDarkColors, radius, spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { MeasurementStatus } from '@/types/api';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const STATUS_TONES: Record<MeasurementStatus, Tone> = {
  queued: 'neutral',
  uploading: 'info',
  analysing: 'warning',
  done: 'success',
  failed: 'danger',
};

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const colors = useColors();
  // The dark fills are too close to the brand green.
  const { text, fill } = (colors === onDarkColors ? lightColors : colors).tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="captionStrong" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusChip({ status }: { status: MeasurementStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  // Keeps the tag at its content's width when the parent stretches its children.
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
