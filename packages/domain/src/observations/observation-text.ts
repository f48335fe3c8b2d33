import { getDatePart, type LocalDateTime, MS_PER_MINUTE } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toEpochMs } from '../calendar/time-zone';
import type { Formatter } from '../formatting/formatter';
import { formatDuration, formatTimeAgo } from '../formatting/relative-time';

/** "190 mg/dL". */
export function formatReading(
  { value, unit }: { value: number; unit: string | null },
  { formatNumber }: Formatter,
): string {
  return unit ? `${formatNumber(value)} ${unit}` : formatNumber(value);
}

/** "45 s", "2 min 5 s" or, from an hour on, "1 hour 5 minutes". */
export function formatDurationSec(durationSec: number, formatter: Formatter): string {
  const { formatMessage } = formatter;
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes >= 60) return formatDuration(minutes, formatter);
  if (minutes === 0) return formatMessage('observations.duration.seconds', { seconds });
  return seconds === 0
    ? formatMessage('observations.duration.minutes', { minutes })
    : formatMessage('observations.duration.minutesAndSeconds', { minutes, seconds });
}

/** "2 h ago" or "23 days ago". */
export function formatTimeSince(
  start: LocalDateTime,
  time: LocalTime,
  formatter: Formatter,
): string {
  const elapsedMinutes = (time.nowMs - toEpochMs(start, time.timeZone)) / MS_PER_MINUTE;
  return formatTimeAgo(elapsedMinutes, getDatePart(start), time.today, formatter);
}
