import { hasHeifSignature, SIGNATURE_BYTE_COUNT } from '@pet-records/domain/media/file-signatures';

/** High, because the result is scaled and encoded once more when it is stored. */
const INTERMEDIATE_QUALITY = 0.95;

async function isUnsupportedHeic(file: File): Promise<boolean> {
  const signature = new Uint8Array(await file.slice(0, SIGNATURE_BYTE_COUNT).arrayBuffer());
  if (!hasHeifSignature(signature)) return false;
  const bitmap = await createImageBitmap(file).catch(() => null);
  bitmap?.close();
  return bitmap === null;
}

async function convertFile(file: File): Promise<File> {
  try {
    if (!(await isUnsupportedHeic(file))) return file;
    // The `csp` build evaluates no code from strings.
    const { heicTo } = await import('heic-to/csp');
    const type = 'image/jpeg';
    const blob = await heicTo({ blob: file, type, quality: INTERMEDIATE_QUALITY });
    return new File([blob], file.name, { type, lastModified: file.lastModified });
  } catch (error) {
    console.warn(`Converting ${file.name} to JPEG failed`, error);
    return file;
  }
}

/**
 * Replaces each HEIC file that this browser cannot decode with a JPEG file, one at a time to bound
 * memory. A damaged file stays as it is, and is reported like any other unreadable image.
 */
export async function convertUnsupportedHeic(files: readonly File[]): Promise<File[]> {
  const convertedFiles: File[] = [];
  for (const file of files) convertedFiles.push(await convertFile(file));
  return convertedFiles;
}
