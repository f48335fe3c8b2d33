import type { MediaTableRow } from '@pet-records/domain/tables/media-rows';
import { type Attachment, MEDIA_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';

import { selectPets, selectRecordsNewestFirst } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { listLiveRows, selectPartition } from '../tables/row-selectors';

const NO_DOCUMENTS: readonly Attachment[] = [];

/** The rows with a file that are not deleted, of the pets that are not deleted. */
export function listLiveMedia(state: RootState, petId?: string): MediaTableRow[] {
  const petIds = petId === undefined ? selectPets(state).map(({ id }) => id) : [petId];
  return MEDIA_TABLE_NAMES.flatMap((table) =>
    petIds
      .flatMap((id) => listLiveRows(selectPartition(state, table, id)))
      .map((row) => ({ table, row }) as MediaTableRow),
  );
}

const groupByRecordId = memoizeWeakly((documents: readonly Attachment[]) =>
  groupByKey(documents, ({ recordId }) => recordId),
);

/** Newest first. The array keeps its identity until one of the pet's documents changes. */
export function selectRecordDocuments(
  state: RootState,
  record: { id: string; petId: string } | undefined,
): readonly Attachment[] {
  if (!record) return NO_DOCUMENTS;
  const documents = selectRecordsNewestFirst(state, 'attachments', record.petId);
  return groupByRecordId(documents).get(record.id) ?? NO_DOCUMENTS;
}
