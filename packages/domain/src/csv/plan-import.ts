import type { CalendarDate } from '../calendar/calendar-date';
import { FREE_PET_LIMIT } from '../billing/entitlement';
import { groupByKey } from '../utilities/group-by-key';
import type { Household } from '../records/household';
import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { normalizeLabel } from '../lookups/labels';
import type { LookupKind } from '../tables/definitions/lookup-items';
import type { Row, NewRowFields, TableRow } from '../tables/tables';
import { getNextSortIndex, SORT_INDEX_STEP } from '../tables/sort-index';
import { createRow } from '../sync/row-versions';
import type { ImportTableName } from './columns';
import { createDuplicateMatcher } from './duplicates';
import { type CsvError, quoteText } from './errors';
import type { ParsedCsv } from './import-types';
import { createLookupResolver, type LookupResolver } from './lookup-resolver';

type RecordTable = Exclude<ImportTableName, 'pets'>;

const TYPE_KINDS: Partial<Record<RecordTable, LookupKind>> = {
  events: 'eventType',
  appointments: 'apptType',
  healthEntries: 'healthType',
};

interface ImportPlanOptions {
  /** The pet that receives every record, whatever the rows' `pet`. */
  petId?: string;
  /** The result of `countAvailablePetSlots`. */
  availablePetSlots: number;
  generateId: () => string;
  nowMs: number;
  today: CalendarDate;
}

export interface ImportPlan {
  /** In write order: lookup items precede the pets or records that refer to them. */
  rows: TableRow[];
  /** The number of pets or records in `rows`. */
  addedCount: number;
  duplicateCount: number;
  /** The number of types, species and groups in `rows`, new or restored. */
  createdTypeCount: number;
  /** The number of pets that exceed `availablePetSlots`. Each also has an entry in `errors`. */
  overLimitCount: number;
  errors: CsvError[];
}

type TablePlan = Omit<ImportPlan, 'addedCount' | 'createdTypeCount'>;
type PlanContext = Household & ImportPlanOptions & Pick<LookupResolver, 'resolveId'>;

function* planPets(
  { rows, lineNumbers }: ParsedCsv<'pets'>,
  context: PlanContext,
): IncrementalTask<TablePlan> {
  const { lookupIndex, availablePetSlots, resolveId, generateId, nowMs, today } = context;
  const plan: TablePlan = { rows: [], duplicateCount: 0, overLimitCount: 0, errors: [] };
  const existingPets = context.pets.map(({ pet }) => pet);
  const matchDuplicate = yield* createDuplicateMatcher('pets', existingPets, lookupIndex);
  const firstSortIndex = getNextSortIndex(existingPets);

  yield* visitIncrementally(rows, (row, index) => {
    const lineNumber = lineNumbers[index] ?? null;
    if (matchDuplicate(row)) {
      plan.duplicateCount += 1;
    } else if (row.birthDate !== null && row.birthDate > today) {
      plan.errors.push({ lineNumber, message: 'The date of birth can’t be in the future.' });
    } else if (plan.rows.length >= availablePetSlots) {
      plan.overLimitCount += 1;
      const message = `The free plan holds ${FREE_PET_LIMIT} pets. Subscribe to add ${quoteText(row.name)}.`;
      plan.errors.push({ lineNumber, message });
    } else {
      const { species, group, ...importedFields } = row;
      const fields = {
        ...importedFields,
        speciesId: resolveId('species', species),
        groupId: group === null ? null : resolveId('group', group),
        photoId: null,
        avatar: null,
        sortIndex: firstSortIndex + plan.rows.length * SORT_INDEX_STEP,
      };
      plan.rows.push({ table: 'pets', row: createRow('pets', generateId(), fields, nowMs) });
    }
  });
  return plan;
}

/** Also ignores what keyboards add: full-width letters, no-break spaces and a final period. */
function getNameKey(name: string): string {
  return normalizeLabel(name.normalize('NFKC')).replace(/\.$/, '');
}

function describePetError(name: string, matchCount: number): string {
  return matchCount === 0
    ? `You have no pet named ${quoteText(name)}. Add the pet first, or choose one for this file.`
    : `${matchCount} pets are named ${quoteText(name)}. Rename one, or choose the pet for this file.`;
}

function* planRecords(
  { table, rows, lineNumbers }: ParsedCsv<RecordTable>,
  context: PlanContext,
): IncrementalTask<TablePlan> {
  const { pets, lookupIndex, petId: chosenPetId, resolveId, generateId, nowMs } = context;
  const plan: TablePlan = { rows: [], duplicateCount: 0, overLimitCount: 0, errors: [] };
  if (!chosenPetId && rows.some((row) => row.pet === null)) {
    const message = 'This file doesn’t name a pet. Choose the pet that it belongs to.';
    return { ...plan, errors: [{ lineNumber: null, message, question: 'pet' }] };
  }
  const petsByName = groupByKey(pets, ({ pet }) => getNameKey(pet.name));
  const listPetIds = (name: string): string[] =>
    petsByName.get(getNameKey(name))?.map(({ pet }) => pet.id) ?? [];
  const existingRows = pets.flatMap((records): readonly Row<RecordTable>[] => records[table]);
  const matchDuplicate = yield* createDuplicateMatcher(table, existingRows, lookupIndex);
  const typeKind = TYPE_KINDS[table];

  yield* visitIncrementally(rows, (row, index) => {
    const name = row.pet ?? '';
    const petIds = chosenPetId ? [chosenPetId] : listPetIds(name);
    if (petIds.some((petId) => matchDuplicate(row, petId))) {
      plan.duplicateCount += 1;
    } else if (petIds.length === 1) {
      const fields: Record<string, unknown> = { petId: petIds[0] };
      for (const [field, value] of Object.entries(row)) {
        if (field === 'type' && typeKind) fields.typeId = resolveId(typeKind, value as string);
        else if (field !== 'pet') fields[field] = value;
      }
      const record = createRow(table, generateId(), fields as NewRowFields<RecordTable>, nowMs);
      plan.rows.push({ table, row: record } as TableRow);
    } else {
      plan.errors.push({
        lineNumber: lineNumbers[index] ?? null,
        message: describePetError(name, petIds.length),
      });
    }
  });
  return plan;
}

/** The rows to write for `parsed`, in time linear in the file's and the household's row counts. */
export function* planCsvImport(
  parsed: ParsedCsv,
  household: Household,
  options: ImportPlanOptions,
): IncrementalTask<ImportPlan> {
  const { resolveId, changedItems } = createLookupResolver(
    household.lookupIndex,
    options.generateId,
    options.nowMs,
  );
  const context = { ...household, ...options, resolveId };
  const plan =
    parsed.table === 'pets'
      ? yield* planPets(parsed as ParsedCsv<'pets'>, context)
      : yield* planRecords(parsed as ParsedCsv<RecordTable>, context);
  return {
    ...plan,
    rows: [...changedItems.map((row): TableRow => ({ table: 'lookupItems', row })), ...plan.rows],
    addedCount: plan.rows.length,
    createdTypeCount: changedItems.length,
  };
}
