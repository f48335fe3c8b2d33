import { type CalendarDate, countDaysBetween, getDatePart } from '../calendar/calendar-date';
import type { PlannedNotification } from './notifications';

function replaceRelativeDay(
  notification: PlannedNotification,
  today: CalendarDate,
): PlannedNotification {
  if (!notification.data) return notification;
  const date = getDatePart(notification.data.occurrenceStart);
  const day =
    ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1] ??
    `${countDaysBetween(date, today)} days ago`;
  return { ...notification, body: notification.body.replace(/^(Today|Tomorrow)/, day) };
}

/**
 * What to display for `notifications` whose time has passed: the latest one of each record, with a
 * leading "Today" or "Tomorrow" corrected for `today`.
 */
export function prepareLateDelivery(
  notifications: readonly PlannedNotification[],
  today: CalendarDate,
): PlannedNotification[] {
  const latestByRecordId = new Map(
    [...notifications]
      .sort((first, second) => first.triggerMs - second.triggerMs)
      .map((notification) => [notification.data?.recordId, notification]),
  );
  return [...latestByRecordId.values()].map((notification) =>
    replaceRelativeDay(notification, today),
  );
}
