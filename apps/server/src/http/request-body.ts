import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

/** A request body of which nothing has been read yet. */
export interface UnreadBody<ContentType extends string> {
  contentType: ContentType;
  /** The `Content-Length`, or the type's limit if the request has none. */
  maxByteCount: number;
  chunks: AsyncIterable<Buffer>;
}

/** Leaves each body on its socket, so that a handler can refuse a request before it reads one. */
export function deferBodyReading(server: FastifyInstance): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _stream, done) => done(null));
}

function assertBodySize(byteCount: number, limitBytes: number): void {
  if (byteCount <= limitBytes) return;
  throw new ApiError('payload_too_large', `The body must have at most ${limitBytes} bytes.`);
}

async function* iterateChunks({ raw }: FastifyRequest, limitBytes: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      assertBodySize(byteCount, limitBytes);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('invalid_request', 'The body is incomplete.');
  } finally {
    // Discards the rest, so that a client that is still sending receives the error response.
    raw.resume();
  }
}

/** Throws a 415 error for a type that `limitBytesByType` lacks, and a 413 error past its limit. */
export function openBody<ContentType extends string>(
  request: FastifyRequest,
  limitBytesByType: Record<ContentType, number>,
): UnreadBody<ContentType> {
  const contentTypes = Object.keys(limitBytesByType) as ContentType[];
  const contentType = contentTypes.find((candidate) => candidate === request.mediaType);
  if (!contentType) {
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type must be ${contentTypes.join(' or ')}.`,
    );
  }
  const limitBytes = limitBytesByType[contentType];
  const maxByteCount = Number(request.headers['content-length'] ?? limitBytes);
  assertBodySize(maxByteCount, limitBytes);
  return { contentType, maxByteCount, chunks: iterateChunks(request, limitBytes) };
}

export async function readBody({ maxByteCount, chunks }: UnreadBody<string>): Promise<Buffer> {
  const bytes = Buffer.allocUnsafe(maxByteCount);
  let byteCount = 0;
  for await (const chunk of chunks) byteCount += chunk.copy(bytes, byteCount);
  return bytes.subarray(0, byteCount);
}
