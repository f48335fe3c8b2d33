import { layoutBars } from '../../charts/bar-chart';
import { listCostItems, sortCostItems } from '../../costs/cost-items';
import { groupCostsByType } from '../../costs/cost-totals';
import type { PetRecords } from '../../tables/tables';
import type { ReportBlock, ReportContext, TableColumn } from '../report-model';
import { createCostTables, DATE_COLUMN, DETAILS_COLUMN, TYPE_COLUMN } from './common-blocks';

const BAR_COLUMNS: TableColumn[] = [
  { ...TYPE_COLUMN, widthPercent: 26 },
  { label: 'Share', widthPercent: 60, isStacked: true },
];

const ITEM_COLUMNS: TableColumn[] = [DATE_COLUMN, TYPE_COLUMN, { ...DETAILS_COLUMN, label: 'For' }];

export function createCostBlocks(
  records: PetRecords,
  { range, lookupIndex, formatter, time }: ReportContext,
): ReportBlock[] {
  const costItems = sortCostItems(
    listCostItems([records], { lookupIndex, formatter, timeZone: time.timeZone }, range),
  );
  const bars = layoutBars(groupCostsByType(costItems)).map(({ label, fraction, total }) => ({
    cells: [label, { barFraction: fraction }],
    cost: total,
  }));
  const items = costItems.map(({ date, typeLabel, title, table, cost }) => ({
    cells: [
      formatter.formatDate(date),
      typeLabel,
      title === typeLabel ? formatter.formatMessage(`tables.${table}.noun`) : title,
    ],
    cost,
  }));
  return [
    ...createCostTables('Costs by type', BAR_COLUMNS, bars, formatter),
    ...createCostTables('All costs', ITEM_COLUMNS, items, formatter),
  ];
}
