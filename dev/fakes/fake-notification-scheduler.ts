import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import type { PlannedNotification } from '@pet-records/domain/reminders/reminder-data';

import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../apps/mobile/src/services/notification-scheduler';

/** Holds notifications and never delivers them. */
interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  pending: Map<string, PlannedNotification>;
  /** The task that the most recently started store registered. */
  runBackgroundTask?: () => Promise<void>;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const pending = new Map<string, PlannedNotification>();
  const scheduler: FakeNotificationScheduler = {
    capacity: 60,
    maxDeliveryDelayMs: MS_PER_HOUR,
    requiresOpenApp: false,
    permission: 'granted',
    pending,
    registerLabels: () => Promise.resolve(),
    getPermission: () => Promise.resolve(scheduler.permission),
    requestPermission: () => Promise.resolve(void (scheduler.permission = 'granted')),
    listScheduledNotifications: () => Promise.resolve([...pending.values()]),
    scheduleNotification: (item) => Promise.resolve(void pending.set(item.identifier, item)),
    cancelNotification: (identifier) => Promise.resolve(void pending.delete(identifier)),
    listDisplayedNotifications: () => Promise.resolve([]),
    displayNotification: () => Promise.resolve(),
    dismissNotification: () => Promise.resolve(),
    setListener: () => () => undefined,
    registerBackgroundTask: (task) => Promise.resolve(void (scheduler.runBackgroundTask = task)),
  };
  return scheduler;
}
