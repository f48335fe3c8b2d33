import { createStore, del, get, set } from 'idb-keyval';

import type {
  AccountServices,
  NetworkMonitor,
  TokenStorage,
} from '../../services/account-services';
import { createHttpServices } from '../http/http-services';
import { showPage } from './show-page';

const TOKEN_KEY = 'token';

function createTokenStorage(): TokenStorage {
  const objectStore = createStore('pet-records-session', 'entries');
  return {
    readToken: async () => (await get<string>(TOKEN_KEY, objectStore)) ?? null,
    writeToken: (token) => set(TOKEN_KEY, token, objectStore),
    clearToken: () => del(TOKEN_KEY, objectStore),
  };
}

/** netinfo listens to `navigator.connection` where it exists, and then misses these events. */
const network: NetworkMonitor = {
  addConnectivityListener(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
    listener(navigator.onLine);
  },
  // A hidden tab still shows reminders, so it must learn of the doses that others give.
  addActivityListener: (listener) => listener(true),
};

export function createAccountServices(): AccountServices {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
  const tokenStorage = createTokenStorage();
  return { ...createHttpServices({ baseUrl, fetch, tokenStorage, showPage }), network };
}
