import type { Row, TableRow } from '@pet-records/domain/tables/tables';

import type { Services } from '../../services/services';
import type { AppDispatch, AppThunk } from '../create-store';
import { type Documents, documentsChanged, formatDocumentKey } from '../documents-slice';
import type { RootState } from '../root-reducer';
import { selectStoredRow } from '../tables/row-selectors';
import { applyLocalEdit } from '../tables/stored-row-versions';
import { type StoredRowWrite, writeStoredRows } from './write-stored-rows';

/**
 * Exclusive access to the store for one task. Each write resolves after storage and state are both
 * updated, and must be awaited before the next. One call is not atomic: where order matters after a
 * crash, make separate calls.
 */
export interface Writer {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  /** The time at which the task started. */
  nowMs: number;
  /**
   * Stores local edits. They keep their last server version, and so become pending.
   *
   * @param openedRow One of `rows` as its editor read it. A text that has been pulled since, and that
   * this write replaces, is kept as a conflict.
   */
  writeRows: (rows: readonly TableRow[], openedRow?: Row) => Promise<void>;
  /** Stores rows together with their device-only metadata. */
  writeStoredRows: (rowWrites: readonly StoredRowWrite[]) => Promise<void>;
  writeDocument: <Name extends keyof Documents>(
    name: Name,
    changes: Partial<Documents[Name]>,
  ) => Promise<void>;
}

/**
 * Runs `task` after all earlier ones, so that it computes from a state that nothing else changes.
 * A task must not await another `enqueueWrite`, which would deadlock, or the network.
 */
export function enqueueWrite<Result>(
  task: (writer: Writer) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { services, writeQueue }) => {
    function toRowWrite({ table, row }: TableRow, openedRow?: Row): StoredRowWrite {
      const previous = selectStoredRow(getState(), table, row);
      return {
        table,
        storedRow: previous ? applyLocalEdit(table, previous, row, openedRow) : { row },
      };
    }

    return writeQueue(() =>
      task({
        dispatch,
        getState,
        services,
        nowMs: services.clock.getEpochMs(),
        writeRows: (rows, openedRow) =>
          dispatch(writeStoredRows(rows.map((row) => toRowWrite(row, openedRow)))),
        writeStoredRows: (rowWrites) => dispatch(writeStoredRows(rowWrites)),
        async writeDocument(name, changes) {
          const document = { ...getState().documents[name], ...changes };
          await services.storage.writeEntry(formatDocumentKey(name), JSON.stringify(document));
          dispatch(documentsChanged({ [name]: document }));
        },
      }),
    );
  };
}
