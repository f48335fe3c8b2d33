import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { MailMessage } from '@pet-records/server/modules/auth/mailer';
import { createSmtpMailer } from '@pet-records/server/modules/auth/smtp-mailer';
import { SMTPServer } from 'smtp-server';

/** `messages` is newest first. */
export function findLatestCode(messages: MailMessage[], email: string) {
  const message = messages.find(({ to }) => to === email.trim().toLowerCase());
  if (!message) throw new Error(`No message was sent to ${email}`);
  return message.text.match(/\b\d{6}\b/)![0];
}

export function createMemoryMailbox() {
  const messages: MailMessage[] = [];
  const mailer = { sendMail: async (message: MailMessage) => void messages.unshift(message) };
  return { messages, mailer, close: async () => {} };
}

/** An SMTP listener on loopback, and the production mailer connected to it. */
export async function startSmtpMailbox(listenerOptions = {}) {
  const messages: MailMessage[] = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      const [header, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
      messages.unshift({
        to: envelope.rcptTo.map(({ address }) => address).join(','),
        subject: header!.match(/^Subject: (.*)/m)![1]!,
        text: paragraphs.join('\n\n'),
      });
      callback();
    },
    ...listenerOptions,
  });
  // A client that rejects the certificate closes its socket during the handshake.
  listener.on('error', () => {});
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.server.address() as AddressInfo).port}`;
  return {
    messages,
    smtpUrl,
    mailer: createSmtpMailer(smtpUrl, 'Pet Record Manager <codes@example.com>'),
    close: () => new Promise<void>((resolve) => listener.close(resolve)),
  };
}
