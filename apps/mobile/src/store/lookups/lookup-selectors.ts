import {
  getLookupLabel,
  listLookupOptions,
  type LookupIndex,
} from '@pet-records/domain/lookups/labels';
import type { LookupKind } from '@pet-records/domain/schemas/table-fields';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../root-reducer';
import { selectPartition } from '../tables/row-selectors';

export const selectLookupIndex = createSelector(
  [(state: RootState) => selectPartition(state, 'lookupItems')],
  (partition): LookupIndex =>
    new Map(partition.flatMap((shard) => shard.rows.map(({ row }) => [row.id, row] as const))),
);

export const selectLookupOptions = createSelector(
  [selectLookupIndex, (_state: RootState, kind: LookupKind) => kind],
  listLookupOptions,
);

export function selectLookupLabel(state: RootState, id: string): string {
  return getLookupLabel(selectLookupIndex(state), id);
}
