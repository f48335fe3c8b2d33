import { randomUUID } from 'node:crypto';

import { systemClock } from '@pet-records/server/clock';
import { parseEnvironment, serverConfigurationSchema } from '@pet-records/server/configuration';
import { createServer } from '@pet-records/server/create-server';
import type { ServerDependencies } from '@pet-records/server/dependencies';

import { createFakePaymentProvider } from '../../../dev/server/fake-payment-provider';
import { sendRequest, signInWithCode } from './http-client';
import { createMemoryMailbox, findLatestCode, startSmtpMailbox } from './mailbox';
import { createServerEnvironment, reservePort } from './server-environment';
import { createTestStorage, type TestStorage } from './test-storage';

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'configuration'>> {
  /** Sends mail with the production mailer to an SMTP listener, and not to memory. */
  useSmtp?: boolean;
  /** Overrides configuration variables, such as `CORS_ORIGINS`. */
  environment?: Record<string, string>;
  /** Runs on existing storage, which `close` then leaves in place. */
  storage?: TestStorage;
}

/** Changes only through `setNowMs` and `advanceByMs`. */
export function createManualClock(start = new Date().toISOString()) {
  let nowMs = Date.parse(start);
  return {
    getNowMs: () => nowMs,
    setNowMs: (epochMs: number) => void (nowMs = epochMs),
    advanceByMs: (durationMs: number) => void (nowMs += durationMs),
  };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/**
 * Starts the real server in this process, on a loopback port. By default it has a temporary database
 * and media directory, the system clock and the fake payment provider.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const {
    useSmtp,
    environment,
    storage: sharedStorage,
    clock = systemClock,
    ...overrides
  } = options;
  const storage = sharedStorage ?? (await createTestStorage());
  const mailbox = useSmtp ? await startSmtpMailbox() : createMemoryMailbox();
  const reservation = await reservePort();
  const configuration = parseEnvironment(serverConfigurationSchema, {
    ...createServerEnvironment(storage, reservation.port),
    ...environment,
  });
  const fakeProvider = await createFakePaymentProvider(configuration, clock);
  const server = await createServer({
    configuration,
    clock,
    mailer: mailbox.mailer,
    paymentProvider: fakeProvider,
    webExportDirectory: null,
    logOptions: { level: 'error' },
    ...overrides,
  });
  await fakeProvider.registerRoutes(server);
  await reservation.release();
  const url = await server.listen({ host: configuration.HOST, port: configuration.PORT });

  const getLatestCode = (email: string) => findLatestCode(mailbox.messages, email);
  /** Returns a client with `token`, `userId`, `subscribe`, `pushChanges` and more. */
  const signIn = (email = createEmail()) => signInWithCode(url, email, getLatestCode);
  return {
    url,
    storage,
    /** Newest first. */
    messages: mailbox.messages,
    getLatestCode,
    signIn,
    async signInSubscriber(email?: string) {
      const user = await signIn(email);
      await user.subscribe();
      return user;
    },
    /** One client address gets 60 codes per hour, which a long suite on one server can exceed. */
    resetRateLimits: () => storage.query('DELETE FROM rate_limit_events'),
    request: (method: string, path: string, requestOptions = {}) =>
      sendRequest(method, url + path, requestOptions),
    async close() {
      // A browser keeps connections open, and `close` would wait for them.
      const timer = setInterval(() => server.server.closeAllConnections(), 20);
      await server.close();
      clearInterval(timer);
      await mailbox.close();
      if (!sharedStorage) await storage.delete();
    },
  };
}
