/** Consecutive views of `bytes`, each of at most `maxByteCount`. */
export function splitBytes(bytes: Uint8Array, maxByteCount: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / maxByteCount) }, (_value, index) =>
    bytes.subarray(index * maxByteCount, (index + 1) * maxByteCount),
  );
}
