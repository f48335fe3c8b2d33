import type { AccountServices } from '../../services/account-services';

export function createAccountServices(): AccountServices {
  return {};
}
