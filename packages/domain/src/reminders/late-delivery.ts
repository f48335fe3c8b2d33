import { type CalendarDate, getDatePart } from '../calendar/calendar-date';
import { formatRelativeDay, getAdjacentDayName } from '../care/day-text';
import type { PlannedNotification } from './notifications';

function replaceRelativeDay(
  notification: PlannedNotification,
  today: CalendarDate,
): PlannedNotification {
  if (!notification.data) return notification;
  const date = getDatePart(notification.data.occurrenceStart);
  const day = getAdjacentDayName(date, today) ?? formatRelativeDay(date, today);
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
