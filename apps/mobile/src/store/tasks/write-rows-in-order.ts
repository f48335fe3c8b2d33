import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { runWithProgress } from '@pet-records/domain/utilities/incremental-task';
import type { TableRow } from '@pet-records/domain/tables/tables';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { Writer } from '../persistence/write-queue';
import { indexLogs } from '../treatments/index-logs';
import type { TimeSlicer } from './time-slicer';

const ROWS_PER_WRITE = 200;

/** Writes in batches. Each table is stored whole before the next one in `rows` starts. */
export async function writeRowsInOrder(
  writer: Writer,
  rows: readonly TableRow[],
  labelKey: PlainMessageKey,
  reportProgressAndYield: TimeSlicer,
): Promise<void> {
  let writtenCount = 0;
  const reportProgress = (): Promise<void> =>
    reportProgressAndYield(labelKey, writtenCount / rows.length);
  for (const tableRows of groupByKey(rows, ({ table }) => table).values()) {
    await reportProgress();
    // With a pet's rows adjacent, a batch touches few shards.
    const petGroups = groupByKey(tableRows, ({ row }) => 'petId' in row && row.petId);
    const orderedRows = concatArrays([...petGroups.values()]);
    for (const batch of splitIntoBatches(orderedRows, ROWS_PER_WRITE)) {
      await reportProgress();
      await writer.writeRows(batch);
      writtenCount += batch.length;
    }
    await runWithProgress(indexLogs(writer.getState()), reportProgress);
  }
}
