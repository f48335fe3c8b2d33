import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { getPlainLabel, type LookupIndex, normalizeLabel } from '../lookups/labels';
import type { Row } from '../tables/tables';
import type { ImportTableName } from './columns';
import type { ImportedRow } from './import-types';

/** With the pet and the type, these identify a record. Editing any other field leaves it the same. */
const IDENTITY_FIELDS: {
  [Table in ImportTableName]: (keyof Row<Table> & keyof ImportedRow<Table>)[];
} = {
  pets: [],
  weights: ['date', 'valueKg'],
  events: ['date', 'cost', 'details'],
  appointments: ['start', 'details'],
  healthEntries: ['start', 'details'],
  trainingEntries: ['date', 'rating', 'score', 'comments'],
};

type ComparableRow = Row<ImportTableName> | ImportedRow;

function getTypeLabel(row: ComparableRow, lookupIndex: LookupIndex): string {
  if ('type' in row) return row.type;
  if ('typeId' in row) return getPlainLabel(lookupIndex, row.typeId);
  if ('species' in row) return row.species;
  return 'speciesId' in row ? getPlainLabel(lookupIndex, row.speciesId) : '';
}

/**
 * Returns a function that reports whether `row` equals one of `existingRows` that belongs to
 * `petId`. Each existing row matches once, so two equal purchases on one day both import, and both
 * are skipped the next time.
 */
export function* createDuplicateMatcher(
  table: ImportTableName,
  existingRows: readonly Row<ImportTableName>[],
  lookupIndex: LookupIndex,
): IncrementalTask<(row: ImportedRow, petId?: string) => boolean> {
  const fields: readonly string[] = IDENTITY_FIELDS[table];

  // The schemas exclude U+0000 from text, so it is a safe separator.
  function getKey(row: ComparableRow, petId = ''): string {
    const petKey = 'name' in row ? normalizeLabel(row.name) : petId;
    const values = fields.map((field) => row[field as keyof ComparableRow]).join('\0');
    return `${petKey}\0${normalizeLabel(getTypeLabel(row, lookupIndex))}\0${values.replaceAll('\r', '')}`;
  }

  const unmatchedCounts = new Map<string, number>();
  yield* visitIncrementally(existingRows, (row) => {
    const key = getKey(row, 'petId' in row ? row.petId : undefined);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  });
  return (row, petId) => {
    if (unmatchedCounts.size === 0) return false;
    const key = getKey(row, petId);
    const count = unmatchedCounts.get(key) ?? 0;
    if (count > 0) unmatchedCounts.set(key, count - 1);
    return count > 0;
  };
}
