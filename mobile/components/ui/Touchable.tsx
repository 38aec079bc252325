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
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a name, a pressed state and a full-size target. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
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
