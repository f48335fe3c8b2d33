import { MS_PER_HOUR } from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import type { PetRecords } from '../tables/tables';
import { planReminders, type ReminderPlanOptions } from './plan-reminders';
import { getSubjectKey, type PlannedNotification, type ReminderData } from './reminder-data';

/**
 * The notifications that were due in (`sinceMs`, `nowMs`], as a reboot can have discarded them. It
 * omits appointments that have begun, and the subjects that one of `remainingNotifications` shows
 * now or within an hour.
 */
export function listDiscardedNotifications(
  pets: readonly PetRecords[],
  sinceMs: number,
  remainingNotifications: readonly PlannedNotification[],
  options: ReminderPlanOptions,
): PlannedNotification[] {
  const now = toLocalDateTime(options.nowMs, options.timeZone);
  const remainingKeys = new Set(
    remainingNotifications
      .filter(({ triggerMs }) => triggerMs <= options.nowMs + MS_PER_HOUR)
      .flatMap(({ reminders }) => reminders.map(getSubjectKey)),
  );
  const isNeeded = (data: ReminderData): boolean =>
    !remainingKeys.has(getSubjectKey(data)) &&
    (data.subjectType !== 'appointment' || data.occurrenceStart > now);
  return planReminders(pets, { ...options, nowMs: sinceMs })
    .filter(({ triggerMs }) => triggerMs <= options.nowMs)
    .map((item) => ({ ...item, reminders: item.reminders.filter(isNeeded) }));
}
