import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET, type Colors } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useStyles } from '@/hooks/useTheme';
import type { Species } from '@/types/api';

import { Explainable } from './Explainable';
import { SpeciesDot } from './SpeciesBar';
import { Text } from './Text';

const MAX_NARROW_COLUMN_COUNT = 2;
const MAX_NARROW_CELL_LENGTH = 7;

type TableColumn = {
  title: string;
  /** The relative width, 1 by default. The row titles have 2. */
  flex?: number;
  isStrong?: boolean;
};

export type TableRow = {
  key: string;
  title: string;
  subtitle?: string;
  species?: Species;
  /** Shown when the row's title is tapped. */
  explanation?: string;
  /** One text or element for each column. */
  cells: readonly ReactNode[];
};

type TableProps = { columns: readonly TableColumn[]; rows: readonly TableRow[] };

function hasWideRows({ columns, rows }: TableProps): boolean {
  const isLong = (cell: ReactNode): boolean =>
    typeof cell === 'string' && cell.length > MAX_NARROW_CELL_LENGTH;
  return columns.length > MAX_NARROW_COLUMN_COUNT || rows.some(({ cells }) => cells.some(isLong));
}

/**
 * Rows with a title and right-aligned figures, for use inside a `Card`. Under large text, wide rows
 * have the title on a line of its own.
 */
export function Table({ columns, rows }: TableProps): ReactElement {
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout() && hasWideRows({ columns, rows });
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.header}>
        {!isStacked && <View style={styles.titleColumn} />}
        {columns.map(({ title, flex = 1 }, index) => (
          <View key={index} role="columnheader" style={[styles.cell, { flex }]}>
            <Text variant="captionStrong" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <Row key={row.key} columns={columns} row={row} isStacked={isStacked} />
      ))}
    </View>
  );
}

type RowProps = { columns: readonly TableColumn[]; row: TableRow; isStacked: boolean };

function Row({ columns, row, isStacked }: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="row" style={[styles.row, isStacked && styles.stackedRow]}>
      <View role="rowheader" style={isStacked ? styles.titleLine : styles.titleColumn}>
        <Explainable
          title={row.title}
          details={[row.subtitle]}
          explanation={row.explanation}
          style={styles.title}
        >
          {row.species && <SpeciesDot species={row.species} />}
          <View style={[styles.titleTexts, isStacked && styles.inlineTitleTexts]}>
            <Text variant="bodyStrong">{row.title}</Text>
            {row.subtitle !== undefined && (
              <Text variant="caption" color="secondary">
                {row.subtitle}
              </Text>
            )}
          </View>
        </Explainable>
      </View>
      {columns.map(({ flex = 1, isStrong }, index) => {
        const cell = row.cells[index];
        return (
          <View key={index} role="cell" style={[styles.cell, { flex }]}>
            {typeof cell === 'string' ? (
              <Text variant={isStrong ? 'bodyStrong' : 'body'} align="right" style={styles.figure}>
                {cell}
              </Text>
            ) : (
              cell
            )}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    table: { marginBottom: -spacing.sm },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.xs,
      paddingBottom: spacing.sm,
    },
    row: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    stackedRow: { flexWrap: 'wrap', rowGap: 0, paddingBottom: spacing.sm },
    titleColumn: { flex: 2 },
    titleLine: { width: '100%', marginBottom: -6 },
    title: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
    titleTexts: { flexShrink: 1 },
    inlineTitleTexts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    cell: { alignItems: 'flex-end' },
    figure: { fontVariant: ['tabular-nums'] },
  });
