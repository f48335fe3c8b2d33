import compress from '@fastify/compress';
import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import Fastify, { type FastifyInstance } from 'fastify';

import { scheduleCleanup } from './cleanup';
import { startAccountListener } from './database/account-listener';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { ServerContext, ServerDependencies } from './dependencies';
import { sendJsonError } from './http/error-handler';
import { registerHealthRoute } from './http/health';
import { registerJsonParser } from './http/json-parser';
import { createLoggingOptions } from './http/logging';
import { registerPageAssets } from './http/page';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebExport } from './http/web-export';
import { createStartupErrorHandler } from './lifecycle';
import { registerAuthRoutes } from './modules/auth/routes';
import { createTokenLoader } from './modules/auth/token-loader';
import { registerBillingRoutes } from './modules/billing/routes';
import { openMediaStorage } from './modules/media/media-storage';
import { registerMediaRoutes } from './modules/media/routes';
import { registerSyncRoutes } from './modules/sync/routes';

/** Routes that take larger bodies set their own limit. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** Enough for the largest file on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 10 * MS_PER_MINUTE;
/** Frees what a stalled client has reserved. It exceeds the longest wait of a pull or a query. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 70_000;

/** Migrates the database and returns a server that is not listening yet. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { configuration } = dependencies;
  const { DATABASE_URL, MEDIA_DIRECTORY, TRUST_PROXY } = configuration;
  const server = Fastify({
    ...createLoggingOptions(dependencies.logOptions),
    // Fastify's own `true` trusts every hop, which lets a client choose its address.
    trustProxy: TRUST_PROXY === true ? (_address, hopIndex) => hopIndex === 0 : TRUST_PROXY,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    frameworkErrors: sendJsonError,
    return503OnClosing: false,
  });

  const mediaStorage = await openMediaStorage(MEDIA_DIRECTORY).catch(
    createStartupErrorHandler('Cannot write to MEDIA_DIRECTORY'),
  );
  await migrateDatabase(DATABASE_URL, server.log).catch(
    createStartupErrorHandler('Cannot migrate the database at DATABASE_URL'),
  );
  const database = openDatabase(DATABASE_URL);
  server.addHook('onClose', () => database.close());
  const accountListener = startAccountListener(DATABASE_URL, server.log);
  // Ends the waiting pulls, for which `close` would otherwise wait.
  server.addHook('preClose', () => accountListener.close());
  const loadToken = createTokenLoader(database, dependencies.clock);
  const context: ServerContext = {
    ...dependencies,
    database,
    accountListener,
    mediaStorage,
    loadToken,
  };

  server.setErrorHandler(sendJsonError);
  registerJsonParser(server);
  await registerSecurityHeaders(server, configuration);
  await server.register(compress, { globalDecompression: false });

  registerHealthRoute(server, database);
  registerAuthRoutes(server, context);
  await server.register(registerSyncRoutes, context);
  await server.register(registerBillingRoutes, context);
  await server.register(registerMediaRoutes, context);
  await registerPageAssets(server);
  await registerWebExport(server, dependencies.webExportDirectory);
  scheduleCleanup(server, context);
  return server;
}
