import { Children, createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export type Action = { label: string; onPress: () => void; icon?: IconName };

type ButtonProps = Action & {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** A lower button with smaller text, for use inside a card. */
  isCompact?: boolean;
};

type ButtonColors = { text: string; fill?: string; border?: string };

const IsInRowContext = createContext(false);

function getButtonColors(colors: Colors, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { text: colors.onAction, fill: colors.action };
    case 'secondary':
      return { text: colors.action, border: colors.action };
    case 'text':
      return { text: colors.action };
    case 'danger':
      return { text: colors.onDestructive, fill: colors.destructive };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isLoading,
  isCompact,
}: ButtonProps): ReactElement {
  const { text, fill, border = 'transparent' } = getButtonColors(useColors(), variant);
  const isInRow = use(IsInRowContext);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      isLoading={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isInRow && styles.rowButton,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isLoading ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'label'}
        align="center"
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side at equal sizes. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <IsInRowContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </IsInRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: radius.field },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  rowButton: { flexGrow: 1 },
  cell: { flex: 1 },
});
