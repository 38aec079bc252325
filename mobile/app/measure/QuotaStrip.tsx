import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pushScreen } from '@/app/navigation';
import { Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';
import { useQuota } from '@/hooks/useQuota';

/** The remaining free measurements, or the Pro badge. */
export function QuotaStrip(): ReactElement {
  const { t } = useTranslation('measure');
  const { isPro, limit, remaining, pendingCount } = useQuota();

  if (isPro) {
    return (
      <View style={[styles.strip, styles.row]}>
        <Icon name="infinite" color={onDarkColors.accent} />
        <Text variant="bodyStrong" style={styles.title}>
          {t('quota.unlimited')}
        </Text>
        <View style={styles.badge}>
          <Text variant="captionStrong" style={styles.badgeLabel}>
            {t('quota.pro')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <View style={[styles.row, styles.counterRow]}>
        <Text variant="bodyStrong" style={styles.title}>
          {t('quota.remaining', { remaining, limit })}
        </Text>
        <Touchable
          label={t('quota.upgrade')}
          onPress={() => pushScreen('Paywall')}
          style={styles.link}
        >
          <Text variant="bodyStrong" color="action">
            {t('quota.upgrade')}
          </Text>
        </Touchable>
      </View>
      <ProgressBar label={t('quota.label')} fraction={remaining / limit} height={6} />
      {pendingCount > 0 && (
        <Text variant="caption" color="secondary">
          {t('quota.pending', { count: pendingCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.field,
    backgroundColor: onDarkColors.inset,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The link's touch target is taller than its text.
  counterRow: { marginVertical: -spacing.md },
  title: { flex: 1 },
  link: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: spacing.md },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.accent,
  },
  badgeLabel: { color: onDarkColors.onAccent },
});
