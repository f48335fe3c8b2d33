import type { FastifyInstance } from 'fastify';

import type { Queryable } from '../database/database';
import { ApiError } from './api-error';

const HEALTH_TIMEOUT_MS = 2000;

export function registerHealthRoute(server: FastifyInstance, database: Queryable): void {
  server.get('/health', async () => {
    await new Promise((resolve, reject) => {
      const message = `The database did not answer within ${HEALTH_TIMEOUT_MS} ms.`;
      const timer = setTimeout(
        () => reject(new ApiError('service_unavailable', message)),
        HEALTH_TIMEOUT_MS,
      );
      database
        .query('SELECT 1')
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
    return { status: 'ok' };
  });
}
