import type { NotificationClickMessage } from '../src/platform/web/notification-display';

const REPLY_TIMEOUT_MS = 500;

/** Resolves only if `page` has the records open, which one tab at a time does. */
function waitForReply(page: WindowClient): Promise<WindowClient> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(page);
    page.postMessage(null, [port2]);
  });
}

/** Passes each press on a notification to the app, and opens the app first if it is closed. */
export function registerNotificationClicks(
  scope: ServiceWorkerGlobalScope,
  appPathPattern: RegExp,
): void {
  async function findOpenApp(): Promise<WindowClient | undefined> {
    const windows = await scope.clients.matchAll({ type: 'window', includeUncontrolled: true });
    const pages = windows.filter(({ url }) => appPathPattern.test(new URL(url).pathname));
    return Promise.race([
      ...pages.map(waitForReply),
      // A page that is frozen or still loading does not reply. The first was focused last.
      new Promise<WindowClient | undefined>((resolve) =>
        setTimeout(resolve, REPLY_TIMEOUT_MS, pages[0]),
      ),
    ]);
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
