import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  /** Ignores presses while the control's action runs, without fading. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a name, a pressed state and a full-size target. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && !isLoading && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
