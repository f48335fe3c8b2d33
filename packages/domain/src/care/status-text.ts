import {
  type CalendarDate,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import type { LookupIndex } from '../lookups/labels';
import { getRecordTitle } from '../records/record-mappers';
import type { HealthLog } from '../schemas/tables';
import { formatRelativeDay, getAdjacentDayName } from './day-text';
import type { DueItem } from './due-items';

export type Urgency = 'overdue' | 'soon' | 'later';

/** An item is `soon` if it is due today or tomorrow. */
export function getUrgency(item: DueItem, today: CalendarDate): Urgency {
  if (item.isOverdue) return 'overdue';
  return countDaysBetween(today, getDatePart(item.occurrenceStart)) <= 1 ? 'soon' : 'later';
}

/** "Flea treatment overdue", "Check-up tomorrow, 3:00 PM" or "Nail trim in 12 days". */
export function formatUrgentItem(
  item: DueItem,
  today: CalendarDate,
  lookupIndex: LookupIndex,
  formatter: Formatter,
): string {
  const title = getRecordTitle(item.row, lookupIndex);
  if (item.isOverdue) return `${title} overdue`;
  const text = `${title} ${formatRelativeDay(getDatePart(item.occurrenceStart), today)}`;
  if (getUrgency(item, today) === 'later') return text;
  return `${text}, ${formatter.formatTime(getTimePart(item.occurrenceStart))}`;
}

/** "8:00 PM" if `dateTime` is today; otherwise "Tomorrow" or "Jan 19". */
export function formatNextDue(
  dateTime: LocalDateTime,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const date = getDatePart(dateTime);
  if (date === today) return formatter.formatTime(getTimePart(dateTime));
  return getAdjacentDayName(date, today) ?? formatter.formatShortDate(date, today);
}

/** "Skipped", "Done at 8:04 AM", or "Done Jan 7 at 8:04 AM" if it was due on another date. */
export function formatLogStatus(log: HealthLog, formatter: Formatter): string {
  if (log.status === 'skipped') return 'Skipped';
  if (log.completedLocalDateTime === null) return 'Done';
  const date = getDatePart(log.completedLocalDateTime);
  const dueDate = getDatePart(log.occurrenceStart);
  const time = formatter.formatTime(getTimePart(log.completedLocalDateTime));
  if (date === dueDate) return `Done at ${time}`;
  return `Done ${formatter.formatShortDate(date, dueDate)} at ${time}`;
}
