import { computeCostTotals, type CostTotals } from '../../costs/cost-totals';
import type { Formatter } from '../../formatting/formatter';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import type { TableBlock, TableCell, TableRow } from '../report-model';
import { type ColumnDefinition, createTables } from './common-blocks';

const AMOUNT_WIDTH_PERCENT = 14;
const AMOUNT_COLUMNS = [
  { field: 'cost', labelKey: 'common.cost' },
  { field: 'reimbursedAmount', labelKey: 'costs.reimbursed' },
] as const;

export interface CostRow {
  cells: TableCell[];
  cost: number | null;
  reimbursedAmount: number | null;
}

function narrowWidestColumn(
  columns: readonly ColumnDefinition[],
  removedPercent: number,
): ColumnDefinition[] {
  const widestColumn = columns.reduce((widest, column) =>
    column.widthPercent > widest.widthPercent ? column : widest,
  );
  return columns.map((column) =>
    column === widestColumn
      ? { ...column, widthPercent: column.widthPercent - removedPercent }
      : column,
  );
}

/** The label and the amount of what is left after the reimbursements. */
function formatRemainder(
  { remainder }: CostTotals,
  { formatCost, formatMessage }: Formatter,
): [string, string] {
  return [
    formatMessage(remainder < 0 ? 'costs.surplus' : 'costs.remainder'),
    formatCost(Math.abs(remainder)),
  ];
}

/** Adds a column and a total for the costs, and for what was paid back, if any item has them. */
export function* createCostTables(
  heading: string,
  columns: readonly ColumnDefinition[],
  items: readonly CostRow[],
  formatter: Formatter,
): IncrementalTask<TableBlock[]> {
  const { formatCost, formatMessage } = formatter;
  const amountColumns = AMOUNT_COLUMNS.filter(({ field }) =>
    items.some((item) => item[field] !== null),
  );
  const formatAmounts = (amounts: Omit<CostRow, 'cells'>): string[] =>
    amountColumns.map(({ field }) => (amounts[field] === null ? '' : formatCost(amounts[field])));
  const allColumns = [
    ...narrowWidestColumn(columns, amountColumns.length * AMOUNT_WIDTH_PERCENT),
    ...amountColumns.map(({ labelKey }): ColumnDefinition => ({
      labelKey,
      widthPercent: AMOUNT_WIDTH_PERCENT,
      align: 'right',
    })),
  ];
  function createTotalRow(label: string, ...amounts: string[]): TableRow {
    const cells = allColumns.map((_column, index) =>
      index === 0 ? label : (amounts[index - columns.length] ?? ''),
    );
    return { cells, isTotal: true };
  }

  const rows = yield* mapIncrementally(items, (item): TableRow => ({
    cells: [...item.cells, ...formatAmounts(item)],
  }));
  const totals = computeCostTotals(items);
  if (amountColumns.length > 0) {
    rows.push(createTotalRow(formatMessage('costs.total'), ...formatAmounts(totals)));
  }
  if (amountColumns.length > 1) rows.push(createTotalRow(...formatRemainder(totals, formatter)));
  return createTables(heading, allColumns, rows, formatter);
}
