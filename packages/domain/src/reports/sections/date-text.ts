import {
  type CalendarDate,
  type DateRange,
  getDatePart,
  getTimePart,
  type LocalDateTime,
  MAX_DATE,
  MIN_DATE,
} from '../../calendar/calendar-date';
import type { Formatter } from '../../formatting/formatter';
import { preventLineBreaks } from '../layout/wrap-text';
import type { ReportContext } from '../report-model';
import { joinLines } from './common-blocks';

export function formatDateTimeLines(
  dateTime: LocalDateTime,
  { formatDate, formatTime }: Formatter,
): string {
  return joinLines(formatDate(getDatePart(dateTime)), formatTime(getTimePart(dateTime)));
}

/** "Jan 1, 2027 – Jan 7, 2027", or one date for one day. A bound of `UNBOUNDED_RANGE` is left out. */
export function formatPeriod(
  { startDate, endDate }: DateRange,
  { formatDate, formatMessage }: Pick<Formatter, 'formatDate' | 'formatMessage'>,
): string {
  const [start, end] = [formatDate(startDate), formatDate(endDate)];
  if (startDate === MIN_DATE) {
    return endDate === MAX_DATE
      ? formatMessage('costs.ranges.allTime')
      : formatMessage('reports.dates.until', { date: end });
  }
  if (endDate === MAX_DATE) return formatMessage('reports.dates.from', { date: start });
  return startDate === endDate
    ? start
    : formatMessage('reports.dates.range', {
        start: preventLineBreaks(start),
        end: preventLineBreaks(end),
      });
}

/** "Since Jan 1, 2027" for a span that has begun and has no end, and otherwise its period. */
export function formatSpanDates(
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate | null },
  { formatter, time }: ReportContext,
): string {
  return endDate === null && startDate <= time.today
    ? formatter.formatMessage('reports.dates.since', { date: formatter.formatDate(startDate) })
    : formatPeriod({ startDate, endDate: endDate ?? MAX_DATE }, formatter);
}
