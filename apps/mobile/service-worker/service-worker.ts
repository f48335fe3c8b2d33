/// <reference lib="webworker" />
import { registerNotificationClicks } from './notification-clicks';
import { registerPrecache } from './precache';

declare const self: ServiceWorkerGlobalScope;
// Both are defined by build-service-worker.ts.
declare const PRECACHE_ENTRIES: Parameters<typeof registerPrecache>[1];
declare const APP_PATH_SEGMENTS: string[];

/** Any other path can be one of the server's own pages. */
const appPathPattern = new RegExp(`^/(${APP_PATH_SEGMENTS.join('|')})?([/?]|$)`);

registerPrecache(self, PRECACHE_ENTRIES, appPathPattern);
registerNotificationClicks(self, appPathPattern);
