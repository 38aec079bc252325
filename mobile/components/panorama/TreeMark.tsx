import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { onDarkColors as colors, radius } from '@/constants/theme';
import { getTallyClass } from '@/domain/treeEdits';

import { BADGE_SIZE, type TreeMarkLayout } from './panoramaLayout';

const BRACKET_STROKE = 2;
const BRACKET_HEIGHT = 10;

type TreeMarkProps = { mark: TreeMarkLayout; isSelected: boolean };

/** A numbered badge in the species' colour, and a bracket as wide as the measured trunk. */
export function TreeMark({ mark, isSelected }: TreeMarkProps): ReactElement {
  const { tree, number, x, y, width, badgeY } = mark;
  const speciesColor = colors.species[tree.species];
  const badgeColors = {
    counted: { backgroundColor: speciesColor, borderColor: colors.text },
    borderline: { backgroundColor: colors.text, borderColor: speciesColor },
    notCounted: { backgroundColor: colors.overlay, borderColor: colors.border },
  }[getTallyClass(tree)];

  return (
    <>
      <View
        style={[
          styles.bracket,
          {
            left: x - width / 2 - BRACKET_STROKE,
            top: y - BRACKET_HEIGHT / 2,
            width: width + 2 * BRACKET_STROKE,
          },
          number === undefined && styles.uncountedBracket,
          isSelected && styles.selectedBracket,
        ]}
      />
      <View
        style={[
          styles.badge,
          badgeColors,
          { left: x - BADGE_SIZE / 2, top: badgeY - BADGE_SIZE / 2 },
          isSelected && styles.selectedBadge,
        ]}
      >
        {number === undefined ? (
          <Icon name="close" size={14} color={colors.text} />
        ) : (
          <Text variant="captionStrong" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bracket: {
    position: 'absolute',
    height: BRACKET_HEIGHT,
    borderWidth: BRACKET_STROKE,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
  uncountedBracket: { borderColor: colors.border },
  selectedBracket: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
  selectedBadge: { zIndex: 1, boxShadow: `0 0 0 4px ${colors.accent}` },
  number: { color: colors.onAccent },
});
