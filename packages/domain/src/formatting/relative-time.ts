import {
  type CalendarDate,
  countDaysBetween,
  countMonthsBetween,
  getDatePart,
  getTimePart,
  getYear,
  type LocalDateTime,
  MINUTES_PER_DAY,
} from '../calendar/calendar-date';
import type { Formatter } from './formatter';

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
/** Up to this distance, hours say more about a dose than days do. */
const MAX_HOURLY_MINUTES = 2 * MINUTES_PER_DAY;

function findAdjacentDay(
  date: CalendarDate,
  today: CalendarDate,
): (typeof ADJACENT_DAYS)[number] | undefined {
  return ADJACENT_DAYS[countDaysBetween(today, date) + 1];
}

/** "Yesterday", "Today" or "Tomorrow"; `undefined` for any other date. */
function formatAdjacentDay(
  date: CalendarDate,
  today: CalendarDate,
  { formatMessage }: Formatter,
): string | undefined {
  const day = findAdjacentDay(date, today);
  return day && formatMessage(`time.day.${day}`);
}

/** "Today", "Tomorrow" or "Saturday, Jan 9". */
export function formatDayHeading(
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const style = getYear(date) === getYear(today) ? 'weekdayMonthDay' : 'weekdayDate';
  return formatAdjacentDay(date, today, formatter) ?? formatter.formatDateAs(date, style);
}

/** "Tomorrow" or "Jan 19". */
export function formatShortDay(
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return formatAdjacentDay(date, today, formatter) ?? formatter.formatShortDate(date, today);
}

/** "Today, 8:00 AM" or "Jan 3, 9:00 AM". */
export function formatDayAndTime(
  dateTime: LocalDateTime,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return formatter.formatMessage('time.dateAndTime', {
    date: formatShortDay(getDatePart(dateTime), today, formatter),
    time: formatter.formatTime(getTimePart(dateTime)),
  });
}

/** "today", "tomorrow", "4 days ago", "in 12 days" or "in 3 months", for use within a phrase. */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
  { formatMessage }: Formatter,
): string {
  const day = findAdjacentDay(date, today);
  if (day) return formatMessage(`time.relative.${day}`);

  const direction: 'Ago' | 'Ahead' = date < today ? 'Ago' : 'Ahead';
  const [startDate, endDate] = date < today ? [date, today] : [today, date];
  const monthCount = countMonthsBetween(startDate, endDate);
  if (monthCount < 2) {
    return formatMessage(`time.relative.days${direction}`, {
      count: countDaysBetween(startDate, endDate),
    });
  }
  return monthCount < 24
    ? formatMessage(`time.relative.months${direction}`, { count: monthCount })
    : formatMessage(`time.relative.years${direction}`, { count: Math.floor(monthCount / 12) });
}

/** "just now", "25 min ago", "11 h ago" or "4 days ago", for something that happened on `date`. */
export function formatTimeAgo(
  elapsedMinutes: number,
  date: CalendarDate,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const { formatMessage } = formatter;
  const minutes = Math.floor(elapsedMinutes);
  if (minutes < 1) return formatMessage('time.relative.justNow');
  if (minutes < 60) return formatMessage('time.relative.minutesAgo', { minutes });
  // Rounded down, so that a dose never seems longer ago than it is.
  return minutes < MAX_HOURLY_MINUTES
    ? formatMessage('time.relative.hoursAgo', { hours: Math.floor(minutes / 60) })
    : formatRelativeDay(date, today, formatter);
}

/** "25 minutes", "14 hours", "2 hours 30 minutes" or "31 days". */
export function formatDuration(minuteCount: number, { formatMessage }: Formatter): string {
  if (minuteCount >= MAX_HOURLY_MINUTES) {
    return formatMessage('time.duration.days', {
      count: Math.round(minuteCount / MINUTES_PER_DAY),
    });
  }
  const smaller = formatMessage('time.duration.minutes', { count: minuteCount % 60 });
  if (minuteCount < 60) return smaller;
  const larger = formatMessage('time.duration.hours', { count: Math.floor(minuteCount / 60) });
  return minuteCount % 60 === 0 ? larger : formatMessage('time.duration.pair', { larger, smaller });
}
