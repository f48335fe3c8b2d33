import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';

/** The choices of the editors, in minutes. `null` is no reminder. */
export const REMINDER_OFFSETS = [null, 0, 15, 60, MINUTES_PER_DAY, MINUTES_PER_WEEK] as const;

const OFFSET_UNITS = [
  ['weeks', MINUTES_PER_WEEK],
  ['days', MINUTES_PER_DAY],
  ['hours', 60],
] as const;

/** Accepts any offset, since an imported or synced row need not use one of `REMINDER_OFFSETS`. */
export function formatReminderOffset(
  offsetMin: number | null,
  { formatMessage }: Pick<Formatter, 'formatMessage'>,
): string {
  if (offsetMin === null) return formatMessage('reminders.offset.none');
  if (offsetMin === 0) return formatMessage('reminders.offset.atTime');
  const [unit, minuteCount] =
    OFFSET_UNITS.find(([, size]) => offsetMin % size === 0) ?? (['minutes', 1] as const);
  return formatMessage(`reminders.offset.${unit}`, { count: offsetMin / minuteCount });
}
