import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({
  icon,
  tone = 'success',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const { text, fill } = useColors().tones[tone];
  const borderRadius = isRound ? radius.full : radius.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
