import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type { ServerDependencies } from '../dependencies';

/** One line per request. It has the route's pattern and not the URL, which can hold a token. */
class AccessLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log[error ? 'error' : 'info'](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        ...(error && { err: error }),
      },
      'request completed',
    );
  }
}

export function createLoggingOptions(
  logOptions: ServerDependencies['logOptions'],
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new AccessLogController(),
    logger: {
      ...logOptions,
      serializers: {
        // The other properties of a PostgreSQL error, such as `detail`, quote row content.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  };
}
