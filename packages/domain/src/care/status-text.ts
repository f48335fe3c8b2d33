import {
  type CalendarDate,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Formatter } from '../formatting/formatter';
import { isolateDirection, joinParts } from '../formatting/text';
import type { LookupIndex } from '../lookups/labels';
import { getRecordTitle } from '../records/record-summaries';
import type { HealthLog } from './dose-logs';
import {
  formatDayAndTime,
  formatRelativeDay,
  formatShortDay,
  formatAdjacentDay,
} from '../formatting/relative-time';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { Dose } from './doses';
import type { DueItem } from './due-items';
import { formatTimes } from './schedule-text';
import type { UpcomingItem } from './upcoming';

type Urgency = 'overdue' | 'soon' | 'later';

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
  const title = isolateDirection(getRecordTitle(item.row, lookupIndex));
  if (item.isOverdue) return `${title} overdue`;
  const text = `${title} ${formatRelativeDay(getDatePart(item.occurrenceStart), today, formatter)}`;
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
  return formatShortDay(date, today, formatter);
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

/** "Done at 8:04 AM · $5.00 · Ate well", "Not marked" or "Due in 12 days". */
export function formatDoseStatus(
  { occurrenceStart, log }: Dose,
  time: LocalTime,
  formatter: Formatter,
): string {
  if (log) {
    const costText = log.cost !== null && formatter.formatCost(log.cost);
    return joinParts(formatLogStatus(log, formatter), costText, log.notes);
  }
  if (occurrenceStart < time.now) return 'Not marked';
  return `Due ${formatRelativeDay(getDatePart(occurrenceStart), time.today, formatter)}`;
}

/** "8:00 AM and 8:00 PM", "Done at 8:04 AM", "Yesterday, 8:00 PM" or "4 days ago". */
export function formatUpcomingStatus(
  { occurrenceStart, times, log }: UpcomingItem,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const date = getDatePart(occurrenceStart);
  if (date >= today) {
    if (log?.status === 'done') return formatLogStatus(log, formatter);
    return joinParts(formatTimes(times, formatter), log && formatLogStatus(log, formatter));
  }
  const relativeDay = formatRelativeDay(date, today, formatter);
  if (log) {
    const completionTime = formatter.formatTime(getTimePart(getLogDateTime(log)));
    return joinParts(`Done at ${completionTime}`, `Was due ${relativeDay}`);
  }
  return formatAdjacentDay(date, today, formatter)
    ? formatDayAndTime(occurrenceStart, today, formatter)
    : relativeDay;
}
