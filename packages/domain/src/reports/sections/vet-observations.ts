import {
  addMonths,
  type DateRange,
  getDatePart,
  MIN_DATE,
  pickEarlier,
} from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import {
  listObservationHistories,
  type ObservationHistory,
} from '../../observations/observation-history';
import { formatDurationSec, formatReading } from '../../observations/observation-text';
import { isReading } from '../../observations/readings';
import { listTreatmentChanges } from '../../observations/treatment-changes';
import type { Observation, PetRecords } from '../../tables/tables';
import { concatTasks, type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext, TableRow } from '../report-model';
import { collectRowsInRange } from './collect-rows';
import { createTruncatedTables, DATE_COLUMN, DETAILS_COLUMN, TYPE_COLUMN } from './common-blocks';
import { collectObservationGroups, type ObservationGroup } from './observation-periods';
import { createTrendBlocks } from './observation-trends';

const RECENT_MONTH_COUNT = 12;
const MAX_CHART_COUNT = 3;
/** Fewer observations are easier to read in the list than in a chart. */
const MIN_CHARTED_COUNT = 3;
const MAX_PERIOD_COUNT = 8;
const MAX_ROW_COUNT = 10;

const COLUMNS = [
  { ...DATE_COLUMN, widthPercent: 25 },
  TYPE_COLUMN,
  { ...DETAILS_COLUMN, widthPercent: 53 },
];

/** Unless the user chose a start, readings cover their last 12 months, so that recent ones are legible. */
function getTrendRange({ isMeasured, latest }: ObservationHistory, range: DateRange): DateRange {
  if (!isMeasured || range.startDate !== MIN_DATE) return range;
  const lastDate = pickEarlier(range.endDate, getDatePart(latest));
  return { ...range, startDate: addMonths(lastDate, -RECENT_MONTH_COUNT) };
}

/** The types that were recorded most often in the last 12 months, and then in all. */
function chooseChartedGroups(
  groups: readonly ObservationGroup[],
  { time }: ReportContext,
): ObservationGroup[] {
  const recentDate = addMonths(time.today, -RECENT_MONTH_COUNT);
  const countRecent = ({ observations }: ObservationGroup): number =>
    observations.findLastIndex(({ start }) => start >= recentDate) + 1;
  return groups
    .filter(({ observations }) => observations.length >= MIN_CHARTED_COUNT)
    .map((group) => ({ ...group, recentCount: countRecent(group) }))
    .sort(
      (first, second) =>
        second.recentCount - first.recentCount ||
        second.observations.length - first.observations.length,
    )
    .slice(0, MAX_CHART_COUNT);
}

function createRow(observation: Observation, { lookupIndex, formatter }: ReportContext): TableRow {
  const { start, typeId, durationSec, notes } = observation;
  const details = joinParts(
    isReading(observation) && formatReading(observation, formatter),
    durationSec !== null && formatDurationSec(durationSec, formatter),
    notes,
  );
  return { cells: [formatter.formatDateTime(start), getLookupLabel(lookupIndex, typeId), details] };
}

/** The trends of the main types, then the latest observations that say more than a chart does. */
export function* createVetObservationBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { range, time, lookupIndex, formatter } = context;
  const groupTasks = listObservationHistories(records, lookupIndex).map((history) =>
    collectObservationGroups(history, { ...context, range: getTrendRange(history, range) }),
  );
  const groups = yield* nestTask(concatTasks(groupTasks), 0, 3);
  const chartedGroups = chooseChartedGroups(groups, context);
  const treatmentChanges = listTreatmentChanges(records, time.now, context);
  const trendContext = { ...context, treatmentChanges, maxPeriodCount: MAX_PERIOD_COUNT };
  const trendTasks = chartedGroups.map((group) => createTrendBlocks(group, trendContext));
  const trendBlocks = yield* nestTask(concatTasks(trendTasks), 1, 3);

  const listedObservations = groups.flatMap(({ isMeasured, observations }) =>
    isMeasured && chartedGroups.some((group) => group.observations === observations)
      ? observations.filter(({ notes }) => notes !== null)
      : observations,
  );
  const items = yield* nestTask(
    collectRowsInRange(listedObservations, range, ({ start }) => start),
    2,
    3,
  );
  const table = {
    heading: formatter.formatMessage('reports.vet.observations'),
    columns: COLUMNS,
    items,
    maxRowCount: MAX_ROW_COUNT,
    createRow: (observation: Observation) => createRow(observation, context),
  };
  return [...trendBlocks, ...createTruncatedTables(table, formatter)];
}
