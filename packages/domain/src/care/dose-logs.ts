import {
  type CalendarDate,
  compareChronologically,
  getDatePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { getLogDateTime } from '../tables/definitions/health-logs';
import { deriveId } from '../tables/derive-id';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import type { HealthEntry, PetRecords, Row } from '../tables/tables';

/** Two devices that mark one occurrence derive the same id, and so write one row. */
export function deriveDoseLogId(healthEntryId: string, occurrenceStart: LocalDateTime): string {
  return deriveId(healthEntryId, occurrenceStart);
}

export type HealthLog = Row<'healthLogs'> & { occurrenceStart: LocalDateTime };

const NO_LOGS: readonly HealthLog[] = [];

const groupLogsByEntryId = memoizeWeakly((logs: readonly Row<'healthLogs'>[]) =>
  groupByKey(
    logs.filter((log): log is HealthLog => log.occurrenceStart !== null),
    (log) => log.healthEntryId,
  ),
);

/** In no particular order. */
export function listEntryLogs(records: PetRecords, entry: HealthEntry): readonly HealthLog[] {
  return groupLogsByEntryId(records.healthLogs).get(entry.id) ?? NO_LOGS;
}

/** Indexes only as far back as the earliest queried date, since most queries are for recent ones. */
const getDateLookup = memoizeWeakly((logs: readonly HealthLog[]) => {
  let earliestDate: CalendarDate | null = null;
  let logsByDate = new Map<CalendarDate, HealthLog[]>();
  return (date: CalendarDate): readonly HealthLog[] => {
    if (earliestDate === null || date < earliestDate) {
      earliestDate = date;
      logsByDate = groupByKey(
        logs.filter((log) => log.occurrenceStart >= date),
        (log) => getDatePart(log.occurrenceStart),
      );
    }
    return logsByDate.get(date) ?? NO_LOGS;
  };
});

/** Returns a function that lists the logs of `entry` whose `occurrenceStart` is on a date. */
export function getLogLookup(
  records: PetRecords,
  entry: HealthEntry,
): (date: CalendarDate) => readonly HealthLog[] {
  return getDateLookup(listEntryLogs(records, entry));
}

function compareLogsNewestFirst(first: HealthLog, second: HealthLog): number {
  return (
    compareChronologically(getLogDateTime(second), getLogDateTime(first)) ||
    compareChronologically(second.occurrenceStart, first.occurrenceStart)
  );
}

const sortLogsNewestFirst = memoizeWeakly((logs: readonly HealthLog[]) =>
  [...logs].sort(compareLogsNewestFirst),
);

/** Every log of `entry`, newest first, including those of occurrences that an edit removed. */
export function listEntryHistory(records: PetRecords, entry: HealthEntry): readonly HealthLog[] {
  return sortLogsNewestFirst(listEntryLogs(records, entry));
}

const findNewestDoneLog = memoizeWeakly((logs: readonly HealthLog[]) => {
  let newestLog: HealthLog | null = null;
  for (const log of logs) {
    if (log.status !== 'done') continue;
    if (!newestLog || compareLogsNewestFirst(log, newestLog) < 0) newestLog = log;
  }
  return newestLog;
});

export function findLastDoneLog(records: PetRecords, entry: HealthEntry): HealthLog | null {
  return findNewestDoneLog(listEntryLogs(records, entry));
}
