import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { onDarkColors, radius, shadows, TOUCH_TARGET, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'card' | 'inset' | 'brand' | 'overlay' | 'plain';
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled,
  isLoading,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const color = variant === 'brand' || variant === 'overlay' ? onDarkColors.text : colors.text;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      isLoading={isLoading}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    card: { backgroundColor: colors.card, ...shadows.card },
    brand: { backgroundColor: colors.brand, ...shadows.floating },
    inset: { backgroundColor: colors.inset },
    overlay: { backgroundColor: colors.overlay },
    plain: { backgroundColor: 'transparent' },
  });
