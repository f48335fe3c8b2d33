import type { AccountServices } from '../../apps/mobile/src/services/account-services';

export type FakeAccountServices = AccountServices;

export function createFakeAccountServices(): FakeAccountServices {
  return {};
}
