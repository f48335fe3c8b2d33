import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { createAccountServices } from '../../apps/mobile/src/platform/native/account-services';
import { PageBlockedError } from '../../apps/mobile/src/services/billing';
import { signIn } from '../../apps/mobile/src/store/account/sign-in';
import { signOut } from '../../apps/mobile/src/store/account/sign-out';
import { purchasePlan } from '../../apps/mobile/src/store/entitlement/billing-thunks';
import { launchStore } from '../support/store';

// Only the native modules are replaced, so the libraries' own JavaScript runs.

const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

const mockOpenBrowser = jest.fn();
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openBrowserAsync: (url) => mockOpenBrowser(url),
}));

jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}));

const TOKEN = 'secret-token';
const SESSION = { userId: '43539076-a318-4abb-8a74-3ae4ce95447a', email: 'sam@example.com' };
const CHECKOUT_URL = 'https://checkout.test/1';

let responseBodies;
beforeEach(() => {
  jest.useFakeTimers();
  mockKeychain.clear();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  const status = { productId: null, expiresAt: null, active: false, willRenew: false };
  responseBodies = {
    '/auth/verify': { ...SESSION, token: TOKEN },
    '/auth/session': SESSION,
    '/billing/subscription': status,
    '/billing/restore': status,
    '/billing/checkout': { url: CHECKOUT_URL },
  };
  globalThis.fetch = jest.fn(async (url) => ({
    ok: true,
    headers: new Map([['content-length', '0']]),
    json: async () => responseBodies[url.replace('https://api.test', '')],
  }));
});

async function launchApp(previousServices = {}) {
  const app = await launchStore({ ...previousServices, ...createAccountServices() });
  await jest.advanceTimersByTimeAsync(100);
  return app;
}

async function launchSignedIn() {
  const app = await launchApp();
  await app.store.dispatch(signIn(SESSION.email, '123456'));
  return app;
}

/** Returns a function that closes the page. Android's module resolves as soon as the page opens. */
function simulateBrowser() {
  if (Platform.OS === 'ios') {
    let resolveOpening;
    mockOpenBrowser.mockReturnValue(new Promise((resolve) => (resolveOpening = resolve)));
    return () => resolveOpening({ type: 'cancel' });
  }
  mockOpenBrowser.mockResolvedValue({ type: 'opened' });
  const subscription = { remove() {} };
  jest.spyOn(Linking, 'addEventListener').mockReturnValue(subscription);
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  return () => ['background', 'active'].forEach((state) => addListener.mock.lastCall[1](state));
}

it('keeps the token only in the secure store, across a restart and until sign-out', async () => {
  const { services } = await launchSignedIn();
  expect([...mockKeychain.values()]).toEqual([
    { value: TOKEN, keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
  ]);
  expect([...services.storage.entries.values()].join()).not.toContain(TOKEN);

  fetch.mockClear();
  const { store } = await launchApp(services);
  expect(fetch.mock.lastCall[1].headers).toEqual({
    'accept-language': 'en',
    authorization: `Bearer ${TOKEN}`,
  });
  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(100);
  expect(fetch.mock.lastCall[0]).toBe('https://api.test/auth/signout');
  expect(mockKeychain.size).toBe(0);
});

it('clears a token that outlived an uninstall', async () => {
  await launchSignedIn();
  await launchApp();
  expect(mockKeychain.size).toBe(0);
});

it('reads the outcome of a checkout only after the user has left its page', async () => {
  const { store } = await launchSignedIn();
  const closePage = simulateBrowser();
  const purchase = store.dispatch(purchasePlan('yearly'));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(mockOpenBrowser).toHaveBeenLastCalledWith(CHECKOUT_URL);

  const expiresAt = '2028-01-07T09:00:00.000Z';
  responseBodies['/billing/restore'] = {
    productId: 'yearly',
    expiresAt,
    active: true,
    willRenew: true,
  };
  closePage();
  expect(await purchase).toBe(true);
});

it('reports a phone on which no browser opens the checkout', async () => {
  const { store } = await launchSignedIn();
  simulateBrowser();
  mockOpenBrowser.mockRejectedValue(new Error('No matching browser activity found'));
  await expect(store.dispatch(purchasePlan('yearly'))).rejects.toThrow(PageBlockedError);
});

it('counts an unknown connection as online, and contacts no third party to probe it', async () => {
  const { store } = await launchApp();
  for (const [isConnected, expected] of [
    [false, false],
    [null, true],
    [true, true],
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'other', isConnected });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(store.getState().sync.isConnected).toBe(expected);
  }
  expect(fetch).not.toHaveBeenCalled();
});

it('allows a waiting pull only in the foreground', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const { store } = await launchApp();
  for (const status of ['active', 'background']) {
    addListener.mock.lastCall[1](status);
    expect(store.getState().sync.isActive).toBe(status === 'active');
  }
});
