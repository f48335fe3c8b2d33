import { joinDateTime, MAX_DATE } from '../calendar/calendar-date';
import { findPreviousOccurrence, listNextOccurrences, type Schedule } from '../calendar/recurrence';
import { toLocalDateTime } from '../calendar/time-zone';
import { getTriggerMs } from './reminder-offsets';

/**
 * Which reminders of a record cannot be scheduled because their time has passed: `all`, that of
 * the `next` occurrence while a later one remains, or `none`. An appointment passes `{ start }`.
 */
export function getPassedReminders(
  record: Pick<Schedule, 'start'> & Partial<Schedule>,
  offsetMin: number | null,
  nowMs: number,
  timeZone: string,
): 'none' | 'next' | 'all' {
  if (offsetMin === null) return 'none';
  const schedule = { ...record, repeat: record.repeat ?? 'none' };
  const [nextOccurrence] = listNextOccurrences(schedule, toLocalDateTime(nowMs, timeZone), 1);
  if (nextOccurrence === undefined) return 'all';
  if (getTriggerMs(nextOccurrence, offsetMin, timeZone) > nowMs) return 'none';
  const lastOccurrence =
    findPreviousOccurrence(schedule, joinDateTime(MAX_DATE, '23:59')) ?? nextOccurrence;
  return getTriggerMs(lastOccurrence, offsetMin, timeZone) > nowMs ? 'next' : 'all';
}
