import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import cors from '@fastify/cors';
import { NEXT_CURSOR_HEADER } from '@pet-records/domain/api/sync';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { ServerConfiguration } from '../configuration';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whether every response of the route is JSON. */
    isJsonOnly?: boolean;
  }
}

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** The other headers restrict pages, and would be most of the bytes of a typical sync response. */
const JSON_HEADER_NAMES = [
  'cache-control',
  'cross-origin-resource-policy',
  'strict-transport-security',
  'x-content-type-options',
];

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
  const jsonHeaders = Object.fromEntries(
    Object.entries(headers).filter(([name]) => JSON_HEADER_NAMES.includes(name)),
  );
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.routeOptions.config.isJsonOnly ? jsonHeaders : headers);
    done();
  });
  if (CORS_ORIGINS.length === 0) return;
  await server.register(cors, {
    origin: CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', NEXT_CURSOR_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });
}
