import {
  MAX_BYTES_BY_MEDIA_TYPE,
  type MediaListResponse,
  type UploadResponse,
} from '@pet-records/domain/api/media';
import { FILE_EXTENSIONS } from '@pet-records/domain/media/media-types';
import { idSchema } from '@pet-records/domain/schemas/fields';
import type { FastifyPluginCallback, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { type BudgetLimits, createBudget } from '../../capacity/budget';
import { createAccountQueue } from '../../capacity/task-queue';
import type { ServerContext } from '../../dependencies';
import { ApiError, parseInput } from '../../http/api-error';
import { deferBodyReading, openBody } from '../../http/request-body';
import { assertSubscribed, createSessionHandler, type Session } from '../auth/authentication';
import { commitUpload, listStoredFileIds, verifySignature } from './media-files';

/** Bounds the staging directory. An upload has only a few chunks in memory. */
const UPLOAD_LIMITS: BudgetLimits = {
  resource: 'bytes of uploads',
  maxPerAccount: 128 * 1024 ** 2,
  maxTotal: 1024 ** 3,
};

const pathParametersSchema = v.object({ id: idSchema });

export const registerMediaRoutes: FastifyPluginCallback<ServerContext> = (
  server,
  context,
  done,
) => {
  const { mediaStorage } = context;
  const uploadBudget = createBudget(UPLOAD_LIMITS);
  const enqueueCommit = createAccountQueue(1);

  async function receiveFile(session: Session, request: FastifyRequest): Promise<UploadResponse> {
    assertSubscribed(session);
    const { userId } = session;
    const { id } = parseInput(pathParametersSchema, request.params);
    const body = openBody(request, MAX_BYTES_BY_MEDIA_TYPE);
    const release = uploadBudget.reserve(userId, body.maxByteCount);
    const remoteKey = await mediaStorage
      .stageUpload(body.contentType, verifySignature(body), (upload) =>
        enqueueCommit(userId, () => commitUpload(context, userId, id, upload)),
      )
      .finally(release);
    return { remoteKey };
  }

  async function sendFile(
    { userId }: Session,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { id } = parseInput(pathParametersSchema, request.params);
    const file = await mediaStorage.openFile(userId, id);
    if (!file) throw new ApiError('not_found', `The account has no file for id ${id}.`);
    return reply
      .type(file.mediaType)
      .header('content-length', file.byteCount)
      .header(
        'content-disposition',
        `attachment; filename="${id}.${FILE_EXTENSIONS[file.mediaType]}"`,
      )
      .send(file.stream);
  }

  async function listFiles({ userId }: Session): Promise<MediaListResponse> {
    return { ids: await listStoredFileIds(context, userId) };
  }

  deferBodyReading(server);
  server.put('/media/:id', createSessionHandler(context, receiveFile));
  // Compression would remove `Content-Length`, by which a device detects a truncated file.
  server.get('/media/:id', { compress: false }, createSessionHandler(context, sendFile));
  server.get('/media', createSessionHandler(context, listFiles));
  done();
};
