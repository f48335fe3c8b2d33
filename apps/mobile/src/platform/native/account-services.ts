import NetInfo from '@react-native-community/netinfo';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';

import type { AccountServices, NetworkMonitor } from '../../services/account-services';
import { PageBlockedError } from '../../services/billing';
import type { ShowPage } from '../http/billing';
import { createHttpServices } from '../http/http-services';
import { createTokenStorage } from './token-storage';

/**
 * On Android `openBrowserAsync` resolves as soon as the page opens, and an auth session is the same
 * custom tab that resolves on return. On iOS an auth session would show a sign-in prompt.
 */
const showPage: ShowPage = async (loadUrl) => {
  const openPage = Platform.OS === 'android' ? openAuthSessionAsync : openBrowserAsync;
  await openPage(await loadUrl()).catch((cause: unknown) => {
    throw new PageBlockedError('No browser opened the page', { cause });
  });
};

const network: NetworkMonitor = {
  addConnectivityListener(listener) {
    // The reachability probe would contact a third party every minute.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
  addActivityListener(listener) {
    AppState.addEventListener('change', (status) => listener(status === 'active'));
    listener(AppState.currentState === 'active');
  },
};

export function createAccountServices(): AccountServices {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? null;
  const tokenStorage = createTokenStorage();
  return { ...createHttpServices({ baseUrl, fetch, tokenStorage, showPage }), network };
}
