import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { getNextSortIndex, SORT_INDEX_STEP } from '@pet-records/domain/tables/sort-index';
import type { NewRowFields } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { buildUpsert } from '../tables/row-thunks';
import { selectAvailablePetSlots, selectPet, selectPets } from './pet-selectors';

export const PET_LIMIT_MESSAGE = createMessage('pets.editor.limitReached', {
  limit: FREE_PET_LIMIT,
});

export class PetLimitError extends UserFacingError {
  constructor() {
    super(PET_LIMIT_MESSAGE);
  }
}

interface NewPet {
  id: string;
  fields: Omit<NewRowFields<'pets'>, 'sortIndex'>;
}

/** The only function that creates pets, so neither a deep link nor an import bypasses the limit. */
export async function writeNewPets(writer: Writer, newPets: readonly NewPet[]): Promise<void> {
  const state = writer.getState();
  const addedCount = newPets.filter(({ id }) => !selectPet(state, id)).length;
  if (addedCount > selectAvailablePetSlots(state, writer.nowMs)) throw new PetLimitError();
  const firstSortIndex = getNextSortIndex(selectPets(state));
  await writer.writeRows(
    newPets.map(({ id, fields }, index) =>
      buildUpsert(writer, 'pets', id, {
        ...fields,
        sortIndex: firstSortIndex + index * SORT_INDEX_STEP,
      }),
    ),
  );
}

export function createPet(newPet: NewPet): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => writeNewPets(writer, [newPet]));
}
