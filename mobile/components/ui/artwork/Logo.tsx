import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS } from '@/constants/logo';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Text } from '../Text';

const APP_NAME = 'Hahlo';

type LogoProps = { size?: number; hasWordmark?: boolean };

/** The relascope's slot with a tree in it. */
export function Logo({ size = 32, hasWordmark }: LogoProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={APP_NAME} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={LOGO_PATHS.slot} fill={colors.action} />
        <Path d={LOGO_PATHS.tree} fill={colors.text} />
      </Svg>
      {hasWordmark && <Text variant="heading">{APP_NAME}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
