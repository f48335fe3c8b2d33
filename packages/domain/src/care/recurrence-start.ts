import {
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { getOriginDate, listNextOccurrences, type Schedule } from '../calendar/recurrence';
import type { HealthEntry } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { isValidEndDate } from '../schemas/schedule-fields';

function hasWeeklyOrLongerInterval({ repeat, repeatInterval }: Schedule): boolean {
  return repeat === 'daily' ? (repeatInterval ?? 1) >= DAYS_PER_WEEK : repeat !== 'none';
}

/**
 * The `recurrenceStart` that counts the next dose from the date on which a late one was given.
 * Returns `null` if there is nothing to offer, as when the next dose would fall after `end`.
 */
export function getRecurrenceStartForLateDose(
  schedule: Schedule,
  log: Pick<HealthLog, 'status' | 'occurrenceStart' | 'completedLocalDateTime'>,
): LocalDateTime | null {
  if (log.status !== 'done' || log.completedLocalDateTime === null) return null;
  const completedDate = getDatePart(log.completedLocalDateTime);
  const isLate =
    completedDate > getDatePart(log.occurrenceStart) && completedDate > getOriginDate(schedule);
  if (!isLate || !hasWeeklyOrLongerInterval(schedule)) return null;

  const recurrenceStart = joinDateTime(completedDate, getTimePart(schedule.start));
  const nextOccurrences = listNextOccurrences({ ...schedule, recurrenceStart }, recurrenceStart, 1);
  return nextOccurrences.length > 0 ? recurrenceStart : null;
}

/** A new entry or a changed date resets `recurrenceStart`; a changed time keeps its date. */
export function getRecurrenceStartAfterEdit(
  previousEntry: Pick<HealthEntry, 'start' | 'recurrenceStart'> | null | undefined,
  start: LocalDateTime,
): LocalDateTime {
  if (!previousEntry || getDatePart(previousEntry.start) !== getDatePart(start)) return start;
  if (previousEntry.start === start) return previousEntry.recurrenceStart ?? start;
  return joinDateTime(getDatePart(previousEntry.recurrenceStart ?? start), getTimePart(start));
}

type ScheduleBounds = Pick<HealthEntry, 'start' | 'end'>;

/**
 * Applies an editor's `changes` to `currentEntry`, which may have changed since the editor opened.
 * If that would put `end` before `start`, both come from `editedBounds`, which the user saw.
 */
export function mergeScheduleEdit(
  currentEntry: HealthEntry,
  editedBounds: ScheduleBounds,
  changes: Partial<ScheduleBounds>,
): ScheduleBounds & Pick<HealthEntry, 'recurrenceStart'> {
  const mergedEntry = { ...currentEntry, ...changes };
  const isValid = isValidEndDate(getDatePart(mergedEntry.start), mergedEntry.end);
  const { start, end } = isValid ? mergedEntry : editedBounds;
  return { start, end, recurrenceStart: getRecurrenceStartAfterEdit(currentEntry, start) };
}
