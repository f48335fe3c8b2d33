import type { Mailer, MailMessage } from '@pet-records/server/modules/auth/mailer';
import type { FastifyInstance } from 'fastify';

interface TerminalMailer extends Mailer {
  /** Adds `GET /dev/mail`, which lists the messages, newest first. */
  registerRoutes(server: FastifyInstance): void;
}

export function createTerminalMailer(): TerminalMailer {
  const messages: MailMessage[] = [];
  return {
    sendMail(message) {
      messages.unshift(message);
      console.log(`\nTo: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
      return Promise.resolve();
    },
    registerRoutes(server) {
      server.get('/dev/mail', () => messages);
    },
  };
}
