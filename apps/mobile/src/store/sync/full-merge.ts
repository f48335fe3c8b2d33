import { invalidateServerFiles } from '../media/upload-media';
import { rewriteShards } from '../persistence/rewrite-shards';
import type { Writer } from '../persistence/write-queue';

/**
 * Forgets the cursor and every server version, so that the next cycle pulls all rows, then sends the
 * rows and files that the server lacks. It is safe to repeat.
 */
export async function prepareFullMerge(writer: Writer): Promise<void> {
  await rewriteShards(writer, (storedRow) =>
    storedRow.serverUpdatedAt === undefined
      ? storedRow
      : { ...storedRow, serverUpdatedAt: undefined },
  );
  // Last: after an interruption, the server rejects the checkpoint again.
  await writer.writeDocument('account', { pullCursor: null, checkpoint: null });
  writer.dispatch(invalidateServerFiles());
}
