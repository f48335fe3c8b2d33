import {
  findObservationHistory,
  listObservationHistories,
} from '../../observations/observation-history';
import { formatDurationSec, formatReading } from '../../observations/observation-text';
import { findPrecedingDose, formatPrecedingDose } from '../../observations/preceding-dose';
import { isReading } from '../../observations/readings';
import { listTreatmentChanges } from '../../observations/treatment-changes';
import type { Observation, PetRecords } from '../../tables/tables';
import {
  concatTasks,
  type IncrementalTask,
  mapIncrementally,
  nestTask,
} from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext, TableBlock } from '../report-model';
import { type ColumnDefinition, createTables } from './common-blocks';
import { collectObservationGroups, type ObservationGroup } from './observation-periods';
import { createTrendBlocks } from './observation-trends';

/** A longer list omits the time since a dose, which takes a search of the doses for each row. */
const MAX_TIMED_ROW_COUNT = 1000;

type ObservationColumn = ColumnDefinition & {
  formatCell: (observation: Observation, index: number) => string;
};

function* listPrecedingDoseTexts(
  records: PetRecords,
  observations: readonly Observation[],
  { time, lookupIndex, formatter }: ReportContext,
): IncrementalTask<string[]> {
  if (observations.length > MAX_TIMED_ROW_COUNT) return [];
  function formatText(observation: Observation): string {
    const dose = findPrecedingDose(records, observation, time);
    return dose ? formatPrecedingDose(dose, lookupIndex, formatter) : '';
  }
  return yield* mapIncrementally(observations, formatText, 1);
}

/** Every observation of `group`, with the columns that any of them fills. */
function* createListTables(
  records: PetRecords,
  { typeLabel, observations }: ObservationGroup,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { formatter } = context;
  const doseTexts = yield* nestTask(listPrecedingDoseTexts(records, observations, context), 0, 2);
  const optionalColumns: (ObservationColumn | false)[] = [
    {
      labelKey: 'common.date',
      widthPercent: 25,
      formatCell: ({ start }) => formatter.formatDateTime(start),
    },
    observations.some(isReading) && {
      labelKey: 'observations.editor.value',
      widthPercent: 16,
      formatCell: (observation) =>
        isReading(observation) ? formatReading(observation, formatter) : '',
    },
    observations.some(({ durationSec }) => durationSec !== null) && {
      labelKey: 'reports.columns.duration',
      widthPercent: 13,
      formatCell: ({ durationSec }) =>
        durationSec === null ? '' : formatDurationSec(durationSec, formatter),
    },
    doseTexts.some(Boolean) && {
      labelKey: 'reports.columns.afterDose',
      widthPercent: 25,
      isStacked: true,
      formatCell: (_observation, index) => doseTexts[index] ?? '',
    },
  ];
  const columns = optionalColumns.filter((column) => column !== false);
  columns.push({
    labelKey: 'common.notes',
    widthPercent: columns.reduce((remainder, { widthPercent }) => remainder - widthPercent, 100),
    isStacked: true,
    formatCell: ({ notes }) => notes ?? '',
  });
  const rowTask = mapIncrementally(observations, (observation, index) => ({
    cells: columns.map(({ formatCell }) => formatCell(observation, index)),
  }));
  const rows = yield* nestTask(rowTask, 1, 2);
  return createTables(
    formatter.formatMessage('reports.trends.list', { type: typeLabel }),
    columns,
    rows,
    formatter,
  );
}

/** The charts and figures of all types come first, since each type's list can fill many pages. */
export function* createObservationBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { typeId, lookupIndex, time } = context;
  const histories = typeId
    ? [findObservationHistory(records, typeId, lookupIndex) ?? []].flat()
    : listObservationHistories(records, lookupIndex);
  const groupTasks = histories.map((history) => collectObservationGroups(history, context));
  const groups = yield* nestTask(concatTasks(groupTasks), 0, 2);
  const treatmentChanges = listTreatmentChanges(records, time.now, context);
  const trendContext = { ...context, treatmentChanges, maxPeriodCount: Infinity };
  const blockTasks = [
    ...groups.map((group) => createTrendBlocks(group, trendContext)),
    ...groups.map((group) => createListTables(records, group, context)),
  ];
  return yield* nestTask(concatTasks<ReportBlock>(blockTasks), 1, 2);
}
