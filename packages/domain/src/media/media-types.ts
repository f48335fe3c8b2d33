export const MEDIA_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
};
