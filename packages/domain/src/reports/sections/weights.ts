import { listTreatmentChanges } from '../../observations/treatment-changes';
import type { PetRecords, Weight } from '../../tables/tables';
import { type IncrementalTask, mapIncrementally, nestTask } from '../../utilities/incremental-task';
import { formatWeightChange } from '../../weights/weight-change';
import { createWeightSeries } from '../../weights/weight-series';
import type { ChartBlock, ReportBlock, ReportContext, TableRow } from '../report-model';
import { collectRowsInRange } from './collect-rows';
import { type ColumnDefinition, createTables, DATE_COLUMN, joinLines } from './common-blocks';
import { createLineChartBlock } from './line-chart-block';

function listColumns(hasChanges: boolean): ColumnDefinition[] {
  const changeColumns: ColumnDefinition[] = [
    { labelKey: 'reports.weights.changes', widthPercent: 48, isStacked: true },
  ];
  const widthPercent = hasChanges ? 17 : 33;
  return [
    { ...DATE_COLUMN, widthPercent: widthPercent + 1 },
    ...(hasChanges ? changeColumns : []),
    { labelKey: 'tables.weights.noun', widthPercent, align: 'right' },
    { labelKey: 'reports.columns.change', widthPercent, align: 'right' },
  ];
}

function collectWeights(
  { weights }: PetRecords,
  { range }: ReportContext,
): IncrementalTask<Weight[]> {
  return collectRowsInRange(weights, range, ({ date }) => date);
}

/** No block if the range has no weight. */
export function* createWeightCharts(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ChartBlock[]> {
  const { formatter, time } = context;
  const weights = yield* nestTask(collectWeights(records, context), 0, 2);
  yield 0.5;
  const treatmentChanges = listTreatmentChanges(records, time.now, context);
  yield 0.5;
  const series = createWeightSeries(weights, formatter, {
    weightUnit: records.pet.weightUnit,
    treatmentChanges,
  });
  const heading = formatter.formatMessage('reports.weights.chart');
  return series ? [yield* nestTask(createLineChartBlock(heading, series), 1, 2)] : [];
}

export function* createWeightBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatter } = context;
  const { formatDate, formatMessage, formatWeight } = formatter;
  const { weightUnit } = records.pet;
  const charts = yield* nestTask(createWeightCharts(records, context), 0, 3);
  const weights = yield* nestTask(collectWeights(records, context), 1, 3);
  const changes = charts.flatMap(({ series }) => series.annotations);

  function formatChangesBetween(previous: Weight, weight: Weight): string {
    const lines = changes
      .filter(({ time }) => time > previous.date && time <= weight.date)
      .map(({ label, time }) =>
        formatMessage('observations.chart.change', { label, date: formatDate(time) }),
      );
    return joinLines(...lines.reverse());
  }

  function createRow(weight: Weight, index: number): TableRow {
    const previous = weights[index + 1];
    return {
      cells: [
        formatDate(weight.date),
        ...(changes.length > 0 ? [formatChangesBetween(previous ?? weight, weight)] : []),
        formatWeight(weight.valueKg, weightUnit),
        previous ? formatWeightChange(weight, previous, formatter, weightUnit) : '',
      ],
    };
  }

  const rows = yield* nestTask(mapIncrementally(weights, createRow), 2, 3);
  const columns = listColumns(changes.length > 0);
  return [
    ...charts,
    ...createTables(formatMessage('tables.weights.title'), columns, rows, formatter),
  ];
}
