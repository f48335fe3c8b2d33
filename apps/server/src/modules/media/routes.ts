import {
  MAX_BYTES_BY_MEDIA_TYPE,
  PHOTO_CONTENT_TYPE,
  type UploadResponse,
} from '@pet-records/domain/api/media';
import { hasJpegSignature } from '@pet-records/domain/media/file-signatures';
import { idSchema } from '@pet-records/domain/schemas/fields';
import type { FastifyPluginCallback } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../dependencies';
import { ApiError, parseInput } from '../../http/api-error';
import { createSubscriberRoute, requireSession } from '../auth/authentication';
import { getRemoteKey } from './media-storage';
import { savePhotoFile } from './photo-files';

const pathParametersSchema = v.object({ photoId: idSchema });

export const registerMediaRoutes: FastifyPluginCallback<ServerContext> = (
  server,
  context,
  done,
) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(PHOTO_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, next) =>
    next(null, body),
  );

  server.put('/media/:photoId', {
    bodyLimit: MAX_BYTES_BY_MEDIA_TYPE[PHOTO_CONTENT_TYPE],
    ...createSubscriberRoute(context, async ({ userId }, request): Promise<UploadResponse> => {
      const { photoId } = parseInput(pathParametersSchema, request.params);
      if (!Buffer.isBuffer(request.body) || !hasJpegSignature(request.body)) {
        throw new ApiError('unsupported_media_type', 'The body must be a JPEG image.');
      }
      return { remoteKey: await savePhotoFile(context, userId, photoId, request.body) };
    }),
  });

  server.get('/media/:photoId', async (request, reply) => {
    const { userId } = await requireSession(context, request);
    const { photoId } = parseInput(pathParametersSchema, request.params);
    const bytes = await context.mediaStorage.readFile(getRemoteKey(userId, photoId));
    if (!bytes) throw new ApiError('not_found', `The account has no file for photo ${photoId}.`);
    return reply.type(PHOTO_CONTENT_TYPE).send(bytes);
  });
  done();
};
