import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The directories whose file names contain a hash of the content. */
const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

/**
 * Serves the app from the cache. A new release activates as soon as it is cached, and serves the
 * next page load. No open page is reloaded, and the files of its release stay until it is closed.
 */
export function registerPrecache(
  scope: ServiceWorkerGlobalScope,
  entries: PrecacheEntry[],
  appPathPattern: RegExp,
): void {
  const precache = new PrecacheController();
  precache.addToCacheList(entries);
  const serveAppShell = precache.createHandlerBoundToURL('/index.html');

  async function deleteEarlierReleases(navigation: FetchEvent): Promise<void> {
    // Resolves once the new page has replaced the previous one in its tab.
    await scope.clients.get(navigation.resultingClientId);
    const pages = await scope.clients.matchAll({ includeUncontrolled: true });
    const isOnlyPage = pages.length === 1 && pages[0]?.id === navigation.resultingClientId;
    // A later release writes to the same cache while it installs.
    const { installing, waiting } = scope.registration;
    if (isOnlyPage && !installing && !waiting) await precache.activate(navigation);
  }

  scope.addEventListener('install', (event) => {
    event.waitUntil(precache.install(event).then(() => scope.skipWaiting()));
  });
  // The first visit's page then works offline without a reload.
  scope.addEventListener('activate', (event) => event.waitUntil(scope.clients.claim()));

  registerRoute(new PrecacheRoute(precache, { directoryIndex: '', cleanURLs: false }));
  registerRoute(
    ({ sameOrigin, url }) => sameOrigin && HASHED_PATH_PATTERN.test(url.pathname),
    async ({ request }) => (await caches.match(request)) ?? fetch(request),
  );
  registerRoute(
    new NavigationRoute(
      (options) => {
        options.event.waitUntil(deleteEarlierReleases(options.event as FetchEvent));
        return serveAppShell(options);
      },
      { allowlist: [appPathPattern] },
    ),
  );
}
