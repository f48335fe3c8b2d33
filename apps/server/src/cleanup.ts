import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from './dependencies';
import { deleteOrphanedFiles } from './modules/media/media-files';

const EXPIRING_TABLES = ['tokens', 'sign_in_codes', 'rate_limit_events', 'superseded_checkpoints'];

async function deleteExpiredData(context: ServerContext): Promise<void> {
  const { database, mediaStorage, clock } = context;
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [
      new Date(clock.getNowMs()),
    ]);
  }
  await mediaStorage.deleteAbandonedUploads();
  await deleteOrphanedFiles(context);
}

/** Reclaims space at start and hourly. Every read checks expiry itself, so a failed run is harmless. */
export function scheduleCleanup(server: FastifyInstance, context: ServerContext): void {
  const runCleanup = (): Promise<void> =>
    deleteExpiredData(context).catch((error: unknown) =>
      server.log.warn({ err: error }, 'cleanup failed'),
    );
  let latestRun = runCleanup();
  const timer = setInterval(() => {
    latestRun = runCleanup();
  }, MS_PER_HOUR);
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await latestRun;
  });
}
