import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';
import {
  type IncrementalTask,
  runWithProgress,
  visitIncrementally,
} from '@pet-records/domain/utilities/incremental-task';
import type { TableName, TableRow } from '@pet-records/domain/tables/tables';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { Writer } from '../persistence/write-queue';
import { indexLogs } from '../treatments/index-logs';
import type { TimeSlicer } from './time-slicer';

const ROWS_PER_WRITE = 200;

/** By table, in the order of `rows`, and then by pet id. */
type RowGroups = Map<TableName, Map<string | null, TableRow[]>>;

function* groupRows(rows: readonly TableRow[]): IncrementalTask<RowGroups> {
  const groups: RowGroups = new Map();
  yield* visitIncrementally(rows, (tableRow) => {
    const { table, row } = tableRow;
    const petId = 'petId' in row ? row.petId : null;
    const petGroups = groups.get(table) ?? new Map<string | null, TableRow[]>();
    groups.set(table, petGroups);
    const petRows = petGroups.get(petId);
    if (petRows) petRows.push(tableRow);
    else petGroups.set(petId, [tableRow]);
  });
  return groups;
}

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
  const groups = await runWithProgress(groupRows(rows), reportProgress);
  for (const petGroups of groups.values()) {
    // With a pet's rows adjacent, a batch touches few shards.
    const orderedRows = concatArrays([...petGroups.values()]);
    for (const batch of splitIntoBatches(orderedRows, ROWS_PER_WRITE)) {
      await reportProgress();
      await writer.writeRows(batch);
      writtenCount += batch.length;
    }
    await runWithProgress(indexLogs(writer.getState()), reportProgress);
  }
}
