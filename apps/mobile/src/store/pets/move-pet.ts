import { editRow } from '@pet-records/domain/sync/row-versions';
import { type RowMove, planMove } from '@pet-records/domain/tables/sort-index';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { selectPets } from './pet-selectors';

/** Changes the custom order. Pets that a filter or the archive hides keep their relative order. */
export function movePet(move: RowMove): AppThunk<Promise<void>> {
  return enqueueWrite(({ getState, nowMs, writeRows }) =>
    writeRows(
      planMove(selectPets(getState()), move).map(({ row, sortIndex }) => ({
        table: 'pets',
        row: editRow('pets', row, { sortIndex }, nowMs),
      })),
    ),
  );
}
