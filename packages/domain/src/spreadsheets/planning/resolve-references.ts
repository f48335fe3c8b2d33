import { createMessage } from '../../messages/message';
import { getRecordTitle } from '../../records/record-summaries';
import type { HealthEntry, Pet, TableName } from '../../tables/tables';
import { isReferenceField, listSheetFields } from '../columns';
import { getExcerpt, InputError } from '../errors';
import type { ParsedRow, ParsedSheet, Reference } from '../import-types';
import type { LookupResolver } from './lookup-resolver';
import type { FieldValues, PlanOptions } from './import-plan';
import { createRowDirectory } from './row-directory';

const HOUSEHOLD_SCOPE = '';

export interface ReferenceResolver {
  /** The result returns a row's values with ids in place of references, or throws `InputError`. */
  createRowResolver: (sheet: ParsedSheet) => (row: ParsedRow) => FieldValues;
  /** Records the id that a row of the file has in the household, for the rows that refer to it. */
  registerRow: (table: TableName, row: ParsedRow, fields: FieldValues, id: string | null) => void;
}

function getOnlyId(
  ids: readonly (string | null)[],
  noun: 'Pet' | 'Treatment',
  { label }: Reference,
): string {
  const [id] = ids;
  if (id && ids.length === 1) return id;
  const name = getExcerpt(label ?? '');
  if (ids.length > 1) {
    throw new InputError(
      createMessage(`spreadsheets.row.ambiguous${noun}`, { name, total: ids.length }),
    );
  }
  if (id === null) throw new InputError(createMessage('spreadsheets.row.leftOut', { name }));
  throw new InputError(createMessage(`spreadsheets.row.unknown${noun}`, { name }));
}

export function createReferenceResolver(
  { pets, lookupIndex, petId: chosenPetId }: PlanOptions,
  { resolveId }: LookupResolver,
): ReferenceResolver {
  // Treatments are listed under their pet's id.
  const directory = createRowDirectory();
  for (const { pet, healthEntries } of pets) {
    directory.addSavedRow(HOUSEHOLD_SCOPE, pet.name, pet.id);
    for (const entry of healthEntries) {
      directory.addSavedRow(pet.id, getRecordTitle(entry, lookupIndex), entry.id);
    }
  }

  /** The chosen pet never takes the rows of other pets in the same file. */
  function resolvePetId(reference: Reference, isOnlyPet: boolean): string {
    if (chosenPetId && isOnlyPet) return chosenPetId;
    if (reference.label === null) {
      throw new InputError(createMessage('spreadsheets.questions.pet'), { question: 'pet' });
    }
    const ids = directory.listIds(HOUSEHOLD_SCOPE, reference);
    return chosenPetId && ids.includes(chosenPetId)
      ? chosenPetId
      : getOnlyId(ids, 'Pet', reference);
  }

  return {
    createRowResolver({ table, rows }) {
      const referenceFields = listSheetFields(table).filter(isReferenceField);
      const firstPet = rows[0]?.values.petId as Reference | undefined;
      const hasOnePet = rows.every(({ values }) => {
        const pet = values.petId as Reference | undefined;
        return pet?.label === firstPet?.label && pet?.id === firstPet?.id;
      });
      return ({ values }) => {
        const fields = { ...values };
        for (const { name, format, list } of referenceFields) {
          const reference = values[name] as Reference | null;
          if (!reference) continue;
          if (list) {
            fields[name] = resolveId(list, reference);
          } else if (format === 'pet') {
            fields[name] = resolvePetId(reference, hasOnePet);
          } else {
            const ids = directory.listIds(String(fields.petId), reference);
            fields[name] = getOnlyId(ids, 'Treatment', reference);
          }
        }
        return fields;
      };
    },
    registerRow(table, { values }, fields, id) {
      const fileId = values.id as string | null;
      if (table === 'pets') {
        directory.addFileRow(HOUSEHOLD_SCOPE, { label: (fields as Pet).name, id: fileId }, id);
      } else if (table === 'healthEntries') {
        const entry = fields as HealthEntry;
        const label = getRecordTitle(entry, lookupIndex);
        directory.addFileRow(entry.petId, { label, id: fileId }, id);
      }
    },
  };
}
