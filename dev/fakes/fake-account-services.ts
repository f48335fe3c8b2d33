import type {
  AccountServices,
  NetworkMonitor,
  TokenStorage,
} from '../../apps/mobile/src/services/account-services';
import { createFakeApiClient } from './fake-api-client';
import { createFakeBilling, type FakeBilling } from './fake-billing';

interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected: (isConnected: boolean) => void;
  /** Starts inactive, so that only a test of live sync has a waiting pull. */
  setActive: (isActive: boolean) => void;
}

interface FakeAccountServices extends AccountServices {
  billing: FakeBilling;
  network: FakeNetworkMonitor;
}

function createFakeNetworkMonitor(): FakeNetworkMonitor {
  let isConnected = true;
  let connectivityListener: ((isConnected: boolean) => void) | undefined;
  let isActive = false;
  let activityListener: ((isActive: boolean) => void) | undefined;
  return {
    // A restarted store replaces the listener of the store before it.
    addConnectivityListener(listener) {
      connectivityListener = listener;
      listener(isConnected);
    },
    addActivityListener(listener) {
      activityListener = listener;
      listener(isActive);
    },
    setActive(value) {
      isActive = value;
      activityListener?.(value);
    },
    setConnected(value) {
      isConnected = value;
      connectivityListener?.(value);
    },
  };
}

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: () => Promise.resolve(storedToken),
    writeToken: (token) => Promise.resolve(void (storedToken = token)),
    clearToken: () => Promise.resolve(void (storedToken = null)),
  };
}

/** Needs no server and no network. A purchased period starts at `getEpochMs()`. */
export function createFakeAccountServices(getEpochMs = () => Date.now()): FakeAccountServices {
  return {
    api: createFakeApiClient(getEpochMs),
    billing: createFakeBilling(getEpochMs),
    network: createFakeNetworkMonitor(),
    tokenStorage: createMemoryTokenStorage(),
  };
}
