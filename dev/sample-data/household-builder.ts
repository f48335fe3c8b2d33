import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import { createDefaultLookupItems } from '@pet-records/domain/lookups/default-items';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import type {
  HealthEntry,
  HealthLog,
  Pet,
  Row,
  TableName,
  TableRow,
} from '@pet-records/domain/tables/tables';
import { parseRow } from '@pet-records/domain/tables/row-schemas';
import { SORT_INDEX_STEP } from '@pet-records/domain/tables/sort-index';

/** Builds valid rows from the fields that matter, for the demo, tests and benchmarks. */
export interface HouseholdBuilder {
  /** Starts with the default lookup items. */
  rows: TableRow[];
  addRow: <Table extends TableName>(table: Table, fields: Partial<Row<Table>>) => Row<Table>;
  /** Adds the item if its list lacks it. */
  getLookupId: (kind: LookupKind, label: string) => string;
  addPet: (name: string, species: string, fields?: Partial<Pet>) => Pet;
  addDoseLog: (
    entry: HealthEntry,
    occurrenceStart: string,
    fields?: Partial<HealthLog>,
  ) => HealthLog;
}

/** Rows are dated `createdAtMs`. Builders with equal arguments produce equal ids. */
export function createHouseholdBuilder(createdAtMs = Date.UTC(2020, 0, 1)): HouseholdBuilder {
  const lookupItems = createDefaultLookupItems();
  const rows: TableRow[] = lookupItems.map((row) => ({ table: 'lookupItems', row }));

  const addRow: HouseholdBuilder['addRow'] = (table, fields) => {
    const row = parseRow(table, {
      id: fields.id ?? deriveId('sample', String(createdAtMs), String(rows.length)),
      updatedAt: toInstant(createdAtMs + rows.length),
      fieldUpdatedAt: {},
      ...fields,
    });
    rows.push({ table, row } as TableRow);
    return row;
  };

  function getLookupId(kind: LookupKind, label: string): string {
    let item = lookupItems.find(
      (candidate) => candidate.kind === kind && candidate.label === label,
    );
    if (!item) {
      item = addRow('lookupItems', { kind, label, sortIndex: rows.length * SORT_INDEX_STEP });
      lookupItems.push(item);
    }
    return item.id;
  }

  return {
    rows,
    addRow,
    getLookupId,
    addPet: (name, species, fields) =>
      addRow('pets', {
        name,
        speciesId: getLookupId('species', species),
        sortIndex: rows.length * SORT_INDEX_STEP,
        ...fields,
      }),
    addDoseLog: (entry, occurrenceStart, fields) =>
      addRow('healthLogs', {
        id: deriveId(entry.id, occurrenceStart),
        petId: entry.petId,
        healthEntryId: entry.id,
        occurrenceStart,
        status: 'done',
        completedLocalDateTime: occurrenceStart,
        ...fields,
      }),
  };
}
