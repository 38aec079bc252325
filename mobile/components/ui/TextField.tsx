import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, MAX_FONT_SCALE, radius, spacing, typography, type Colors } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { useColors, useStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  unit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !inputProps.value && styles.placeholder, style]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="bodyLarge" color="secondary">
            {unit}
          </Text>
        )}
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {note !== undefined && (
        <Text
          variant="caption"
          color={error === undefined ? 'secondary' : 'danger'}
          role={error === undefined ? undefined : 'alert'}
          aria-live="polite"
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.field,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focusedBox: { borderColor: colors.action, boxShadow: `0 0 0 3px ${colors.tones.success.fill}` },
    invalidBox: {
      borderColor: colors.tones.danger.text,
      boxShadow: `0 0 0 3px ${colors.tones.danger.fill}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      color: colors.text,
      fontFamily: fonts.semiBold,
      fontSize: typography.bodyLarge.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    placeholder: { fontFamily: fonts.regular },
    trailing: { marginEnd: -spacing.md },
  });
