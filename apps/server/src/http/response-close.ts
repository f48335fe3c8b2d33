import type { FastifyReply } from 'fastify';

/**
 * Calls `callback` once the response is sent or abandoned, or at once if it already is. It adds one
 * listener, where `stream.finished` adds several to each request.
 */
export function runAfterResponse({ raw }: FastifyReply, callback: () => void): void {
  if (raw.destroyed) callback();
  else raw.on('close', callback);
}
