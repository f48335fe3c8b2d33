import { splitHeadline } from '@pet-records/domain/reports/page-text';
import type { TableBlock, TableCell, TableColumn } from '@pet-records/domain/reports/report-model';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Bar } from '../../../ui/charts/bar';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useFontScale } from '../../../ui/use-font-scale';
import { DoseSymbol } from './dose-symbol';

/** Below this width, stacked columns leave the row. */
const FULL_TABLE_MIN_WIDTH = 560;
/** Below this width, words would break, so the table scrolls sideways. */
const COMPACT_TABLE_MIN_WIDTH = 270;
/** Less than the width of a captured page, whose image would clip a table that scrolls. */
const MAX_SCROLL_WIDTH = 700;

type RowKind = 'header' | 'body' | 'total';

function CellContent({
  cell,
  column,
  rowKind,
  isMuted,
}: {
  cell: TableCell;
  column: TableColumn;
  rowKind: RowKind;
  isMuted: boolean;
}): ReactNode {
  const styles = useStyles();
  if (typeof cell === 'string') {
    const [headline, details] = splitHeadline(cell, column);
    return (
      <Text
        variant="caption"
        color={isMuted ? 'textMuted' : 'text'}
        style={[
          styles[column.align ?? 'left'],
          (rowKind === 'total' || (rowKind === 'body' && column.isEmphasized)) && styles.emphasized,
        ]}
      >
        {headline}
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
      </Text>
    );
  }
  return 'barFraction' in cell ? (
    <View style={styles.bar}>
      <Bar fraction={cell.barFraction} />
    </View>
  ) : (
    <DoseSymbol {...cell} />
  );
}

function sumWidths(columns: readonly TableColumn[]): number {
  return columns.reduce((sum, { widthPercent }) => sum + widthPercent, 0);
}

interface RowViewProps {
  columns: readonly TableColumn[];
  cells: readonly TableCell[];
  rowKind: RowKind;
  isCompact: boolean;
}

function RowView({ columns, cells, rowKind, isCompact }: RowViewProps): ReactNode {
  const styles = useStyles();
  const stackedColumns = isCompact ? columns.filter(({ isStacked }) => isStacked) : [];
  const inlineColumns = columns.filter((column) => !stackedColumns.includes(column));
  // Stacked cells align with the emphasized column, and the columns before it stay beside them.
  const bodyIndex = Math.max(
    0,
    inlineColumns.findIndex(({ isEmphasized }) => isEmphasized),
  );
  const leadingColumns = inlineColumns.slice(0, bodyIndex);
  const bodyColumns = inlineColumns.slice(bodyIndex);
  // Stacked cells get at least two thirds of the row.
  const minBodyWidth = stackedColumns.length > 0 ? 2 * sumWidths(leadingColumns) : 0;
  // A header row would seem to label the stacked cells, so each inline cell has its own label.
  const isStackedFirst = stackedColumns[0] === columns[0];
  if (isStackedFirst && rowKind === 'header') return null;

  function renderContent(column: TableColumn): ReactNode {
    const index = columns.indexOf(column);
    const cell = cells[index];
    const isMuted =
      rowKind === 'header' ||
      (stackedColumns.includes(column) && !column.isEmphasized && !column.hasHeadline);
    const isBlank = typeof cell === 'string' && cell.trim() === '';
    return cell && !isBlank ? (
      <CellContent key={index} cell={cell} column={column} rowKind={rowKind} isMuted={isMuted} />
    ) : null;
  }

  function renderInlineCell(column: TableColumn): ReactNode {
    const content = renderContent(column);
    return (
      <View key={columns.indexOf(column)} style={{ flex: column.widthPercent }}>
        {isStackedFirst && content && (
          <View style={styles.cellLabel}>
            <CellContent cell={column.label} column={column} rowKind="header" isMuted />
          </View>
        )}
        {content}
      </View>
    );
  }

  const stackedCells = rowKind !== 'header' && stackedColumns.map(renderContent);
  return (
    <View style={[styles.inlineCells, styles.row, styles[rowKind]]}>
      {leadingColumns.map(renderInlineCell)}
      <View style={{ flex: Math.max(1, sumWidths(bodyColumns), minBodyWidth) }}>
        {isStackedFirst && stackedCells}
        <View style={styles.inlineCells}>{bodyColumns.map(renderInlineCell)}</View>
        {!isStackedFirst && stackedCells}
      </View>
    </View>
  );
}

export function TableView({
  table: { columns, rows },
  width,
}: {
  table: TableBlock;
  width: number;
}): ReactNode {
  const fontScale = useFontScale();
  const isCompact = width < FULL_TABLE_MIN_WIDTH * fontScale;
  const tableWidth = Math.max(
    width,
    Math.min(COMPACT_TABLE_MIN_WIDTH * fontScale, MAX_SCROLL_WIDTH),
  );
  const table = (
    <View style={{ width: tableWidth }}>
      <RowView
        columns={columns}
        cells={columns.map(({ label }) => label)}
        rowKind="header"
        isCompact={isCompact}
      />
      {rows.map(({ cells, isTotal }, index) => (
        <RowView
          key={index}
          columns={columns}
          cells={cells}
          rowKind={isTotal ? 'total' : 'body'}
          isCompact={isCompact}
        />
      ))}
    </View>
  );
  return tableWidth > width ? (
    <ScrollView horizontal tabIndex={0}>
      {table}
    </ScrollView>
  ) : (
    table
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: 6 },
  header: { borderBottomWidth: 1, borderColor: colors.text },
  body: { borderBottomWidth: 1, borderColor: colors.border },
  total: { marginTop: -1, borderTopWidth: 1, borderColor: colors.text },
  inlineCells: { flexDirection: 'row' },
  cellLabel: { paddingTop: SPACING.sm },
  left: { paddingRight: SPACING.sm },
  center: { textAlign: 'center' },
  right: { paddingLeft: SPACING.xs, textAlign: 'right' },
  emphasized: { fontWeight: '600' },
  bar: { paddingVertical: SPACING.xs },
}));
