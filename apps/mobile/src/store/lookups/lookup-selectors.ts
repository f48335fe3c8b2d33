import {
  getLookupLabel,
  listLookupOptions,
  createLookupIndex,
} from '@pet-records/domain/lookups/labels';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../root-reducer';
import { selectFormatter } from '../settings/settings';
import { selectPartition } from '../tables/row-selectors';

/** The items as they are stored, including removed ones. */
export const selectStoredLookupItems = createSelector(
  [(state: RootState) => selectPartition(state, 'lookupItems')],
  (partition) => partition.flatMap((shard) => shard.rows.map(({ row }) => row)),
);

export const selectLookupIndex = createSelector(
  [selectStoredLookupItems, (state: RootState) => selectFormatter(state).formatMessage],
  createLookupIndex,
);

export const selectLookupOptions = createSelector(
  [selectLookupIndex, (_state: RootState, kind: LookupKind) => kind],
  listLookupOptions,
);

export function selectLookupLabel(state: RootState, id: string): string {
  return getLookupLabel(selectLookupIndex(state), id);
}
