import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { TranslatedErrorCode } from '@/locales/en/errors';

import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <View style={styles.block}>
        <Text variant="section" align="center" isHeader>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.block}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

type ErrorStateProps = { errorCode: TranslatedErrorCode; onRetry?: () => void };

export function ErrorState({ errorCode, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['errors', 'common']);
  const isOffline = errorCode === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(`${errorCode}.title`)}
      message={t(`${errorCode}.message`)}
      action={onRetry && { label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-busy style={styles.state}>
      <ActivityIndicator size="large" color={colors.action} />
      <Text color="secondary" align="center">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  block: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
