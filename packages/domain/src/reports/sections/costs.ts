import { layoutBars } from '../../charts/bar-chart';
import { collectCostItems } from '../../costs/cost-items';
import { computeCostTotals, groupCostsByType } from '../../costs/cost-totals';
import type { PetRecords } from '../../tables/tables';
import { concatTasks, type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext } from '../report-model';
import { mapRowsInRange } from './collect-rows';
import { type ColumnDefinition, DATE_COLUMN, DETAILS_COLUMN, TYPE_COLUMN } from './common-blocks';
import { type CostRow, createCostTables } from './cost-tables';

const BAR_COLUMNS: ColumnDefinition[] = [
  { ...TYPE_COLUMN, widthPercent: 26 },
  { labelKey: 'reports.columns.share', widthPercent: 74, isStacked: true },
];

const ITEM_COLUMNS: ColumnDefinition[] = [
  DATE_COLUMN,
  TYPE_COLUMN,
  { ...DETAILS_COLUMN, labelKey: 'reports.columns.purpose' },
];

export function* createCostBlocks(
  records: PetRecords,
  { range, lookupIndex, formatter, time: { timeZone } }: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatDate, formatMessage } = formatter;
  const costItems = yield* nestTask(
    collectCostItems(records, { lookupIndex, formatter, timeZone }, range),
    0,
    3,
  );
  const itemTask = mapRowsInRange(
    costItems,
    range,
    ({ date }) => date,
    ({ date, typeLabel, title, table, cost, reimbursedAmount }): CostRow => ({
      cells: [
        formatDate(date),
        typeLabel,
        title === typeLabel ? formatMessage(`tables.${table}.noun`) : title,
      ],
      cost,
      reimbursedAmount,
    }),
  );
  const items = yield* nestTask(itemTask, 1, 3);
  const bars = layoutBars(groupCostsByType(costItems)).map((bar): CostRow => ({
    cells: [bar.label, { barFraction: bar.fraction }],
    cost: bar.total,
    reimbursedAmount: computeCostTotals(bar.items).reimbursedAmount || null,
  }));
  const tableTasks = [
    createCostTables(formatMessage('reports.costs.byType'), BAR_COLUMNS, bars, formatter),
    createCostTables(formatMessage('reports.costs.all'), ITEM_COLUMNS, items, formatter),
  ];
  return yield* nestTask(concatTasks(tableTasks), 2, 3);
}
