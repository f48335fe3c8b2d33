import compress from '@fastify/compress';
import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import Fastify, { type FastifyInstance } from 'fastify';

import { scheduleCleanup } from './cleanup';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { ServerContext, ServerDependencies } from './dependencies';
import { sendJsonError } from './http/error-handler';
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
/** Enough for the largest photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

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
  const loadToken = createTokenLoader(database, dependencies.clock);
  const context: ServerContext = { ...dependencies, database, mediaStorage, loadToken };

  server.decorateRequest('session', null);
  server.setErrorHandler(sendJsonError);
  registerJsonParser(server);
  await registerSecurityHeaders(server, configuration);
  await server.register(compress, { globalDecompression: false });

  server.get('/health', async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  registerAuthRoutes(server, context);
  registerSyncRoutes(server, context);
  await server.register(registerBillingRoutes, context);
  await server.register(registerMediaRoutes, context);
  await registerPageAssets(server);
  await registerWebExport(server, dependencies.webExportDirectory);
  scheduleCleanup(server, context);
  return server;
}
