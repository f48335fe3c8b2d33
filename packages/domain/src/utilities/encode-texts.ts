/** A stream of the UTF-8 bytes of `texts`, which awaits `onChunk` before each of them. */
export function encodeTexts(
  texts: Iterator<string, void>,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const { done, value: text } = texts.next();
      if (done) return controller.close();
      const chunk = new TextEncoder().encode(text);
      await onChunk(chunk);
      controller.enqueue(chunk);
    },
  });
}
