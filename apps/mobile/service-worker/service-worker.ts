/// <reference lib="webworker" />
import { registerNotificationClicks } from './notification-clicks';
import { registerPrecache } from './precache';

declare const self: ServiceWorkerGlobalScope;
// Both are defined by build-service-worker.ts.
declare const PRECACHE_ENTRIES: Parameters<typeof registerPrecache>[1];
declare const APP_PATH_SEGMENTS: string[];

registerPrecache(self, PRECACHE_ENTRIES, APP_PATH_SEGMENTS);
registerNotificationClicks(self);
