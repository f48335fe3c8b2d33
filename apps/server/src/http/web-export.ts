import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

const API_PATH_PATTERN = /^\/(account|auth|billing|health|media|sync)([/?]|$)/;
const APP_PATH_PATTERN =
  /^\/(|archive|costs|groups|pets|reports|search|settings|sign-in|subscriptions|upcoming)([/?]|$)/;
const HASHED_FILE_NAME_PATTERN = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Serves the single-page app in `directory`, if any, and answers requests that match no route. */
export async function registerWebExport(
  server: FastifyInstance,
  directory: string | null,
): Promise<void> {
  if (directory !== null) {
    await server.register(fastifyStatic, {
      root: directory,
      setHeaders(reply, filePath) {
        const isImmutable = HASHED_FILE_NAME_PATTERN.test(filePath);
        reply.header(
          'cache-control',
          isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  server.setNotFoundHandler(({ method, url, headers }, reply) => {
    if (directory !== null && ['GET', 'HEAD'].includes(method) && !API_PATH_PATTERN.test(url)) {
      // A browser gets the app for an unknown path too, and the app's router decides what to show.
      const isPageRequest = APP_PATH_PATTERN.test(url) || headers.accept?.includes('text/html');
      if (isPageRequest) return reply.sendFile('index.html');
    }
    throw new ApiError('not_found', `No route matches this ${method} request.`);
  });
}
