/** Replaces pako, which lacks Deflate64, by zip.js's own codec for the rest of the process. */
export async function loadDeflate64Codec(): Promise<void> {
  await import('@zip.js/zip.js/lib/zip-core-native.js');
}
