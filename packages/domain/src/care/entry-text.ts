import {
  type CalendarDate,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Formatter } from '../formatting/formatter';
import { joinParts } from '../formatting/text';
import type { HealthEntry, HealthLog, PetRecords } from '../tables/tables';
import { findNextOccurrence } from './entry-status';
import { formatSchedule } from './schedule-text';

/** "Overdue since 8:00 AM" if `occurrence` is today; otherwise "Overdue since Jan 3". */
export function formatOverdueSince(
  occurrence: LocalDateTime,
  today: CalendarDate,
  { formatShortDate, formatTime }: Formatter,
): string {
  const date = getDatePart(occurrence);
  const text = date === today ? formatTime(getTimePart(occurrence)) : formatShortDate(date, today);
  return `Overdue since ${text}`;
}

/** "Mar 2, 2025", "Daily, 8:00 AM · Until Jan 14", "Next on May 14, 2028" or "Ended Jan 3". */
export function formatEntryTiming(
  records: PetRecords,
  entry: HealthEntry,
  time: LocalTime,
  formatter: Formatter,
): string {
  const formatDate = (date: CalendarDate): string => formatter.formatShortDate(date, time.today);
  const { repeat, end } = entry;
  const startDate = getDatePart(entry.start);
  const scheduleText = formatSchedule(entry, formatter);
  if (repeat === 'none') {
    return end && end > startDate
      ? `${scheduleText} to ${formatter.formatDate(end)}`
      : scheduleText;
  }
  if (end && end < time.today) return `Ended ${formatDate(end)}`;

  const nextOccurrence =
    repeat !== 'daily' &&
    records.pet.archivedOn === null &&
    findNextOccurrence(records, entry, time);
  if (nextOccurrence) return `Next on ${formatDate(getDatePart(nextOccurrence))}`;
  return joinParts(
    scheduleText,
    startDate > time.today && `From ${formatDate(startDate)}`,
    end && `Until ${formatDate(end)}`,
  );
}

/** "1,204 done · 3 skipped", or "No doses marked yet". */
export function formatLogCounts(logs: readonly HealthLog[], { formatNumber }: Formatter): string {
  if (logs.length === 0) return 'No doses marked yet';
  const skippedCount = logs.filter(({ status }) => status === 'skipped').length;
  const doneCount = logs.length - skippedCount;
  return joinParts(
    doneCount > 0 && `${formatNumber(doneCount)} done`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
  );
}
