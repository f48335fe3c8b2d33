import { systemClock } from '@pet-records/server/clock';
import { parseEnvironment, serverConfigurationSchema } from '@pet-records/server/configuration';
import { createServer } from '@pet-records/server/create-server';
import { exitWithError, getErrorMessage, startListening } from '@pet-records/server/lifecycle';

import { createDatabaseIfMissing } from './databases';
import { loadDevEnvironment } from './environment';
import { createFakePaymentProvider } from './fake-payment-provider';
import { createTerminalMailer } from './terminal-mailer';

try {
  const configuration = parseEnvironment(serverConfigurationSchema, loadDevEnvironment());
  await createDatabaseIfMissing(configuration.DATABASE_URL).catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${getErrorMessage(cause)}), so sign-in and sync are off. ` +
        'Start PostgreSQL or set DATABASE_URL, then run `npm run dev:server`.',
    );
  });

  const mailer = createTerminalMailer();
  const paymentProvider = await createFakePaymentProvider(configuration, systemClock);
  const server = await createServer({
    configuration,
    clock: systemClock,
    mailer,
    paymentProvider,
    webExportDirectory: null,
    logOptions: { level: 'warn' },
  });
  mailer.registerRoutes(server);
  await paymentProvider.registerRoutes(server);
  await startListening(server, configuration);
  console.log(
    `Dev server listening at ${configuration.PUBLIC_URL}. Sign-in codes are printed here.`,
  );
} catch (error) {
  exitWithError(error);
}
