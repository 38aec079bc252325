import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { useColors } from '@/hooks/useTheme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
};

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps): ReactElement {
  const { text, fill } = useColors().tones[tone];
  useErrorAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text color={tone}>{message}</Text>}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={text} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1, textDecorationLine: 'underline' },
});
