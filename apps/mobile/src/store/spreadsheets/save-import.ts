import { UserFacingError } from '@pet-records/domain/messages/message';
import type {
  ImportPlan,
  NewRow,
  RowUpdate,
} from '@pet-records/domain/spreadsheets/planning/import-plan';
import { getFieldValue, type NewRowFields } from '@pet-records/domain/tables/tables';
import { WRITE_ORDER } from '@pet-records/domain/tables/write-order';
import { mapIncrementally, runWithProgress } from '@pet-records/domain/utilities/incremental-task';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { AppThunk } from '../create-store';
import { selectHouseholdSettings } from '../household/household-settings';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { writeNewPets } from '../pets/create-pets';
import { deleteWithChildren } from '../tables/cascade';
import { selectRow } from '../tables/row-selectors';
import { buildUpdate, buildUpsert } from '../tables/row-thunks';
import { ignoreProgress } from '../tasks/time-slicer';
import { indexLogs } from '../treatments/index-logs';
import { type ImportPreview, planSheets } from './preview-import';

const ROWS_PER_WRITE = 100;

/** Each batch has the rows of one table. */
function listNewRowBatches({ newRows }: ImportPlan): NewRow[][] {
  return WRITE_ORDER.flatMap((table) => splitIntoBatches(newRows[table] ?? [], ROWS_PER_WRITE));
}

/** The rows are created a millisecond apart, since that orders the phases of one minute. */
async function writeNewRows(
  writer: Writer,
  rows: readonly NewRow[],
  firstTimeMs: number,
  reportProgress: () => Promise<void>,
): Promise<void> {
  if (rows[0]?.table === 'pets') {
    return writeNewPets(writer, rows as readonly (NewRow & { fields: NewRowFields<'pets'> })[]);
  }
  const task = mapIncrementally(rows, ({ table, id, fields }, index) =>
    buildUpsert(
      { ...writer, nowMs: firstTimeMs + index },
      table,
      id,
      fields as NewRowFields<typeof table>,
    ),
  );
  await writer.writeRows(await runWithProgress(task, reportProgress));
}

function writeUpdates(writer: Writer, updates: readonly RowUpdate[]): Promise<void> {
  return writer.writeRows(
    updates
      .filter(({ table, savedRow }) => selectRow(writer.getState(), table, savedRow))
      .flatMap(({ table, savedRow, changes }) => buildUpdate(writer, table, savedRow, changes)),
  );
}

/** Saves the readable rows of `preview`, and resolves to what it wrote. */
export function saveImport(
  preview: ImportPreview,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<ImportPlan>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueWrite(async (writer) => {
        const [openQuestion] = preview.questions;
        if (openQuestion) throw new UserFacingError(openQuestion.reason);
        // A sync or another import may have changed the store since the preview.
        const plan = await dispatch(planSheets(preview, reportProgressAndYield));
        const savedRow = selectHouseholdSettings(getState());
        if (savedRow)
          plan.updates.push({
            table: 'householdSettings',
            savedRow,
            changes: { ...plan.settings },
          });
        for (const batch of splitIntoBatches(plan.updates, ROWS_PER_WRITE)) {
          await reportProgressAndYield('spreadsheets.progress.saving', 0);
          await writeUpdates(writer, batch);
        }
        const batches = listNewRowBatches(plan);
        for (const [index, batch] of batches.entries()) {
          const reportProgress = (): Promise<void> =>
            reportProgressAndYield('spreadsheets.progress.saving', index / batches.length);
          const firstTimeMs = writer.nowMs - (batches.length - index) * ROWS_PER_WRITE;
          await reportProgress();
          await writeNewRows(writer, batch, firstTimeMs, reportProgress);
          await runWithProgress(indexLogs(getState()), reportProgress);
        }
        return plan;
      }),
    );
}

function reverseUpdate(update: RowUpdate): RowUpdate {
  const entries = Object.keys(update.changes).map(
    (name) => [name, getFieldValue(update.savedRow, name)] as const,
  );
  return { ...update, changes: Object.fromEntries(entries) };
}

/** Erases the rows that `saveImport` added, and puts back the values that it replaced. */
export function undoImport(
  plan: ImportPlan,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const batches = listNewRowBatches(plan).reverse();
    for (const [index, batch] of batches.entries()) {
      await reportProgressAndYield('spreadsheets.progress.undoing', index / batches.length);
      const references = batch.map(({ table, id, fields }) => ({ ...fields, table, id }));
      await dispatch(deleteWithChildren(references, reportProgressAndYield));
    }
    for (const batch of splitIntoBatches(plan.updates, ROWS_PER_WRITE)) {
      await reportProgressAndYield('spreadsheets.progress.undoing', 1);
      await dispatch(enqueueWrite((writer) => writeUpdates(writer, batch.map(reverseUpdate))));
    }
  };
}
