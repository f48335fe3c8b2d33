import { Workbox } from 'workbox-window';

import { addForegroundListener } from '../common/device';

/** Caches the app for use offline, and looks for a new release on each return to it. */
export function registerServiceWorker(): void {
  // Only `npm run build` creates the worker, and a cache would hide edits during development.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  new Workbox('/service-worker.js').register().then(
    // A check fails whenever the device is offline.
    (registration) =>
      addForegroundListener(() => void registration?.update().catch(() => undefined)),
    (error: unknown) => console.warn('Registering the service worker failed', error),
  );
}
