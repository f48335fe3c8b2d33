import {
  type CalendarDate,
  type ClockTime,
  getDatePart,
  getTimePart,
  getYear,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { MessageFormatter } from '../messages/message-formatter';
import type { ClockFormat } from '../schemas/settings';
import { memoizeByValue } from '../utilities/memoize';

/** The examples are those of en-US. */
const DATE_STYLES = {
  /** "Jan 7, 2027" */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** "Jan 7" */
  monthDay: { month: 'short', day: 'numeric' },
  /** "Thursday, Jan 7" */
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  /** "Thursday, Jan 7, 2027" */
  weekdayDate: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' },
  /** "Thu, Jan 7" */
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  month: { month: 'short' },
  monthYear: { year: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** "Jan 7, 2027". */
  formatDate: (date: CalendarDate) => string;
  formatDateAs: (date: CalendarDate, style: DateStyle) => string;
  /** "Jan 7", with the year if it differs from that of `today`. */
  formatShortDate: (date: CalendarDate, today: CalendarDate) => string;
  formatTime: (time: ClockTime) => string;
  /** "Jan 7, 2027, 3:00 PM". */
  formatDateTime: (dateTime: LocalDateTime) => string;
}

export function createDateFormatter(
  locale: string,
  clock: ClockFormat,
  formatMessage: MessageFormatter,
): DateFormatter {
  const getStyleFormatter = memoizeByValue((style: DateStyle) => {
    const format = new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    // Hermes calls the platform for each date, and screens show the same few again and again.
    return memoizeByValue((date: CalendarDate) => format.format(Date.parse(date)));
  });
  const formatDateAs: DateFormatter['formatDateAs'] = (date, style) =>
    getStyleFormatter(style)(date);

  // Japanese counts the hours of a half day from 0, where "午前12:30" could be read as after noon.
  const firstHour = locale.startsWith('ja') ? 0 : 12;

  /** Uses the catalog's pattern, since `Intl` hour formats differ between platforms. */
  function formatTime(time: ClockTime): string {
    if (clock === '24h') return time;
    const hour = Number(time.slice(0, 2));
    return formatMessage(hour < 12 ? 'time.am' : 'time.pm', {
      time: `${hour % 12 || firstHour}${time.slice(2)}`,
    });
  }

  return {
    formatDateAs,
    formatTime,
    formatDate: (date) => formatDateAs(date, 'date'),
    formatShortDate: (date, today) =>
      formatDateAs(date, getYear(date) === getYear(today) ? 'monthDay' : 'date'),
    formatDateTime: (dateTime) =>
      formatMessage('time.dateAndTime', {
        date: formatDateAs(getDatePart(dateTime), 'date'),
        time: formatTime(getTimePart(dateTime)),
      }),
  };
}
