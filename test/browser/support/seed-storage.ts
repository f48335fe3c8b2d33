import type { Page } from '@playwright/test';

/** Writes storage entries to IndexedDB from a blank page on the app's origin. */
export async function seedStorage(page: Page, entries: Iterable<[string, string]>) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    (entries) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('pet-records');
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          for (const [key, value] of entries) transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [...entries],
  );
}
