import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type Action } from '@/components/ui';
import { radius, spacing, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';

/** Secondary actions side by side, each with its icon above its name. */
export function ShortcutRow({ shortcuts }: { shortcuts: Required<Action>[] }): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.shortcut}>
          <Icon name={icon} size={20} color={colors.action} />
          <Text variant="captionStrong" color="action" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    shortcut: {
      flexGrow: 1,
      minWidth: '30%',
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.track,
    },
  });
