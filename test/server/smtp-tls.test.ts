import { generateKeyPairSync } from 'node:crypto';
import { connect } from 'node:net';

import { createSmtpMailer } from '@pet-records/server/modules/auth/smtp-mailer';
import forge from 'node-forge';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startSmtpMailbox } from '../support/server/mailbox';

const HOST_NAME = 'mail.example.test';
const MESSAGE = { to: 'owner@example.com', subject: 'Code', text: '123456' };
const UNAVAILABLE = { code: 'service_unavailable' };

function createSelfSignedCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: HOST_NAME }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notBefore = new Date(Date.now() - 3_600_000);
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: 2, value: HOST_NAME }] },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

const credentials = createSelfSignedCertificate();

/** The mailer takes the relay for a remote host. Its sockets go to loopback, with no DNS query. */
async function startRelay(scheme, listenerOptions = {}) {
  const logins = [];
  const mailbox = await startSmtpMailbox({
    ...credentials,
    secure: scheme === 'smtps',
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, secure });
      callback(null, { user: username });
    },
    ...listenerOptions,
  });
  onTestFinished(() => mailbox.close());

  function sendMail({ hostName = HOST_NAME, isTrusted = true } = {}) {
    const mailer = createSmtpMailer(`${scheme}://pets:p%40ss@${hostName}`, 'codes@example.com', {
      ...(isTrusted && { tls: { ca: credentials.cert } }),
      getSocket(_options, callback) {
        const connection = connect(new URL(mailbox.smtpUrl).port, '127.0.0.1', () =>
          callback(null, { connection }),
        );
      },
    });
    return mailer.sendMail(MESSAGE);
  }
  return { logins, messages: mailbox.messages, sendMail };
}

describe.each([
  ['TLS', 'smtps'],
  ['STARTTLS', 'smtp'],
])('over %s', (_name, scheme) => {
  it('logs in and sends after the handshake', async () => {
    const relay = await startRelay(scheme);
    await relay.sendMail();
    expect(relay.logins).toEqual([{ username: 'pets', password: 'p@ss', secure: true }]);
    expect(relay.messages).toEqual([{ ...MESSAGE, text: '123456\r\n' }]);
  });

  it.each([
    ['an untrusted certificate', { isTrusted: false }, /self.signed certificate/],
    ['the certificate of another host', { hostName: 'other.example.test' }, /altnames/],
  ])('sends no password or mail to %s', async (_description, options, expectedCause) => {
    const relay = await startRelay(scheme);
    await expect(relay.sendMail(options)).rejects.toMatchObject({
      ...UNAVAILABLE,
      cause: { message: expect.stringMatching(expectedCause) },
    });
    expect(relay).toMatchObject({ logins: [], messages: [] });
  });
});

it('sends no password or mail to a relay without STARTTLS', async () => {
  const relay = await startRelay('smtp', { disabledCommands: ['STARTTLS'] });
  await expect(relay.sendMail()).rejects.toMatchObject({ ...UNAVAILABLE, cause: { code: 'ETLS' } });
  expect(relay).toMatchObject({ logins: [], messages: [] });
});
