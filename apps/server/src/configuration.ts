import { isIP } from 'node:net';
import path from 'node:path';

import * as v from 'valibot';

// No message includes the received value, which may be a secret.

function createUrlSchema(...schemes: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(scheme)),
      `must be a URL that starts with ${schemes.join(' or ')}`,
    ),
  );
}

function createListSchema(itemSchema: v.GenericSchema<string>): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.array(itemSchema),
  );
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const originSchema = v.pipe(
  v.string(),
  v.check(
    (text) => URL.canParse(text) && /^https?:\/\/[^/?#*]+\/?$/.test(text),
    'must be an origin with no path, such as https://pets.example.com',
  ),
  v.transform((text) => new URL(text).origin),
);

const PORT_MESSAGE = 'must be an integer in [0, 65535]';
const MIN_HMAC_KEY_LENGTH = 32;

/** The variables that `createServer` needs, whichever mailer and payment provider it is given. */
export const serverConfigurationSchema = v.object({
  DATABASE_URL: v.pipe(
    v.string(),
    v.regex(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://'),
  ),
  PUBLIC_URL: originSchema,
  MEDIA_DIRECTORY: v.pipe(
    v.string(),
    v.transform((directory) => path.resolve(directory)),
  ),
  CODE_HMAC_KEY: v.pipe(
    v.string(),
    v.minLength(MIN_HMAC_KEY_LENGTH, `must have at least ${MIN_HMAC_KEY_LENGTH} characters`),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65_535, PORT_MESSAGE),
    ),
    '3000',
  ),
  TRUST_PROXY: v.optional(
    v.message(
      v.union([
        v.pipe(
          v.picklist(['true', 'false']),
          v.transform((text) => text === 'true'),
        ),
        createListSchema(v.pipe(v.string(), v.check(isAddressRange))),
      ]),
      'must be true, false, or a list of IP addresses and CIDR ranges',
    ),
    'false',
  ),
  CORS_ORIGINS: v.optional(createListSchema(originSchema), ''),
});
export type ServerConfiguration = v.InferOutput<typeof serverConfigurationSchema>;

export const productionConfigurationSchema = v.object({
  ...serverConfigurationSchema.entries,
  SMTP_URL: v.pipe(
    createUrlSchema('smtp://', 'smtps://'),
    // Nodemailer reads transport options from the query, where they could disable TLS.
    v.excludes('?', 'must have no query string'),
  ),
  MAIL_FROM: v.pipe(v.string(), v.regex(/^.+@.+$/, 'must contain an email address')),
});

export const stripeConfigurationSchema = v.object({
  STRIPE_SECRET_KEY: v.string(),
  STRIPE_WEBHOOK_SECRET: v.string(),
  STRIPE_PRICE_MONTHLY: v.string(),
  STRIPE_PRICE_SIX_MONTHLY: v.string(),
  STRIPE_PRICE_YEARLY: v.string(),
});
export type StripeConfiguration = v.InferOutput<typeof stripeConfigurationSchema>;

export function hasStripeVariable(environment: NodeJS.Dict<string>): boolean {
  return Object.keys(stripeConfigurationSchema.entries).some((name) => environment[name]);
}

/** Throws an error that names every missing or invalid variable. An empty one counts as missing. */
export function parseEnvironment<Configuration>(
  schema: v.GenericSchema<unknown, Configuration>,
  environment: NodeJS.Dict<string>,
): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;
  const messages = result.issues.map(
    (issue) =>
      `${String(issue.path?.[0].key)} ${issue.input === undefined ? 'is required' : issue.message}`,
  );
  throw new Error(`Invalid configuration: ${messages.join('; ')}`);
}
