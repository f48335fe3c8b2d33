import { getNotificationCategory } from '@pet-records/domain/reminders/notification-actions';
import {
  parseReminderPayload,
  type PlannedNotification,
} from '@pet-records/domain/reminders/reminder-data';
import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';

/** Apple reserves the time-sensitive level for what happens now or within an hour. */
const MAX_TIME_SENSITIVE_OFFSET_MIN = 60;

export function toContent(
  { triggerMs, title, body, reminders }: PlannedNotification,
  isSilent = false,
): NotificationContentInput {
  // iOS holds any lower level back during a Focus, and for the scheduled summary.
  const isTimeSensitive = reminders.some(
    ({ offsetMin }) => offsetMin <= MAX_TIME_SENSITIVE_OFFSET_MIN,
  );
  const audibleLevel = isTimeSensitive ? 'timeSensitive' : 'active';
  const categoryIdentifier = getNotificationCategory(reminders);
  return {
    title,
    body,
    sound: !isSilent,
    interruptionLevel: isSilent ? 'passive' : audibleLevel,
    // iOS does not return the time of a date trigger.
    data: { reminders, triggerMs, ...(isSilent && { isSilent }) },
    ...(categoryIdentifier && { categoryIdentifier }),
  };
}

export function fromRequest({ identifier, content }: NotificationRequest): PlannedNotification {
  return {
    identifier,
    triggerMs: Number(content.data?.triggerMs),
    title: content.title ?? '',
    body: content.body ?? '',
    reminders: parseReminderPayload(content.data),
  };
}
