import { createStore, entries, getMany, promisifyRequest } from 'idb-keyval';

import type { KeyValueStorage } from '../../services/key-value-storage';

const DATABASE_NAME = 'pet-records';

/** Resolves when this tab holds the lock, which the browser releases when the tab closes. */
function acquireLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks
      .request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdLock();
        onBlocked();
        return navigator.locks.request(DATABASE_NAME, holdLock);
      })
      .catch(reject);
  });
}

export function createKeyValueStorage(): KeyValueStorage {
  const objectStore = createStore(DATABASE_NAME, 'entries');
  let lockRequest: Promise<void> | undefined;

  /** An implicit commit starts only after the main thread has received each request's result. */
  function commitRequests(sendRequests: (store: IDBObjectStore) => void): Promise<void> {
    return objectStore('readwrite', (store) => {
      sendRequests(store);
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  return {
    async openStorage(onBlocked) {
      await (lockRequest ??= acquireLock(onBlocked));
      // Not awaited: a browser may ask the user, and the app works with either answer.
      void navigator.storage.persist();
    },
    async readEntries(keys) {
      if (!keys) return new Map(await entries<string, string>(objectStore));
      const values = await getMany<string | undefined>(keys, objectStore);
      return new Map(keys.map((key, index) => [key, values[index] ?? null]));
    },
    writeEntry: (key, value) => commitRequests((store) => store.put(value, key)),
    removeEntries: (keys) => commitRequests((store) => keys.forEach((key) => store.delete(key))),
  };
}
