import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIGURE_DECIMALS } from '@/constants/figureDecimals';
import { radius, spacing, type Colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStyles } from '@/hooks/useTheme';

import { Explainable } from './Explainable';
import { Text } from './Text';

type StandFigureName = keyof typeof FIGURE_DECIMALS;

type FigureProps = { name: string; value: string; unit?: string; explanation?: string };

/** A value with its unit and name, for use in a `FigureRow`. A tap shows `explanation`. */
export function Figure({ name, value, unit, explanation }: FigureProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Explainable title={name} details={[value, unit]} explanation={explanation}>
      <Text variant="heading" align="center" style={styles.value}>
        {value}
        {unit !== undefined && (
          <Text variant="captionStrong" style={styles.unit}>
            {' '}
            {unit}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {name}
      </Text>
    </Explainable>
  );
}

type StandFigureProps = { figure: StandFigureName; value: number | undefined };

/** A `Figure` for one of the standard stand characteristics. */
export function StandFigure({ figure, value }: StandFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  return (
    <Figure
      name={t(`figures.${figure}.name`)}
      value={formatDecimal(value, FIGURE_DECIMALS[figure])}
      unit={value === undefined ? undefined : t(`figures.${figure}.unit`)}
      explanation={t(`figures.${figure}.explanation`)}
    />
  );
}

export function FigureRow({
  isInset,
  children,
}: PropsWithChildren<{ isInset?: boolean }>): ReactElement {
  const styles = useStyles(createStyles);
  const figures = Children.toArray(children);
  return (
    <View style={isInset && styles.inset}>
      <View style={styles.clip}>
        <View style={styles.row}>
          {figures.map((figure, index) => (
            <View key={index} style={[styles.cell, figures.length <= 2 && styles.equalCell]}>
              {figure}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // Widths follow the content, so that a long Finnish name takes space from a short one.
    cell: { flexGrow: 1, paddingHorizontal: 2, borderLeftWidth: 1, borderLeftColor: colors.track },
    equalCell: { flexBasis: 0 },
    value: { fontVariant: ['tabular-nums'] },
    unit: { letterSpacing: 0 },
    // Large text wraps the row. The margin moves each line's first divider outside `clip`.
    row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginLeft: -1 },
    clip: { overflow: 'hidden' },
    inset: {
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.field,
      backgroundColor: colors.inset,
    },
  });
