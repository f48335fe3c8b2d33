import {
  addMinutes,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import { toEpochMs } from '../calendar/time-zone';
import { formatCount } from '../formatting/text';

/** Exceeds the largest daylight saving shift, 2 hours, plus the seconds that `LocalTime` omits. */
export const MAX_CLOCK_SHIFT_MINUTES = 121;

const OFFSET_UNITS = [
  ['week', MINUTES_PER_WEEK],
  ['day', MINUTES_PER_DAY],
  ['hour', 60],
] as const;

/** Accepts any offset, since an imported or synced row need not use one of the options. */
export function formatReminderOffset(offsetMin: number | null): string {
  if (offsetMin === null) return 'None';
  if (offsetMin === 0) return 'At time';
  const [unit, minuteCount] = OFFSET_UNITS.find(([, size]) => offsetMin % size === 0) ?? [
    'minute',
    1,
  ];
  return `${formatCount(offsetMin / minuteCount, unit)} before`;
}

export const REMINDER_OFFSET_OPTIONS: readonly { value: number | null; label: string }[] = [
  null,
  0,
  15,
  60,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
].map((value) => ({ value, label: formatReminderOffset(value) }));

/** An offset of whole days is in calendar days; any other is elapsed time. */
export function getTriggerMs(
  occurrenceStart: LocalDateTime,
  offsetMin: number,
  timeZone: string,
): number {
  return offsetMin % MINUTES_PER_DAY === 0
    ? toEpochMs(addMinutes(occurrenceStart, -offsetMin), timeZone)
    : toEpochMs(occurrenceStart, timeZone) - offsetMin * MS_PER_MINUTE;
}
