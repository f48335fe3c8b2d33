import {
  type CalendarDate,
  countDaysBetween,
  countMonthsBetween,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { type Formatter, formatWeekdayName } from '../formatting/formatter';

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "Yesterday", "Today" or "Tomorrow"; `undefined` for any other date. */
export function getAdjacentDayName(date: CalendarDate, today: CalendarDate): string | undefined {
  return DAY_NAMES_BY_OFFSET.get(countDaysBetween(today, date));
}

/** "Today", "Tomorrow" or "Saturday, Jan 9". */
export function formatDayHeading(
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return (
    getAdjacentDayName(date, today) ??
    `${formatWeekdayName(date)}, ${formatter.formatShortDate(date, today)}`
  );
}

/** "Tomorrow" or "Jan 19". */
export function formatShortDay(
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return getAdjacentDayName(date, today) ?? formatter.formatShortDate(date, today);
}

/** "Today, 8:00 AM" or "Jan 3, 9:00 AM". */
export function formatDayAndTime(
  dateTime: LocalDateTime,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const day = formatShortDay(getDatePart(dateTime), today, formatter);
  return `${day}, ${formatter.formatTime(getTimePart(dateTime))}`;
}

function formatDistance(startDate: CalendarDate, endDate: CalendarDate): string {
  const monthCount = countMonthsBetween(startDate, endDate);
  if (monthCount < 2) return `${countDaysBetween(startDate, endDate)} days`;
  return monthCount < 24 ? `${monthCount} months` : `${Math.floor(monthCount / 12)} years`;
}

/** "today", "tomorrow", "4 days ago", "in 12 days" or "in 3 months", for use within a phrase. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayName = getAdjacentDayName(date, today);
  if (dayName) return dayName.toLowerCase();
  return date < today ? `${formatDistance(date, today)} ago` : `in ${formatDistance(today, date)}`;
}
