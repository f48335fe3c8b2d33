import {
  addDays,
  addMonths,
  type CalendarDate,
  getDatePart,
  getTimePart,
  getYear,
  joinDateTime,
} from '../../calendar/calendar-date';
import { findPreviousOccurrence } from '../../calendar/recurrence';
import { getFirstLine } from '../../formatting/text';
import type { HealthEntry, NewRowFields, TableName } from '../../tables/tables';
import { normalizePrescription } from '../../treatments/prescriptions';
import { type IncrementalTask, visitIncrementally } from '../../utilities/incremental-task';
import { catchInputError } from '../errors';
import type { ParsedRow } from '../import-types';
import { getNameKey } from '../name-key';
import type { SheetContext } from '../readers/conventions';
import { appendToNotes } from './read-row';

// A vaccination log says when each dose was given and when the next one is due.

type EntryValues = Omit<HealthEntry, 'petId' | 'typeId'>;

function getSeriesKey({ values }: ParsedRow): string {
  const title = getFirstLine((values as EntryValues).details);
  return getNameKey(JSON.stringify([values.petId, values.typeId, title]));
}

/** Whether `nextDue` is the first day after the start on which `entry` has a dose. */
function isNextOccurrence(entry: EntryValues, nextDue: CalendarDate): boolean {
  const findLastDateBefore = (date: CalendarDate): string =>
    getDatePart(findPreviousOccurrence(entry, joinDateTime(date, '00:00')) ?? '');
  return (
    findLastDateBefore(nextDue) === getDatePart(entry.start) &&
    findLastDateBefore(addDays(nextDue, 1)) === nextDue
  );
}

/** A gap of whole years repeats. Any other can be one step of a series, and is not extrapolated. */
function getScheduleChanges(entry: EntryValues, nextDue: CalendarDate): Partial<EntryValues> {
  const { start, repeat, reminderOffsetMin } = entry;
  const yearCount = getYear(nextDue) - getYear(start);
  const isYearly = repeat === 'none' && addMonths(getDatePart(start), 12 * yearCount) === nextDue;
  return {
    ...(isYearly && { repeat: 'yearly', repeatInterval: yearCount }),
    trackedFrom: start,
    reminderOffsetMin: reminderOffsetMin ?? 0,
  };
}

/**
 * Schedules the next dose of the latest row of each treatment. A due date that a later row has met,
 * or that contradicts the row's own repeat, moves to the notes.
 */
export function* scheduleNextDoses(
  context: SheetContext,
  rows: ParsedRow[],
): IncrementalTask<void> {
  const latestStarts = new Map<string, string>();
  yield* visitIncrementally(rows, (row) => {
    const [key, { start }] = [getSeriesKey(row), row.values as EntryValues];
    if (start > (latestStarts.get(key) ?? '')) latestStarts.set(key, start);
  });
  const cellsByLine = new Map(context.sheet.rows.map((row) => [row.lineNumber, row.cells]));
  yield* visitIncrementally(rows, (row) => {
    const { nextDue, values, lineNumber } = row;
    if (!nextDue) return;
    const entry = values as EntryValues;
    const isLatest = entry.start === latestStarts.get(getSeriesKey(row));
    if (isLatest && (entry.repeat === 'none' || isNextOccurrence(entry, nextDue))) {
      Object.assign(values, getScheduleChanges(entry, nextDue));
    } else {
      row.nextDue = undefined;
      const cells = cellsByLine.get(lineNumber) ?? [];
      // Notes that are already full stay as they are.
      catchInputError(() => appendToNotes(context, values, cells, [context.mapping.nextDue ?? 0]));
    }
  });
}

/** The log of the dose that was given and, unless the entry repeats, the step of the one that is due. */
export function listNextDueRows(
  entry: HealthEntry,
  nextDue: CalendarDate,
  today: CalendarDate,
): { table: TableName; fields: object }[] {
  const reference = { petId: entry.petId, healthEntryId: entry.id };
  const start = joinDateTime(nextDue, getTimePart(entry.start));
  const log: NewRowFields<'healthLogs'> = {
    ...reference,
    occurrenceStart: entry.start,
    status: 'done',
  };
  const step: NewRowFields<'schedulePhases'> = {
    ...reference,
    ...normalizePrescription({ ...entry, start, recurrenceStart: null, end: null }),
    kind: 'step',
    effectiveFrom: start,
    firstDose: start,
  };
  return [
    ...(getDatePart(entry.start) <= today ? [{ table: 'healthLogs', fields: log } as const] : []),
    ...(entry.repeat === 'none' ? [{ table: 'schedulePhases', fields: step } as const] : []),
  ];
}
