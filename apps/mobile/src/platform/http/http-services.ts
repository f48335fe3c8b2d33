import type { AccountServices } from '../../services/account-services';
import { createApiClient } from './api-client';
import { createBilling, type ShowPage } from './billing';
import { createHttpClient, type HttpClientOptions } from './http-client';

/** Imports no platform module, so it also runs in Node. */
export function createHttpServices({
  showPage,
  ...clientOptions
}: HttpClientOptions & { showPage: ShowPage }): Omit<AccountServices, 'network'> {
  const sendRequest = createHttpClient(clientOptions);
  return {
    api: createApiClient(sendRequest),
    billing: createBilling(sendRequest, showPage),
    tokenStorage: clientOptions.tokenStorage,
  };
}
