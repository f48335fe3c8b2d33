import { joinDateTime, MAX_DATE } from '../calendar/calendar-date';
import { findPreviousOccurrence, listNextOccurrences, type Schedule } from '../calendar/recurrence';
import { toLocalDateTime } from '../calendar/time-zone';
import { getTriggerMs } from './reminder-offsets';

/** A health entry, or an appointment, which has no `repeat`. */
export type RemindedRecord = Partial<Schedule> &
  Pick<Schedule, 'start'> & { reminderOffsetMin: number | null };

function toSchedule(record: RemindedRecord): Schedule {
  return { repeat: 'none', ...record };
}

/**
 * Which reminders of `editedRecord` cannot be scheduled because their time has passed: `all`, that
 * of the `next` occurrence while a later one remains, or `none`. A next reminder that `savedRecord`
 * has too does not count, since the edit does not affect it and it may have been delivered.
 */
export function classifyPassedReminders(
  editedRecord: RemindedRecord,
  savedRecord: RemindedRecord | undefined,
  nowMs: number,
  timeZone: string,
): 'none' | 'next' | 'all' {
  const offsetMin = editedRecord.reminderOffsetMin;
  if (offsetMin === null) return 'none';
  const now = toLocalDateTime(nowMs, timeZone);
  const schedule = toSchedule(editedRecord);
  const [nextOccurrence] = listNextOccurrences(schedule, now, 1);
  const isUnchanged =
    savedRecord?.reminderOffsetMin === offsetMin &&
    listNextOccurrences(toSchedule(savedRecord), now, 1)[0] === nextOccurrence;
  if (isUnchanged) return 'none';
  if (nextOccurrence === undefined) return 'all';
  if (getTriggerMs(nextOccurrence, offsetMin, timeZone) > nowMs) return 'none';
  const lastOccurrence =
    findPreviousOccurrence(schedule, joinDateTime(MAX_DATE, '23:59')) ?? nextOccurrence;
  return getTriggerMs(lastOccurrence, offsetMin, timeZone) > nowMs ? 'next' : 'all';
}
