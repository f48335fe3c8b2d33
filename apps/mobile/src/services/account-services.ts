import type { ApiClient } from './api-client';
import type { Billing } from './billing';

/** Holds the session token apart from the records, so that no backup contains it. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. An unknown state counts as connected. */
  addConnectivityListener: (listener: (isConnected: boolean) => void) => void;
  /** Reports whether the app may hold a request open, now and after each change. */
  addActivityListener: (listener: (isActive: boolean) => void) => void;
}

/** The services that talk to the server. */
export interface AccountServices {
  api: ApiClient;
  billing: Billing;
  network: NetworkMonitor;
  tokenStorage: TokenStorage;
}
