import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import * as v from 'valibot';

import { ApiError } from '../../http/api-error';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/**
 * Only the enhanced status 5.1.x means a bad address, and 5.1.7 and 5.1.8 mean the sender's. A
 * misconfigured relay also answers RCPT TO with a permanent error.
 */
const rejectedRecipientSchema = v.object({
  command: v.literal('RCPT TO'),
  response: v.pipe(v.string(), v.regex(/^5\d\d[ -]5\.1\.(?![78]\b)\d/)),
});

/** Traffic to a loopback host stays on the machine, and its certificate could not be verified. */
export function getTlsOptions(smtpUrl: string): { requireTLS: boolean; ignoreTLS: boolean } {
  const isLoopback = LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname);
  return { requireTLS: !isLoopback, ignoreTLS: isLoopback };
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  transportOptions: SMTPTransportOptions = {},
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...getTlsOptions(smtpUrl),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...transportOptions,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        // Nodemailer would parse a string `to` as a list of addresses.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (cause) {
        throw v.is(rejectedRecipientSchema, cause)
          ? new ApiError('invalid_request', 'email: The mail server rejected the address.', {
              cause,
            })
          : new ApiError('service_unavailable', 'The mail server is unavailable.', { cause });
      }
    },
  };
}
