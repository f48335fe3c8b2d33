import type { AccountServices } from '../../services/account-services';
import { createApiClient } from './api-client';
import { createBilling, type ShowPage } from './billing';
import { createHttpClient, type HttpClientOptions } from './http-client';

/** Imports no platform module, so it also runs in Node. */
export function createHttpServices({
  showPage,
  ...clientOptions
}: HttpClientOptions & { showPage: ShowPage }): Omit<AccountServices, 'network'> {
  let language = 'en';
  const sendRequest = createHttpClient(clientOptions, () => language);
  return {
    api: { ...createApiClient(sendRequest), setLanguage: (value) => void (language = value) },
    billing: createBilling(sendRequest, showPage),
    tokenStorage: clientOptions.tokenStorage,
  };
}
