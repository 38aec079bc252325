import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/app/navigation';
import { spacing } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

type ScreenHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleVariant = useIsStackedLayout() ? 'section' : 'heading';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={goBack} />
      <View style={styles.titles}>
        <Text variant={titleVariant} isHeader numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
