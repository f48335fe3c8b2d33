import * as v from 'valibot';

import type { MediaType } from '../media/media-types';

export const MAX_BYTES_BY_MEDIA_TYPE: Record<MediaType, number> = {
  'image/jpeg': 10 * 1024 ** 2,
  'application/pdf': 25 * 1024 ** 2,
};
export const MAX_MEDIA_BYTES_PER_ACCOUNT = 5 * 1024 ** 3;

export const uploadResponseSchema = v.object({ remoteKey: v.string() });
export type UploadResponse = v.InferOutput<typeof uploadResponseSchema>;

/** The ids of the rows whose file the server holds. */
export const mediaListResponseSchema = v.object({ ids: v.array(v.string()) });
export type MediaListResponse = v.InferOutput<typeof mediaListResponseSchema>;
