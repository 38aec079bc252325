import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useColors } from '@/hooks/useTheme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Short text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** A text button in a row that is not itself pressable. */
  action?: Action;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  action,
  onPress,
  isChecked,
  isDestructive,
  isDisabled,
  isLoading,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const isRadio = isChecked !== undefined;
  const hasChevron = onPress && value === undefined && !trailing && !isRadio && !isDestructive;
  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={() => action.onPress()}
      style={[styles.action, isStacked && styles.stackedAction]}
    >
      <Text variant="bodyStrong" color="action">
        {action.label}
      </Text>
    </Touchable>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
      {value !== undefined && (
        <Text align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {Boolean(trailing) && <View>{trailing}</View>}
      {isRadio && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? colors.action : colors.border}
        />
      )}
      {isLoading && <ActivityIndicator color={colors.action} aria-hidden />}
      {hasChevron && !isLoading && (
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      isLoading={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  stackedAction: { alignItems: 'flex-start', marginBottom: -spacing.md },
  value: { maxWidth: '45%' },
});
