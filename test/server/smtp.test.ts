import { getTlsOptions } from '@pet-records/server/modules/auth/smtp-mailer';
import { afterAll, expect, it } from 'vitest';

import { startSmtpMailbox } from '../support/server/mailbox';
import { countStatuses, expectError, useTestServer } from './use-test-server';

let rejectionCode = null;
const mailbox = await startSmtpMailbox({
  onRcptTo: (_address, _session, callback) =>
    callback(
      rejectionCode && Object.assign(new Error('Rejected'), { responseCode: rejectionCode }),
    ),
});
const server = await useTestServer({ mailer: mailbox.mailer });
afterAll(() => mailbox.close());

const requestCode = (email) => server.request('POST', '/auth/request-code', { json: { email } });

it('answers 400 for a mailbox that does not exist', async () => {
  rejectionCode = 550;
  expectError(await requestCode('nobody@example.com'), 400, 'invalid_request');
});

it('answers 503 during a mail outage, which does not count against the address', async () => {
  const email = "o'neil+pets@example.com";
  rejectionCode = 451;
  expect(await countStatuses(5, () => requestCode(email))).toEqual({ 503: 5 });
  rejectionCode = null;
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
