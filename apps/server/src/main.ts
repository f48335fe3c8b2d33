import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { systemClock } from './clock';
import {
  hasStripeVariable,
  parseEnvironment,
  productionConfigurationSchema,
  stripeConfigurationSchema,
} from './configuration';
import { createServer } from './create-server';
import { exitWithError, startListening } from './lifecycle';
import { createSmtpMailer } from './modules/auth/smtp-mailer';
import { createStripeProvider } from './modules/billing/stripe/stripe-provider';

const WEB_EXPORT_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const configuration = parseEnvironment(productionConfigurationSchema, process.env);
  const server = await createServer({
    configuration,
    clock: systemClock,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    paymentProvider: hasStripeVariable(process.env)
      ? createStripeProvider(parseEnvironment(stripeConfigurationSchema, process.env), systemClock)
      : null,
    webExportDirectory: existsSync(WEB_EXPORT_DIRECTORY) ? WEB_EXPORT_DIRECTORY : null,
    logOptions: { level: 'info' },
  });
  await startListening(server, configuration);
} catch (error) {
  exitWithError(error);
}
