import { TABLE_NAMES } from '@pet-records/domain/tables/tables';

import { createHttpServices } from '../../apps/mobile/src/platform/http/http-services';
import { signIn } from '../../apps/mobile/src/store/account/sign-in';
import { selectPendingCount } from '../../apps/mobile/src/store/sync/pending-rows';
import { cancelSync } from '../../apps/mobile/src/store/sync/sync-control';
import { forceSync } from '../../apps/mobile/src/store/sync/sync-scheduler';
import { selectSyncStatus } from '../../apps/mobile/src/store/sync/sync-selectors';
import { listStoredRows, selectRow } from '../../apps/mobile/src/store/tables/row-selectors';
import { createFakeAccountServices } from '../../dev/fakes/fake-account-services';
import { launchStore } from './store';

/**
 * Starts the app's real store and HTTP client against `server`, which needs `url` and
 * `getLatestCode`. Other options are those of `launchStore`.
 *
 * Unless `isConnected` is set, the device's network monitor reports no connection, so it syncs only
 * when `sync` is called. Under `node --jitless`, which has no global `fetch`, pass one.
 */
export async function startDevice(server, options = {}) {
  const {
    fetch = globalThis.fetch,
    isConnected = false,
    timeoutMs,
    showPage,
    ...storeOptions
  } = options;
  const { network, tokenStorage } = createFakeAccountServices();
  network.setConnected(isConnected);
  const interceptors = [];
  const requests = [];

  function interceptFetch(url, init) {
    const request = `${init.method} ${new URL(url).pathname}`;
    requests.push(request);
    const sendRequest = () => fetch(url, init);
    const interceptor = interceptors.find(
      ({ prefix, count }) => count && request.startsWith(prefix),
    );
    if (!interceptor) return sendRequest();
    interceptor.count -= 1;
    return interceptor.handleRequest(sendRequest, init);
  }

  const httpOptions = { baseUrl: server.url, tokenStorage, timeoutMs, showPage };
  const { store, services } = await launchStore({
    ...createHttpServices({ ...httpOptions, fetch: interceptFetch }),
    network,
    ...storeOptions,
  });

  const device = {
    store,
    services,
    /** Each is a method and a path, as in "GET /sync/pull". */
    requests,
    dispatch: (action) => device.store.dispatch(action),
    getState: () => device.store.getState(),
    getPendingCount: () => selectPendingCount(device.getState()),
    getSyncStatus: () => selectSyncStatus(device.getState()),
    /** `undefined` if the row is absent or deleted. */
    getRow: (table, reference) => selectRow(device.getState(), table, reference),
    /** Includes tombstones. */
    getRowsById: () =>
      Object.fromEntries(
        TABLE_NAMES.flatMap((table) => listStoredRows(device.getState(), table)).map(({ row }) => [
          row.id,
          row,
        ]),
      ),
    /** Passes the next `count` requests that start with `prefix` to `handleRequest(send, init)`. */
    interceptRequests(prefix, handleRequest, count = 1) {
      const interceptor = { prefix, handleRequest, count };
      interceptors.push(interceptor);
      return () => void (interceptor.count = 0);
    },
    async signIn(email, chooseAccountChange = async () => 'copy') {
      await services.api.requestCode(email);
      const code = await server.getLatestCode(email);
      return device.dispatch(signIn(email, code, chooseAccountChange));
    },
    /** Runs one cycle and resolves to its failure, or `null`. */
    async trySync() {
      await device.dispatch(forceSync());
      return device.getState().sync.failure;
    },
    async sync() {
      const failure = await device.trySync();
      const status = device.getSyncStatus();
      if (failure || status === 'off') throw new Error(`Sync is ${status}, failure: ${failure}`);
    },
    stop: () => device.dispatch(cancelSync()),
    async restart() {
      device.stop();
      device.store = (await launchStore(services)).store;
    },
  };
  return device;
}
