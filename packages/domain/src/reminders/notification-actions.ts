import type { ReminderData } from './reminder-data';

export const SNOOZE_MINUTES = 15;

/** One tap marks one dose only: a notification that several doses share opens them instead. */
export const ACTIONS_BY_CATEGORY = {
  // Chromium shows only the first two.
  dose: ['done', 'snooze', 'skipped'],
  reminder: ['snooze'],
} as const;

type NotificationCategory = keyof typeof ACTIONS_BY_CATEGORY;
export type NotificationAction = (typeof ACTIONS_BY_CATEGORY)[NotificationCategory][number];

/** `null` for a notification that has no buttons. */
export function getNotificationCategory(
  reminders: readonly ReminderData[],
): NotificationCategory | null {
  if (reminders.length === 0) return null;
  return reminders.length === 1 && reminders[0]?.subjectType === 'dose' ? 'dose' : 'reminder';
}

export function findNotificationAction(identifier: string): NotificationAction | undefined {
  return ACTIONS_BY_CATEGORY.dose.find((action) => action === identifier);
}
