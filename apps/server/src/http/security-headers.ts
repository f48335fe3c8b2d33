import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import cors from '@fastify/cors';
import { NEXT_CURSOR_HEADER } from '@pet-records/domain/api/sync';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { ServerConfiguration } from '../configuration';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** They are the same for every response, so Helmet runs once and not for each request. */
function createSecurityHeaders(isHttps: boolean): OutgoingHttpHeaders {
  const localSources = ["'self'", 'blob:', 'data:'];
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: localSources,
        imgSrc: localSources,
        fontSrc: localSources,
        // The HEIC decoder starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        // A PDF opens as a blob, whose tab inherits this policy for the browser's viewer.
        objectSrc: ['blob:'],
        frameSrc: ["'self'", 'blob:'],
        // react-native-web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A form on the subscription page redirects to the payment provider.
        formAction: ["'self'", 'https:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps,
    // With an opener policy, the app would see its checkout popup as closed while it is open.
    crossOriginOpenerPolicy: false,
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setSecurityHeaders(response.req, response, () => {});
  return response.getHeaders();
}

export async function registerSecurityHeaders(
  server: FastifyInstance,
  { PUBLIC_URL, CORS_ORIGINS }: ServerConfiguration,
): Promise<void> {
  const headers = {
    ...createSecurityHeaders(PUBLIC_URL.startsWith('https:')),
    // Static files override this.
    'cache-control': 'no-store',
  };
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  await server.register(cors, {
    origin: CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', NEXT_CURSOR_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });
}
