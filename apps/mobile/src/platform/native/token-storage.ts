import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStorage } from '../../services/account-services';

const TOKEN_KEY = 'session-token';
/** Readable by a background task while the phone is locked, and never copied to another phone. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(): TokenStorage {
  // Every request needs the token, and each read of the secure store decrypts it.
  let cachedToken: string | null = null;
  return {
    readToken: async () => (cachedToken ??= await getItemAsync(TOKEN_KEY, OPTIONS)),
    async writeToken(token) {
      await setItemAsync(TOKEN_KEY, token, OPTIONS);
      cachedToken = token;
    },
    async clearToken() {
      await deleteItemAsync(TOKEN_KEY, OPTIONS);
      cachedToken = null;
    },
  };
}
