import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { onDarkColors, radius, spacing, type Colors } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useStyles } from '@/hooks/useTheme';

import { Explainable } from './Explainable';
import { Icon } from './Icon';
import { OnDark } from './OnDark';
import { Text } from './Text';

/** A longer value does not fit on one line in the largest type under large text. */
const MAX_DISPLAY_VALUE_LENGTH = 9;

type SummaryCardProps = PropsWithChildren<{
  overline?: string;
  /** The formatted main figure. */
  value?: string;
  unit?: string;
  /** A sentence in place of `value`. */
  headline?: string;
  caption?: string;
  /** Shown when the main figure is tapped. */
  explanation?: string;
}>;

/** The green card that carries a screen's main figure. */
export function SummaryCard({
  overline,
  value,
  unit,
  headline,
  caption,
  explanation,
  children,
}: SummaryCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const isValueLong = useIsStackedLayout() && (value?.length ?? 0) > MAX_DISPLAY_VALUE_LENGTH;
  const title = overline ?? headline ?? value;
  return (
    <View style={styles.card}>
      <OnDark>
        {title !== undefined && (
          <Explainable
            title={title}
            details={[value, unit, headline, caption]}
            explanation={explanation}
            style={styles.heading}
          >
            {overline !== undefined && (
              <View style={styles.overlineRow}>
                <Text variant="overline" color="secondary" style={styles.overline}>
                  {overline}
                </Text>
                {explanation !== undefined && (
                  <Icon
                    name="information-circle-outline"
                    size={18}
                    color={onDarkColors.textSecondary}
                  />
                )}
              </View>
            )}
            {value !== undefined && (
              <Text variant={isValueLong ? 'largeTitle' : 'display'}>
                {value}
                {unit !== undefined && <Text variant="section"> {unit}</Text>}
              </Text>
            )}
            {headline !== undefined && <Text variant="heading">{headline}</Text>}
            {caption !== undefined && (
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            )}
          </Explainable>
        )}
        {children}
      </OnDark>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.gutter,
      borderRadius: radius.card,
      backgroundColor: colors.brand,
    },
    heading: { gap: spacing.xs },
    overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    overline: { flex: 1 },
  });
