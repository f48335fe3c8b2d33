import { type ClockTime, getDatePart } from '../calendar/calendar-date';
import { listDailyTimes, type Schedule } from '../calendar/recurrence';
import type { Formatter } from '../formatting/formatter';
import { formatList } from '../formatting/text';

const REPEAT_WORDS = {
  daily: { adverb: 'Daily', units: 'days' },
  weekly: { adverb: 'Weekly', units: 'weeks' },
  monthly: { adverb: 'Monthly', units: 'months' },
  yearly: { adverb: 'Yearly', units: 'years' },
};

/** "Once", "Daily" or "Every 12 weeks". */
export function formatRepeat({
  repeat,
  repeatInterval,
}: Pick<Schedule, 'repeat' | 'repeatInterval'>): string {
  if (repeat === 'none') return 'Once';
  const { adverb, units } = REPEAT_WORDS[repeat];
  const interval = repeatInterval ?? 1;
  return interval === 1 ? adverb : `Every ${interval} ${units}`;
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
