import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { ServerConfiguration } from '../configuration';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function registerSecurityHeaders(
  server: FastifyInstance,
  { PUBLIC_URL, CORS_ORIGINS }: ServerConfiguration,
): Promise<void> {
  const isHttps = PUBLIC_URL.startsWith('https:');
  const localSources = ["'self'", 'blob:', 'data:'];
  // Built once: @fastify/helmet would validate and build this policy again for every request.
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
  server.addHook('onRequest', (request, reply, done) => {
    // Static files override this.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await server.register(cors, {
    origin: CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });
}
