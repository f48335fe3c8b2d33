import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { MassUnit, WeightUnit } from '@pet-records/domain/numbers/mass-units';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { getPetWeightUnit } from '@pet-records/domain/weights/weight-checks';
import * as v from 'valibot';

import { createPastDateSchema } from '../../shared/forms/form-schemas';
import type { TypedWeight } from './weight-confirmation';
import { amountEntries, type AmountValues, findAmountError, parseKilograms } from './weight-schema';

export interface GroupWeightValues {
  date: string;
  /** One per pet. A blank amount leaves the pet out. */
  rows: AmountValues[];
}

export function needsUnit({ pet, weights }: PetRecords): boolean {
  return pet.weightUnit === null && weights.length === 0;
}

/** A pet that has never been weighed starts with the unit of the others. */
export function listInitialUnits(pets: readonly PetRecords[], deviceUnit: WeightUnit): MassUnit[] {
  const weighedPet = pets.find((records) => !needsUnit(records));
  return pets.map((records) =>
    getPetWeightUnit(needsUnit(records) ? (weighedPet ?? records) : records, deviceUnit),
  );
}

export function createGroupWeightsSchema(
  pets: readonly PetRecords[],
  today: CalendarDate,
  locale: string,
): v.GenericSchema<GroupWeightValues, { weights: (TypedWeight & { records: PetRecords })[] }> {
  const rowSchema = v.pipe(
    v.object(amountEntries),
    v.forward(
      v.check(
        (row) => row.amount.trim() === '' || !findAmountError(row, locale),
        ({ input }) => findAmountError(input, locale) ?? '',
      ),
      ['amount'],
    ),
  );
  return v.pipe(
    v.object({ date: createPastDateSchema(today), rows: v.array(rowSchema) }),
    v.transform(({ date, rows }) => ({
      weights: pets.flatMap((records, index) => {
        const row = rows[index];
        if (!row?.amount.trim()) return [];
        return { records, date, unit: row.unit, valueKg: parseKilograms(row, locale) };
      }),
    })),
  );
}
