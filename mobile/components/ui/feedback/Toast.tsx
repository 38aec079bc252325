import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, spacing, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';

import { TONE_ICONS } from '../Banner';
import { Icon } from '../Icon';
import { SlideIn } from '../SlideIn';
import { Text } from '../Text';
import { hideToast, type ToastRequest } from './feedbackStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function Toast({ request }: { request: ToastRequest }): ReactElement {
  const { message, tone = 'neutral' } = request;
  const styles = useStyles(createStyles);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const durationMs = tone === 'warning' || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [request, durationMs]);

  return (
    <SlideIn
      role="status"
      offsetY={-spacing.xxl}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color={colors.tones[tone].text} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </SlideIn>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // Touches pass through to the header buttons that the toast covers.
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      pointerEvents: 'none',
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.darkSurface,
      ...shadows.floating,
    },
    message: { flex: 1 },
  });
