import { addDays, getDatePart, joinDateTime, type LocalDateTime } from '../calendar/calendar-date';
import { getOriginDate, listNextOccurrences, listOccurrences } from '../calendar/recurrence';
import type { HealthEntry, PetRecords } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { listEntryHistory, listEntryLogs } from './dose-logs';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { Dose } from './doses';
import { getRecurrenceStartForLateDose } from './recurrence-start';

/** The effect of counting an entry's next dose from a late one. */
export interface ScheduleRestart {
  recurrenceStart: LocalDateTime;
  nextOccurrence: LocalDateTime;
  /** The next occurrence without the restart. */
  plannedOccurrence: LocalDateTime;
}

/** Once a dose of a later date is marked, moving the schedule would make that dose due again. */
function hasLaterLog(
  records: PetRecords,
  entry: HealthEntry,
  occurrenceStart: LocalDateTime,
): boolean {
  const nextDate = addDays(getDatePart(occurrenceStart), 1);
  return listEntryLogs(records, entry).some((log) => log.occurrenceStart >= nextDate);
}

/** Whether the schedule of `entry` was restarted from `log`, and no later dose is marked. */
export function isScheduleAnchor(records: PetRecords, entry: HealthEntry, log: HealthLog): boolean {
  const originDate = getOriginDate(entry);
  return (
    originDate > getDatePart(entry.start) &&
    originDate > getDatePart(log.occurrenceStart) &&
    originDate === getDatePart(getLogDateTime(log)) &&
    !hasLaterLog(records, entry, log.occurrenceStart)
  );
}

/**
 * The `recurrenceStart` of `entry` without a restart from `log`. The replaced value is not stored:
 * it is that of the latest earlier restart which schedules the dose of `log`, or else `start`.
 */
export function getRecurrenceStartWithoutLog(
  records: PetRecords,
  entry: HealthEntry,
  log: HealthLog | null,
): LocalDateTime {
  if (!log || !isScheduleAnchor(records, entry, log)) return entry.recurrenceStart ?? entry.start;
  const dueDate = getDatePart(log.occurrenceStart);
  const originalSchedule = { ...entry, end: null, recurrenceStart: entry.start };
  for (const earlierLog of listEntryHistory(records, entry)) {
    const recurrenceStart = getRecurrenceStartForLateDose(originalSchedule, earlierLog);
    if (recurrenceStart === null) continue;
    const range = { startDate: dueDate, endDate: dueDate };
    if (listOccurrences({ ...entry, recurrenceStart }, range).length > 0) return recurrenceStart;
  }
  return entry.start;
}

/** The restart to offer if `dose` is given at `completedLocalDateTime`; `null` if it moves nothing. */
export function findScheduleRestart(
  records: PetRecords,
  entry: HealthEntry,
  { occurrenceStart, log }: Dose,
  completedLocalDateTime: LocalDateTime | null,
): ScheduleRestart | null {
  const plannedSchedule = {
    ...entry,
    recurrenceStart: getRecurrenceStartWithoutLog(records, entry, log),
  };
  const recurrenceStart = getRecurrenceStartForLateDose(plannedSchedule, {
    status: 'done',
    occurrenceStart,
    completedLocalDateTime,
  });
  if (recurrenceStart === null || hasLaterLog(records, entry, occurrenceStart)) return null;

  const earliest = joinDateTime(addDays(getDatePart(recurrenceStart), 1), '00:00');
  const [plannedOccurrence] = listNextOccurrences(plannedSchedule, earliest, 1);
  const [nextOccurrence] = listNextOccurrences({ ...entry, recurrenceStart }, earliest, 1);
  if (!plannedOccurrence || !nextOccurrence || plannedOccurrence === nextOccurrence) return null;
  return { recurrenceStart, nextOccurrence, plannedOccurrence };
}
