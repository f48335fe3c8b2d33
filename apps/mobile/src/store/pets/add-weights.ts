import type { MassUnit } from '@pet-records/domain/numbers/mass-units';
import type { RowFields } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { buildUpdate, buildUpsert } from '../tables/row-thunks';
import { selectPet } from './pet-selectors';

export interface NewWeight extends RowFields<'weights'> {
  id: string;
  /** The unit in which the weight was typed. */
  unit: MassUnit;
}

/** A pet that has no unit of its own takes that of its weight. */
export function addWeights(weights: readonly NewWeight[]): AppThunk<Promise<void>> {
  return enqueueWrite((writer) =>
    writer.writeRows(
      weights.flatMap(({ id, petId, date, valueKg, unit }) => {
        const weightUnit = selectPet(writer.getState(), petId)?.weightUnit ?? unit;
        return [
          ...buildUpdate(writer, 'pets', { id: petId }, { weightUnit }),
          buildUpsert(writer, 'weights', id, { petId, date, valueKg }),
        ];
      }),
    ),
  );
}
