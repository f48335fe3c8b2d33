import { MEDIA_TYPES, type MediaType } from './media-types';

/** The number of leading bytes that the functions of this module read. */
export const SIGNATURE_BYTE_COUNT = 12;

const SIGNATURES: Record<MediaType, string> = {
  'image/jpeg': '\xff\xd8\xff',
  'application/pdf': '%PDF-',
};

const HEIF_SIGNATURE = /^.{4}ftyp(he[iv][cx]|m[is]f1)/s;
/** JPEG, PNG, GIF, WebP and AVIF. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftypavif)/s;

function readSignature(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
}

/** The stored media type that `bytes` start like, or `null`. */
export function detectMediaType(bytes: Uint8Array): MediaType | null {
  const signature = readSignature(bytes);
  return MEDIA_TYPES.find((mediaType) => signature.startsWith(SIGNATURES[mediaType])) ?? null;
}

export function hasHeifSignature(bytes: Uint8Array): boolean {
  return HEIF_SIGNATURE.test(readSignature(bytes));
}

/** Whether `bytes` start like an image that can be converted to JPEG. */
export function hasImageSignature(bytes: Uint8Array): boolean {
  return IMAGE_SIGNATURE.test(readSignature(bytes)) || hasHeifSignature(bytes);
}
