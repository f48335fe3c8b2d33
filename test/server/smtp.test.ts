import { getTlsOptions } from '@pet-records/server/modules/auth/smtp-mailer';
import { afterAll, expect, it } from 'vitest';

import { startSmtpMailbox } from '../support/server/mailbox';
import { countStatuses, expectError, useTestServer } from './use-test-server';

let rejection = null;
const mailbox = await startSmtpMailbox({
  onRcptTo: (_address, _session, callback) =>
    callback(
      rejection &&
        Object.assign(new Error(rejection.slice(4)), { responseCode: parseInt(rejection) }),
    ),
});
const server = await useTestServer({ mailer: mailbox.mailer });
afterAll(() => mailbox.close());

const requestCode = (email) => server.request('POST', '/auth/request-code', { json: { email } });

it.each([
  ['550 5.1.1 User unknown', 400, 'invalid_request'],
  ['556 5.1.10 Recipient address has null MX', 400, 'invalid_request'],
  ['554 5.7.1 Relay access denied', 503, 'service_unavailable'],
  ['530 5.7.0 Authentication required', 503, 'service_unavailable'],
  ['553 5.1.8 Sender address rejected: Domain not found', 503, 'service_unavailable'],
  ['550 Relay not permitted from 10.5.1.1', 503, 'service_unavailable'],
])('answers the reply "%s" to RCPT TO with %i', async (reply, status, code) => {
  rejection = reply;
  expectError(await requestCode('nobody@example.com'), status, code);
});

it('answers 503 during a mail outage, which does not count against the address', async () => {
  const email = "o'neil+pets@example.com";
  rejection = '451 4.3.0 Try again later';
  expect(await countStatuses(5, () => requestCode(email))).toEqual({ 503: 5 });
  rejection = null;
  expect((await requestCode(email)).status).toBe(204);
  expect(mailbox.messages).toEqual([
    {
      to: email,
      subject: 'Your Pet Record Manager sign-in code',
      text: expect.stringMatching(/^Your sign-in code is \d{6}\n/),
    },
  ]);
});

it.each([
  ['smtp://127.0.0.1:25', false],
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
  ['smtp://user:password@mail.example.com:587', true],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://localhost@mail.example.com', true],
])('for %s, sets requireTLS to %s', (smtpUrl, expected) => {
  expect(getTlsOptions(smtpUrl)).toEqual({ requireTLS: expected, ignoreTLS: !expected });
});
