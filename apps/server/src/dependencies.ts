import type { FastifyLoggerOptions } from 'fastify';

import type { Clock } from './clock';
import type { ServerConfiguration } from './configuration';
import type { AccountListener } from './database/account-listener';
import type { Database } from './database/database';
import type { Mailer } from './modules/auth/mailer';
import type { TokenLoader } from './modules/auth/token-loader';
import type { PaymentProvider } from './modules/billing/payment-provider';
import type { MediaStorage } from './modules/media/media-storage';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  configuration: ServerConfiguration;
  clock: Clock;
  mailer: Mailer;
  /** With `null`, the server sells nothing. */
  paymentProvider: PaymentProvider | null;
  /** With `null`, the server serves only the API. */
  webExportDirectory: string | null;
  logOptions: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

/** What `createServer` passes to its modules. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  accountListener: AccountListener;
  mediaStorage: MediaStorage;
  loadToken: TokenLoader;
}
