import type { TableRow } from '@pet-records/domain/tables/tables';

import { createStore } from '../../apps/mobile/src/store/create-store';
import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { createFakeServices } from '../fakes/fake-services';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memory-storage';

/** Storage that holds `rows`, written by the app's own store, once `open` has resolved. */
export function createSeededStorage(rows: readonly TableRow[]): MemoryStorage {
  const storage = createMemoryStorage();
  const store = createStore(createFakeServices({ storage }));
  const seedPromise = store.dispatch(enqueueWrite(({ writeRows }) => writeRows(rows)));
  return { ...storage, openStorage: () => seedPromise };
}
