import { getDatePart, isInRange } from '../../calendar/calendar-date';
import { collectCostItems } from '../../costs/cost-items';
import { computeCostTotals, sumCosts } from '../../costs/cost-totals';
import { getLookupLabel } from '../../lookups/labels';
import type { PetRecords } from '../../tables/tables';
import { formatDoseState, formatDoseTitle } from '../../treatments/dose-text';
import type { Dose } from '../../treatments/doses';
import { hasPlan } from '../../treatments/treatment';
import {
  concatTasks,
  type IncrementalTask,
  mapIncrementally,
  nestTask,
} from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext } from '../report-model';
import { mapRowsInRange } from './collect-rows';
import {
  type ColumnDefinition,
  createNotes,
  createTables,
  DATE_COLUMN,
  DETAILS_COLUMN,
  joinLines,
  TREATMENT_COLUMN,
  TYPE_COLUMN,
} from './common-blocks';
import { type CostRow, createCostTables } from './cost-tables';
import { formatDateTimeLines } from './date-text';
import { collectDoseSummaries, type DoseSummary, PHASE_COLUMNS } from './dose-summaries';
import { describeSingleEntry } from './single-entries';
import { overlapsRange } from './treatment-spans';

const ENTRY_COLUMNS: ColumnDefinition[] = [
  { ...DATE_COLUMN, labelKey: 'reports.columns.start' },
  TYPE_COLUMN,
  DETAILS_COLUMN,
];

const DOSE_COLUMNS: ColumnDefinition[] = [
  { ...TREATMENT_COLUMN, widthPercent: 28 },
  { labelKey: 'reports.columns.due', widthPercent: 25 },
  { labelKey: 'reports.columns.statusAndNotes', widthPercent: 47 },
];

/** No row unless the entry runs during the range. Its cost counts only if it also starts there. */
function createEntryRows(
  { treatment, doses, phaseRows }: DoseSummary,
  context: ReportContext,
): CostRow[] {
  const { range, lookupIndex, formatter } = context;
  const { entry } = treatment;
  const startDate = getDatePart(entry.start);
  const isStartInRange = isInRange(startDate, range);
  // A course's amounts are those of its phases, which the next table has.
  const { start, facts } = hasPlan(treatment)
    ? { start: entry.start, facts: '' }
    : describeSingleEntry(treatment, context);
  const date = getDatePart(start);
  const isRunning = hasPlan(treatment)
    ? phaseRows.length > 0
    : doses.length > 0 || overlapsRange({ startDate: date, endDate: entry.end ?? date }, range);
  if (!isRunning && !isStartInRange) return [];
  return [
    {
      cells: [
        formatDateTimeLines(start, formatter),
        getLookupLabel(lookupIndex, entry.typeId),
        joinLines(entry.details, facts),
      ],
      cost: isStartInRange ? entry.cost : null,
      reimbursedAmount: isStartInRange ? entry.reimbursedAmount : null,
    },
  ];
}

function* createEntryTables(
  summaries: readonly DoseSummary[],
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatter } = context;
  const { formatMessage } = formatter;
  const rows = yield* nestTask(
    mapIncrementally(summaries, (summary) => createEntryRows(summary, context)),
    0,
    2,
  );
  const entryTask = createCostTables(
    formatMessage('reports.health.entries'),
    ENTRY_COLUMNS,
    rows.flat(),
    formatter,
  );
  const phaseRows = summaries.flatMap((summary) => summary.phaseRows);
  return [
    ...(yield* nestTask(entryTask, 1, 2)),
    ...createTables(
      formatMessage('reports.treatments.history'),
      PHASE_COLUMNS,
      phaseRows,
      formatter,
    ),
  ];
}

function createDoseRow(dose: Dose, { lookupIndex, formatter }: ReportContext): CostRow {
  const { start, isScheduled, phase, logs } = dose;
  const { cost, reimbursedAmount } = computeCostTotals(logs);
  const isExtra =
    !isScheduled && hasPlan(dose.treatment) && phase.prescription.repeat !== 'asNeeded';
  return {
    cells: [
      formatDoseTitle(dose, lookupIndex, formatter),
      joinLines(
        formatter.formatDateTime(start),
        isExtra && dose.state === 'done' && formatter.formatMessage('doses.extra'),
      ),
      joinLines(formatDoseState(dose, formatter), ...logs.map(({ notes }) => notes)),
    ],
    cost: cost || null,
    reimbursedAmount: reimbursedAmount || null,
  };
}

function* createDoseTables(
  summaries: readonly DoseSummary[],
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { range, formatter, listsDoses } = context;
  if (!listsDoses) return [];
  const rowTask = mapRowsInRange(
    summaries.flatMap(({ doses }) => doses),
    range,
    ({ start }) => start,
    (dose) => createDoseRow(dose, context),
  );
  const rows = yield* nestTask(rowTask, 0, 2);
  const heading = formatter.formatMessage('reports.health.doses');
  return yield* nestTask(createCostTables(heading, DOSE_COLUMNS, rows, formatter), 1, 2);
}

/** No block unless a dose has a cost, which the table of entries leaves out. */
function* createTotalNotes(
  records: PetRecords,
  { range, lookupIndex, formatter, time: { timeZone } }: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatCost, formatMessage } = formatter;
  const items = yield* collectCostItems(records, { lookupIndex, formatter, timeZone }, range);
  const doseItems = items.filter(({ table }) => table === 'healthLogs');
  const entryItems = items.filter(({ table }) => table === 'healthEntries');
  if (sumCosts(doseItems) === 0) return [];
  return createNotes(
    formatMessage('reports.health.totalHeading'),
    formatMessage('reports.health.total', {
      total: formatCost(sumCosts([...entryItems, ...doseItems])),
      doseTotal: formatCost(sumCosts(doseItems)),
    }),
  );
}

export function* createHealthBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const summaries = yield* nestTask(collectDoseSummaries(records, context), 0, 2);
  const blockTasks = [
    createEntryTables(summaries, context),
    createTotalNotes(records, context),
    createDoseTables(summaries, context),
  ];
  return yield* nestTask(concatTasks(blockTasks), 1, 2);
}
