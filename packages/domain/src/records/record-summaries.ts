import type { PetRecords, RecordTableName, Row } from '../schemas/tables';
import { type ContextByTable, RECORD_MAPPERS, type RecordSummary } from './record-mappers';

/** `row` belongs to `records`. Returns `null` for a health log whose entry is deleted or absent. */
export function summarizeRecord<Table extends RecordTableName>(
  records: PetRecords,
  table: Table,
  row: Row<Table>,
  context: ContextByTable[Table],
): RecordSummary | null {
  const content = RECORD_MAPPERS[table](row, context, records);
  if (!content) return null;
  return {
    table,
    id: row.id,
    petId: row.petId,
    healthEntryId: content.healthEntryId ?? null,
    date: content.date,
    typeLabel: content.type.typeLabel,
    typeKey: content.type.typeKey,
    title: content.title,
    texts: content.texts.filter((text): text is string => Boolean(text)),
    cost: content.cost,
  };
}

/** The summaries of the pet's rows in `table` that satisfy `predicate`, in no particular order. */
export function listRecordSummaries<Table extends RecordTableName>(
  records: PetRecords,
  table: Table,
  context: ContextByTable[Table],
  predicate?: (row: Row<Table>) => boolean,
): RecordSummary[] {
  const rowsByTable: { [Name in RecordTableName]: readonly Row<Name>[] } = records;
  const rows: readonly Row<Table>[] = rowsByTable[table];
  return (predicate ? rows.filter(predicate) : rows)
    .map((row) => summarizeRecord(records, table, row, context))
    .filter((summary) => summary !== null);
}
