import type { PetRecords } from '../../tables/tables';
import { formatWeightChange } from '../../weights/weight-change';
import { createWeightSeries } from '../../weights/weight-series';
import type { ChartBlock, ReportBlock, ReportContext, TableColumn } from '../report-model';
import { createTables, listRowsInRange } from './common-blocks';

const COLUMNS: TableColumn[] = [
  { label: 'Date', widthPercent: 40 },
  { label: 'Weight', widthPercent: 28, align: 'right', isEmphasized: true },
  { label: 'Change', widthPercent: 32, align: 'right' },
];

/** No block if the range has no weight. */
export function createWeightCharts(
  { weights }: PetRecords,
  { range, formatter }: ReportContext,
): ChartBlock[] {
  const series = createWeightSeries(
    listRowsInRange(weights, range, ({ date }) => date),
    formatter,
  );
  return series ? [{ kind: 'chart', heading: 'Weight over time', series }] : [];
}

export function createWeightBlocks(records: PetRecords, context: ReportContext): ReportBlock[] {
  const { range, formatter } = context;
  const rows = listRowsInRange(records.weights, range, ({ date }) => date).map(
    (weight, index, weights) => {
      const previousWeight = weights[index + 1];
      const change = previousWeight ? formatWeightChange(weight, previousWeight, formatter) : '';
      return {
        cells: [formatter.formatDate(weight.date), formatter.formatWeight(weight.valueKg), change],
      };
    },
  );
  return [...createWeightCharts(records, context), ...createTables('Weights', COLUMNS, rows)];
}
