import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ForestBackdrop, IconButton, Logo, OnDark, Text } from '@/components/ui';
import { artworkColors, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';

const MAX_TREE_HEIGHT = 240;
const MIN_TREE_HEIGHT = 80;

type WelcomeHeaderProps = { hasTagline: boolean; onClose?: () => void };

/** Fills the space above the form. The forest takes what the text leaves. */
export function WelcomeHeader({ hasTagline, onClose }: WelcomeHeaderProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const insets = useSafeAreaInsets();
  const headlineVariant = useIsStackedLayout() ? 'title' : 'largeTitle';
  const [freeHeight, setFreeHeight] = useState(MIN_TREE_HEIGHT);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <ForestBackdrop treeHeight={Math.min(freeHeight, MAX_TREE_HEIGHT)} />
      <OnDark>
        <View style={styles.topRow}>
          <Logo size={36} hasWordmark />
          {onClose && (
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
          )}
        </View>
        <Text variant={headlineVariant} isHeader>
          {t('headline')}
        </Text>
        {hasTagline && <Text variant="bodyLarge">{t('tagline')}</Text>}
      </OnDark>
      <View
        style={styles.forestSpace}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: artworkColors.haze,
  },
  topRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  forestSpace: { flexGrow: 1, minHeight: MIN_TREE_HEIGHT },
});
