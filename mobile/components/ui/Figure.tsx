import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIGURE_DECIMALS } from '@/constants/figureDecimals';
import { radius, spacing, type Colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStyles } from '@/hooks/useTheme';

import { Explainable } from './Explainable';
import { Text } from './Text';

export type StandFigureName = keyof typeof FIGURE_DECIMALS;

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
    <View style={[styles.row, isInset && styles.inset]}>
      {figures.map((figure, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          <View style={figures.length > 2 ? styles.fittedCell : styles.equalCell}>{figure}</View>
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // Widths follow the content, so that a long Finnish name takes space from a short one.
    fittedCell: { flexGrow: 1, flexShrink: 1 },
    equalCell: { flex: 1 },
    value: { fontVariant: ['tabular-nums'] },
    unit: { letterSpacing: 0 },
    row: { flexDirection: 'row', gap: spacing.xs },
    inset: {
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.field,
      backgroundColor: colors.inset,
    },
    divider: { width: 1, backgroundColor: colors.track },
  });
