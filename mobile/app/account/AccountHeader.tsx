import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, Icon, Text } from '@/components/ui';
import { onDarkColors, radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useQuota } from '@/hooks/useQuota';
import { useSession } from '@/hooks/useSession';

function usePlanLabel(): string {
  const { t } = useTranslation('account');
  const { formatDate } = useFormat();
  const { isPro, remaining, limit } = useQuota();
  const expiresAt = useSession().user?.subscription?.expiresAt;
  if (!isPro) return t('plan.free', { remaining, limit });
  return expiresAt ? t('plan.proUntil', { date: formatDate(expiresAt) }) : t('plan.pro');
}

export function AccountHeader(): ReactElement {
  const { t } = useTranslation('account');
  const { user, isAccountDeleted } = useSession();
  const planLabel = usePlanLabel();
  return (
    <Hero hasForest style={styles.hero}>
      <View style={styles.avatar}>
        <Icon name="person" size={30} color={onDarkColors.onAccent} />
      </View>
      <Text variant="label" align="center" isHeader style={styles.email}>
        {user?.email ?? t('noAccount')}
      </Text>
      {!isAccountDeleted && (
        <View style={styles.plan}>
          <Text variant="captionStrong" align="center" style={styles.planLabel}>
            {planLabel}
          </Text>
        </View>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  avatar: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: onDarkColors.accent,
    boxShadow: `0 0 0 4px ${onDarkColors.card}`,
  },
  email: { alignSelf: 'stretch' },
  plan: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: onDarkColors.text,
  },
  planLabel: { color: onDarkColors.brand },
});
