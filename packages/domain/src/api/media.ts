import * as v from 'valibot';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES = 10 * 1024 ** 2;
export const MAX_MEDIA_BYTES_PER_ACCOUNT = 5 * 1024 ** 3;

export const uploadResponseSchema = v.object({ remoteKey: v.string() });
export type UploadResponse = v.InferOutput<typeof uploadResponseSchema>;
