import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { goBack } from '@/app/navigation';
import { ForestArt, Hero, IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** Below this window height, the plans need the forest's space. */
const MIN_WINDOW_HEIGHT_FOR_FOREST = 780;
const FOREST_HEIGHT = 84;

export function PaywallHero({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const isTallWindow = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_FOREST;
  return (
    <Hero
      hasForest={!isTallWindow}
      style={[styles.hero, isTallWindow && { paddingBottom: FOREST_HEIGHT + spacing.md }]}
    >
      {isTallWindow && <ForestArt height={FOREST_HEIGHT} />}
      <View style={styles.titleRow}>
        <Text variant="largeTitle" isHeader style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={goBack} />
      </View>
      <Text variant="bodyLarge">{message}</Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
