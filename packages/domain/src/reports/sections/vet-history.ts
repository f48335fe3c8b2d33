import {
  compareChronologically,
  getDatePart,
  type LocalDateTime,
  MAX_DATE,
} from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import { findDefaultItemName } from '../../lookups/default-items';
import { getLookupLabel } from '../../lookups/labels';
import type { PetRecords } from '../../tables/tables';
import { formatDoseTitle } from '../../treatments/dose-text';
import type { Dose } from '../../treatments/doses';
import type { PhaseSpan } from '../../treatments/phase-spans';
import { isSuspension } from '../../treatments/phases';
import { hasPlan } from '../../treatments/treatment';
import { groupByKey } from '../../utilities/group-by-key';
import {
  concatTasks,
  type IncrementalTask,
  mapIncrementally,
  nestTask,
} from '../../utilities/incremental-task';
import { isVaccination } from '../../vaccinations/vaccination-types';
import type { ReportContext, TableBlock } from '../report-model';
import { collectRowsInRange } from './collect-rows';
import { createTruncatedTables, RECORD_COLUMNS } from './common-blocks';
import { collectDoseSummaries, type DoseSummary, PHASE_COLUMNS } from './dose-summaries';
import { describeSingleEntry } from './single-entries';

/** Each list has its own limit, so that frequent notes or purchases displace nothing else. */
const MAX_ROW_COUNTS = {
  surgeries: Infinity,
  vaccinationVisits: Infinity,
  history: 20,
  doseNotes: 10,
  events: 5,
};
type ListName = keyof typeof MAX_ROW_COUNTS;
const MAX_PHASE_COUNT = 12;

interface HistoryItem {
  listName: ListName;
  /** A calendar date for a record without a time. */
  start: LocalDateTime;
  typeId: string;
  /** Called only for the items that are printed. */
  formatText: () => string;
}

function chooseListName(kind: 'apptType' | 'healthType', typeId: string): ListName {
  const name = findDefaultItemName(kind, typeId);
  if (name === 'Surgery') return 'surgeries';
  return name === 'Vaccination' ? 'vaccinationVisits' : 'history';
}

function isNoteworthy({ state, logs }: Dose): boolean {
  return state === 'skipped' || logs.some(({ notes }) => notes !== null);
}

function createDoseItem(dose: Dose, { lookupIndex, formatter }: ReportContext): HistoryItem {
  const { treatment, state, start, logs } = dose;
  const outcome = state === 'done' ? 'done' : 'skipped';
  return {
    listName: 'doseNotes',
    start: logs[0]?.completedLocalDateTime ?? start,
    typeId: treatment.entry.typeId,
    formatText: () =>
      joinParts(
        formatter.formatMessage(`reports.vet.doseOutcome.${outcome}`, {
          dose: formatDoseTitle(dose, lookupIndex, formatter),
        }),
        ...logs.map(({ notes }) => notes),
      ),
  };
}

/** A course is listed by its phases and a vaccination by its vaccine, so only their doses are items. */
function listEntryItems({ treatment, doses }: DoseSummary, context: ReportContext): HistoryItem[] {
  const { entry } = treatment;
  const items = doses.filter(isNoteworthy).map((dose) => createDoseItem(dose, context));
  if (hasPlan(treatment) || isVaccination(entry, context.lookupIndex)) return items;
  const { typeId, details } = entry;
  const { start, facts } = describeSingleEntry(treatment, context);
  const listName = chooseListName('healthType', typeId);
  return [...items, { listName, start, typeId, formatText: () => joinParts(details, facts) }];
}

function listRecordItems({ appointments, events }: PetRecords): HistoryItem[] {
  return [
    ...appointments.map(({ start, typeId, details, location }): HistoryItem => ({
      listName: chooseListName('apptType', typeId),
      start,
      typeId,
      formatText: () => joinParts(details, location),
    })),
    ...events.map(({ date, typeId, details }): HistoryItem => ({
      listName: 'events',
      start: date,
      typeId,
      formatText: () => details ?? '',
    })),
  ];
}

function* createListTables(
  listName: ListName,
  allItems: readonly HistoryItem[],
  { range, time, lookupIndex, formatter }: ReportContext,
): IncrementalTask<TableBlock[]> {
  // A dose that is skipped in advance is news to the vet, but a planned visit is not history.
  const items = allItems.filter(({ start }) => listName === 'doseNotes' || start <= time.now);
  return createTruncatedTables(
    {
      heading: formatter.formatMessage(`reports.vet.${listName}`),
      columns: RECORD_COLUMNS,
      items: yield* collectRowsInRange(items, range, ({ start }) => start),
      maxRowCount: MAX_ROW_COUNTS[listName],
      createRow: ({ start, typeId, formatText }) => ({
        cells: [
          formatter.formatDate(getDatePart(start)),
          getLookupLabel(lookupIndex, typeId),
          formatText(),
        ],
      }),
    },
    formatter,
  );
}

function getSortDate({ phase, startDate, endDate }: PhaseSpan): string {
  return endDate ?? (isSuspension(phase) ? startDate : MAX_DATE);
}

/** The phases that have begun, those that are running or ended last first. */
function createPhaseTables(
  summaries: readonly DoseSummary[],
  { lookupIndex, formatter }: ReportContext,
): TableBlock[] {
  const items = summaries
    .filter(({ treatment }) => !isVaccination(treatment.entry, lookupIndex))
    .flatMap(({ phaseRows }) => phaseRows.filter(({ span }) => span.state !== 'planned'))
    .sort(({ span: first }, { span: second }) =>
      compareChronologically(getSortDate(second), getSortDate(first)),
    );
  const heading = formatter.formatMessage('reports.treatments.history');
  return createTruncatedTables(
    {
      heading,
      columns: PHASE_COLUMNS,
      items,
      maxRowCount: MAX_PHASE_COUNT,
      createRow: ({ cells }) => ({ cells }),
    },
    formatter,
  );
}

export function* createHistoryTables(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const summaries = yield* nestTask(collectDoseSummaries(records, context), 0, 3);
  const entryItems = yield* nestTask(
    mapIncrementally(summaries, (summary) => listEntryItems(summary, context), 1),
    1,
    3,
  );
  const itemsByList = groupByKey(
    [...entryItems.flat(), ...listRecordItems(records)],
    ({ listName }) => listName,
  );
  const listTasks = (Object.keys(MAX_ROW_COUNTS) as ListName[]).map((listName) =>
    createListTables(listName, itemsByList.get(listName) ?? [], context),
  );
  return [
    ...createPhaseTables(summaries, context),
    ...(yield* nestTask(concatTasks(listTasks), 2, 3)),
  ];
}
