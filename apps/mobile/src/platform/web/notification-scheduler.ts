import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import type { PlannedNotification } from '@pet-records/domain/reminders/reminder-data';

import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../services/notification-scheduler';
import { createNotificationDisplay } from './notification-display';

const CAPACITY = 60;
/**
 * The clock is read again at least this often, because a timer does not advance while the computer
 * sleeps, and a delay above 2^31 - 1 ms (24.8 days) overflows and fires immediately.
 */
const MAX_TIMER_DELAY_MS = 30_000;
/** A hidden tab's timers run once a minute. After a longer delay, the store words the text again. */
const MAX_DELIVERY_DELAY_MS = 2 * MS_PER_MINUTE;

function readPermission(): NotificationPermission {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

/** The Notification API cannot schedule, so the page holds the pending list and one timer. */
export function createNotificationScheduler(): NotificationScheduler {
  const display = createNotificationDisplay();
  const pendingNotifications = new Map<string, PlannedNotification>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function deliverDueNotifications(): void {
    let timerDelayMs = MAX_TIMER_DELAY_MS;
    for (const notification of pendingNotifications.values()) {
      const remainingMs = notification.triggerMs - Date.now();
      if (remainingMs > 0) timerDelayMs = Math.min(timerDelayMs, remainingMs);
      else if (-remainingMs <= MAX_DELIVERY_DELAY_MS) {
        pendingNotifications.delete(notification.identifier);
        void display.displayNotification(notification);
      }
    }
    clearTimeout(timer);
    if (pendingNotifications.size > 0) timer = setTimeout(deliverDueNotifications, timerDelayMs);
  }

  return {
    ...display,
    capacity: CAPACITY,
    maxDeliveryDelayMs: MAX_DELIVERY_DELAY_MS,
    requiresOpenApp: true,
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      // Without a user gesture, browsers refuse the prompt or count it against the site.
      if (navigator.userActivation.isActive) await Notification.requestPermission();
    },
    listScheduledNotifications: () => Promise.resolve([...pendingNotifications.values()]),
    scheduleNotification(notification) {
      pendingNotifications.set(notification.identifier, notification);
      deliverDueNotifications();
      return Promise.resolve();
    },
    cancelNotification: (identifier) =>
      Promise.resolve(void pendingNotifications.delete(identifier)),
  };
}
