import type { NotificationClickMessage } from '../src/platform/web/notification-display';

/** Passes each press on a notification to the app, and opens the app first if it is closed. */
export function registerNotificationClicks(scope: ServiceWorkerGlobalScope): void {
  /** Of several tabs, only the one that holds the store's lock has the records. */
  async function findOpenApp(): Promise<WindowClient | undefined> {
    const { held } = await navigator.locks.query();
    const pages = await scope.clients.matchAll({ type: 'window', includeUncontrolled: true });
    return pages.find(({ id }) => held?.some(({ clientId }) => clientId === id));
  }

  async function deliverMessage(message: NotificationClickMessage): Promise<void> {
    const openApp = await findOpenApp();
    // A message, not a URL, so that neither a link nor the history can mark a dose.
    (openApp ?? (await scope.clients.openWindow('/upcoming')))?.postMessage(message);
    await openApp?.focus();
  }

  scope.addEventListener('notificationclick', (event) => {
    const { notification, action } = event;
    notification.close();
    event.waitUntil(
      deliverMessage({ payload: notification.data, action, pressedAtMs: Date.now() }),
    );
  });
}
