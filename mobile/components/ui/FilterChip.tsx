import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing, type Colors } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useStyles } from '@/hooks/useTheme';
import type { Species } from '@/types/api';

import { SpeciesDot } from './SpeciesBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FilterChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a wrapping row with the other chips. */
  isStretched?: boolean;
  /** Adds the species' colour before the label. */
  species?: Species;
  role?: 'radio' | 'checkbox' | 'button';
};

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  isStretched,
  species,
  role = 'radio',
}: FilterChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isStretched && styles.stretchedChip,
        isStretched && isStacked && styles.halfRowChip,
        isSelected && styles.selectedChip,
      ]}
    >
      {species && <SpeciesDot species={species} hasOutline={isSelected} />}
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of the screen, or wraps. */
export function ChipRow({
  isWrapping,
  children,
}: PropsWithChildren<{ isWrapping?: boolean }>): ReactElement {
  const styles = useStyles(createStyles);
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    chip: {
      maxWidth: 240,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.track,
      backgroundColor: colors.card,
    },
    stretchedChip: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 6 },
    halfRowChip: { flexBasis: '40%' },
    selectedChip: { borderColor: colors.action, backgroundColor: colors.action },
    label: { flexShrink: 1 },
    selectedLabel: { color: colors.onAction },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  });
