import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, type Colors } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { ForestArt } from '../artwork/ForestArt';
import { OnDark } from '../OnDark';
import { ScreenStatusBar } from './ScreenStatusBar';

type HeroProps = PropsWithChildren<{
  /** Adds a faint tree line behind the content. */
  hasForest?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** The green header that reaches under the status bar. */
export function Hero({ hasForest, style, children }: HeroProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }, style]}>
      <ScreenStatusBar style="light" />
      {hasForest && <ForestArt height={150} opacity={0.16} />}
      <OnDark>{children}</OnDark>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    hero: {
      overflow: 'hidden',
      gap: spacing.lg,
      padding: spacing.gutter,
      borderBottomLeftRadius: radius.hero,
      borderBottomRightRadius: radius.hero,
      backgroundColor: colors.brand,
    },
  });
