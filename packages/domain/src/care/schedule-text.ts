import { type ClockTime, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import {
  getOriginDate,
  listDailyTimes,
  listNextOccurrences,
  type Repeat,
  type Schedule,
} from '../calendar/recurrence';
import type { Formatter } from '../formatting/formatter';
import { formatList, joinParts } from '../formatting/text';

const PREVIEW_DATE_COUNT = 3;

const REPEAT_WORDS = {
  asNeeded: { adverb: 'As needed', unit: 'day' },
  daily: { adverb: 'Daily', unit: 'day' },
  weekly: { adverb: 'Weekly', unit: 'week' },
  monthly: { adverb: 'Monthly', unit: 'month' },
  yearly: { adverb: 'Yearly', unit: 'year' },
};

/** "week" or "weeks". */
export function formatRepeatUnit(repeat: Exclude<Repeat, 'none'>, interval: number): string {
  const { unit } = REPEAT_WORDS[repeat];
  return interval === 1 ? unit : `${unit}s`;
}

/** "Once", "Daily" or "Every 12 weeks". */
export function formatRepeat({
  repeat,
  repeatInterval,
}: Pick<Schedule, 'repeat' | 'repeatInterval'>): string {
  if (repeat === 'none') return 'Once';
  const interval = repeatInterval ?? 1;
  if (interval === 1) return REPEAT_WORDS[repeat].adverb;
  return `Every ${interval} ${formatRepeatUnit(repeat, interval)}`;
}

/** "8:00 AM and 8:00 PM". */
export function formatTimes(times: readonly ClockTime[], formatter: Formatter): string {
  return formatList(times.map(formatter.formatTime));
}

/**
 * "Daily, 8:00 AM and 8:00 PM", "Every 12 weeks", or the date of an entry that does not repeat.
 * Times are included if `repeat` is daily or there are several.
 */
export function formatSchedule(schedule: Schedule, formatter: Formatter): string {
  const days =
    schedule.repeat === 'none'
      ? formatter.formatDate(getDatePart(schedule.start))
      : formatRepeat(schedule);
  const times = listDailyTimes(schedule);
  const includesTimes = schedule.repeat === 'daily' || times.length > 1;
  return includesTimes ? `${days}, ${formatTimes(times, formatter)}` : days;
}

/** "Next: Mar 28 · Jun 20 · Sep 12", and the date of a late dose from which these are counted. */
export function formatNextDates(
  schedule: Schedule,
  now: LocalDateTime,
  formatter: Formatter,
): string {
  const formatDate = (date: string): string => formatter.formatShortDate(date, getDatePart(now));
  const occurrenceCount = PREVIEW_DATE_COUNT * listDailyTimes(schedule).length;
  const dates = new Set(listNextOccurrences(schedule, now, occurrenceCount).map(getDatePart));
  if (dates.size === 0) return 'Nothing more is due before the end date.';

  const text = `Next: ${joinParts(...[...dates].slice(0, PREVIEW_DATE_COUNT).map(formatDate))}`;
  const originDate = getOriginDate(schedule);
  if (originDate === getDatePart(schedule.start)) return text;
  return `${text}\nCounted from the dose given on ${formatDate(originDate)}`;
}
