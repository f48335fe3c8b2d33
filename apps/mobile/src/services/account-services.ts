import type { Billing } from './billing';

/** The services that talk to the server. */
export interface AccountServices {
  billing?: Billing;
}
