import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { prepareLateDelivery } from '@pet-records/domain/reminders/late-delivery';
import type {
  PlannedNotification,
  ReminderData,
} from '@pet-records/domain/reminders/notifications';

import type {
  ImmediateNotification,
  NotificationEvent,
  NotificationPermission,
  NotificationScheduler,
} from '../../services/notification-scheduler';
import { systemClock } from '../common/device';

const CAPACITY = 60;
/**
 * The clock is read again at least this often, because a timer does not advance while the computer
 * sleeps, and a delay above 2^31 - 1 ms (24.8 days) overflows and fires immediately.
 */
const MAX_TIMER_DELAY_MS = 30_000;

function readPermission(): NotificationPermission {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

/** The Notification API cannot schedule, so the page holds the pending list and one timer. */
export function createNotificationScheduler(): NotificationScheduler {
  const pendingNotifications = new Map<string, PlannedNotification>();
  const displayedReminders = new Map<Notification, ReminderData>();
  const listeners = new Set<(event: NotificationEvent) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitEvent(event: NotificationEvent): void {
    for (const listener of listeners) listener(event);
  }

  function displayNotification(notification: ImmediateNotification): void {
    const { title, body, data } = notification;
    try {
      const browserNotification = new Notification(title, {
        body,
        requireInteraction: data !== null,
      });
      if (data) displayedReminders.set(browserNotification, data);
      browserNotification.addEventListener('close', () =>
        displayedReminders.delete(browserNotification),
      );
      // Without permission the constructor succeeds, and this event follows.
      browserNotification.addEventListener('error', () =>
        emitEvent({ type: 'displayFailed', notification }),
      );
      browserNotification.addEventListener('click', () => {
        window.focus();
        browserNotification.close();
        emitEvent({ type: 'opened', data });
      });
    } catch {
      // The constructor is missing in Safari on iOS, and throws in Chrome on Android.
      emitEvent({ type: 'displayFailed', notification });
    }
  }

  function deliverDueNotifications(): void {
    const nowMs = Date.now();
    const { today } = createLocalTime(nowMs, systemClock.getTimeZone());
    const dueNotifications = [...pendingNotifications.values()].filter(
      ({ triggerMs }) => triggerMs <= nowMs,
    );
    for (const { identifier } of dueNotifications) pendingNotifications.delete(identifier);
    prepareLateDelivery(dueNotifications, today).forEach(displayNotification);
    restartTimer();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (pendingNotifications.size === 0) return;
    const nextTriggerMs = Math.min(
      ...[...pendingNotifications.values()].map(({ triggerMs }) => triggerMs),
    );
    const delayMs = Math.min(nextTriggerMs - Date.now(), MAX_TIMER_DELAY_MS);
    timer = setTimeout(deliverDueNotifications, Math.max(delayMs, 0));
  }

  return {
    capacity: CAPACITY,
    requiresOpenApp: true,
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      // Without a user gesture, browsers refuse the prompt or count it against the site.
      if (navigator.userActivation.isActive) await Notification.requestPermission();
    },
    listScheduledNotifications: () => Promise.resolve([...pendingNotifications.values()]),
    scheduleNotification(notification) {
      pendingNotifications.set(notification.identifier, notification);
      restartTimer();
      return Promise.resolve();
    },
    cancelNotification(identifier) {
      pendingNotifications.delete(identifier);
      restartTimer();
      return Promise.resolve();
    },
    displayNotification(notification) {
      displayNotification(notification);
      return Promise.resolve();
    },
    dismissNotifications(predicate) {
      for (const [browserNotification, data] of displayedReminders)
        if (predicate(data)) browserNotification.close();
      return Promise.resolve();
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
