import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';
import {
  ACTIONS_BY_CATEGORY,
  findNotificationAction,
  getNotificationCategory,
} from '@pet-records/domain/reminders/notification-actions';
import {
  parseReminderPayload,
  type PlannedNotification,
} from '@pet-records/domain/reminders/reminder-data';
import pLimit from 'p-limit';

import type {
  NotificationEvent,
  NotificationScheduler,
} from '../../services/notification-scheduler';
import { createEventBuffer } from '../common/event-buffer';

/** What the service worker posts to the page when a notification is pressed. */
export interface NotificationClickMessage {
  payload: unknown;
  action: string;
  pressedAtMs: number;
}

type NotificationDisplay = Pick<
  NotificationScheduler,
  | 'registerLabels'
  | 'listDisplayedNotifications'
  | 'displayNotification'
  | 'dismissNotification'
  | 'setListener'
>;

/** `undefined` in development, and on a first visit until the app has been cached. */
async function findActiveRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  if (!('serviceWorker' in navigator && 'Notification' in window)) return undefined;
  const registration = await navigator.serviceWorker.getRegistration();
  return registration?.active ? registration : undefined;
}

function toPlannedNotification({ tag, title, body, data }: Notification): PlannedNotification {
  const { triggerMs } = data as Pick<PlannedNotification, 'triggerMs'>;
  return { identifier: tag, triggerMs, title, body, reminders: parseReminderPayload(data) };
}

/** Only a service worker's notifications have buttons, outlive the page and show on phones. */
export function createNotificationDisplay(): NotificationDisplay {
  const { emitEvent, hasListener, setListener } = createEventBuffer<NotificationEvent>();
  const pageNotifications = new Map<string, Notification>();
  const inAppNotifications = new Map<string, PlannedNotification>();
  // Chromium can lose track of a notification if it is asked for the list while showing it.
  const runExclusively = pLimit(1);
  let formatMessage: MessageFormatter;

  function emitResponse({ payload, action, pressedAtMs }: NotificationClickMessage): void {
    const reminders = parseReminderPayload(payload);
    emitEvent({ type: 'response', reminders, action: findNotificationAction(action), pressedAtMs });
  }

  function emitInAppNotifications(): void {
    emitEvent({ type: 'inAppNotifications', notifications: [...inAppNotifications.values()] });
  }

  function displayInApp(notification: PlannedNotification): void {
    inAppNotifications.set(notification.identifier, notification);
    emitInAppNotifications();
  }

  async function listBrowserNotifications(): Promise<Notification[]> {
    const registration = await findActiveRegistration();
    return [
      ...pageNotifications.values(),
      ...((await runExclusively(() => registration?.getNotifications())) ?? []),
    ];
  }

  function displayFromPage(notification: PlannedNotification, options: NotificationOptions): void {
    const { identifier, title } = notification;
    const pageNotification = new Notification(title, options);
    pageNotifications.set(identifier, pageNotification);
    pageNotification.addEventListener('close', () => pageNotifications.delete(identifier));
    // Without permission the constructor succeeds, and this event follows.
    pageNotification.addEventListener('error', () => {
      pageNotifications.delete(identifier);
      displayInApp(notification);
    });
    pageNotification.addEventListener('click', () => {
      window.focus();
      pageNotification.close();
      emitResponse({ payload: notification, action: '', pressedAtMs: Date.now() });
    });
  }

  if ('serviceWorker' in navigator) {
    navigator.serviceWorker.onmessage = ({ data, ports: [replyPort] }) => {
      // A message with a port asks which tab has the records open.
      if (!replyPort) emitResponse(data as NotificationClickMessage);
      else if (hasListener()) replyPort.postMessage(null);
    };
  }

  return {
    registerLabels: (messageFormatter) => Promise.resolve(void (formatMessage = messageFormatter)),
    listDisplayedNotifications: async () => [
      ...(await listBrowserNotifications()).map(toPlannedNotification),
      ...inAppNotifications.values(),
    ],
    async displayNotification(notification, displayOptions) {
      const { identifier, triggerMs, title, body, reminders } = notification;
      const category = getNotificationCategory(reminders);
      const options = {
        body,
        tag: identifier,
        icon: '/icons/icon-192.png',
        badge: '/icons/badge.png',
        data: { reminders, triggerMs },
        silent: displayOptions?.isSilent,
        renotify: !displayOptions?.isSilent,
        requireInteraction: category !== null,
      };
      const actions = (category ? ACTIONS_BY_CATEGORY[category] : []).map((action) => ({
        action,
        title: formatMessage(`reminders.action.${action}`),
      }));
      try {
        const registration = await findActiveRegistration();
        const workerOptions = { ...options, actions };
        if (registration)
          await runExclusively(() => registration.showNotification(title, workerOptions));
        else displayFromPage(notification, options);
      } catch {
        // The permission is missing, or a phone's browser has no usable constructor.
        displayInApp(notification);
      }
    },
    async dismissNotification(identifier) {
      if (inAppNotifications.delete(identifier)) emitInAppNotifications();
      for (const item of await listBrowserNotifications())
        if (item.tag === identifier) item.close();
    },
    setListener,
  };
}
