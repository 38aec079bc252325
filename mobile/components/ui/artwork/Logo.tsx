import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Text } from '../Text';

const APP_NAME = 'Hahlo';
const SLOT_PATH =
  'M8 14h4a2 2 0 0 1 2 2v16a2 2 0 0 0 2 2h16a2 2 0 0 0 2-2V16a2 2 0 0 1 2-2h4a4 4 0 0 1 4 4v20a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8V18a4 4 0 0 1 4-4Z';
const TREE_PATH = 'M24 2l4.4 9h-2l4.2 7.5h-2.4L32 26h-6.4v5.5h-3.2V26H16l3.8-7.5h-2.4l4.2-7.5h-2Z';

type LogoProps = { size?: number; hasWordmark?: boolean };

/** The relascope's slot with a tree in it. */
export function Logo({ size = 32, hasWordmark }: LogoProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={APP_NAME} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={SLOT_PATH} fill={colors.action} />
        <Path d={TREE_PATH} fill={colors.text} />
      </Svg>
      {hasWordmark && <Text variant="heading">{APP_NAME}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
