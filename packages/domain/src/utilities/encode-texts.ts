import { splitBytes } from './split-bytes';

/** A pipeline of streams holds several chunks, and compresses them all without a pause. */
const BYTES_PER_STEP = 4096;

/**
 * A stream of the UTF-8 bytes of `texts`, which awaits `onChunk` before each chunk. `textFraction` is
 * the chunk's share of its text.
 */
export function encodeTexts(
  texts: Iterable<string>,
  onChunk: (chunk: Uint8Array, textFraction: number) => Promise<void>,
): ReadableStream<Uint8Array> {
  function* iterateChunks(): Generator<Parameters<typeof onChunk>, void> {
    for (const text of texts) {
      const bytes = new TextEncoder().encode(text);
      for (const chunk of splitBytes(bytes, BYTES_PER_STEP))
        yield [chunk, chunk.length / bytes.length];
    }
  }
  const chunks = iterateChunks();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = chunks.next();
      if (done) return controller.close();
      const [chunk, textFraction] = value;
      await onChunk(chunk, textFraction);
      controller.enqueue(chunk);
    },
  });
}
