import type { Instant } from '../calendar/calendar-date';
import { EPOCH } from '../schemas/fields';
import { getFieldValue, getTableDefinition, type Row, type TableName } from '../tables/tables';
import { memoizeByValue } from '../utilities/memoize';
import { getFieldTimestamps } from './row-versions';

/** A multi-line text that lost a merge in which both sides had changed its field. */
export interface TextConflict {
  field: string;
  text: string;
}

/** For each multi-line field with an unsent edit, the timestamp of the server's text that it replaces. */
export type TextBases = Record<string, Instant>;

const listMultilineFields = memoizeByValue((table: TableName) =>
  Object.entries(getTableDefinition(table).fields)
    .filter(([, { fieldKind }]) => fieldKind === 'multilineText')
    .map(([name]) => name),
);

function getTimestamp(row: Row, field: string): Instant {
  return getFieldTimestamps(row)[field] ?? EPOCH;
}

export function getFieldText(row: Row, field: string): string {
  return (getFieldValue(row, field) as string | null) ?? '';
}

/** The bases of the texts of `row` whose version is not that of `baseRow`; `undefined` if none. */
export function getTextBases(
  table: TableName,
  row: Row,
  baseRow: Row,
  fields: readonly string[] = listMultilineFields(table),
): TextBases | undefined {
  const entries = fields
    .map((field) => [field, getTimestamp(baseRow, field)] as const)
    .filter(([field, baseTimestamp]) => getTimestamp(row, field) !== baseTimestamp);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** For a row stored without bases: a text is unsent if it is later than the last server version. */
export function inferTextBases(
  table: TableName,
  row: Row,
  serverUpdatedAt: Instant | undefined,
): TextBases | undefined {
  if (serverUpdatedAt === undefined) return undefined;
  const fields = listMultilineFields(table).filter(
    (field) => getTimestamp(row, field) > serverUpdatedAt,
  );
  return getTextBases(
    table,
    row,
    { ...row, updatedAt: serverUpdatedAt, fieldUpdatedAt: null },
    fields,
  );
}

/** The texts that `mergedRow` lacks, of the fields that both rows have changed since `textBases`. */
export function findTextConflicts(
  textBases: TextBases,
  { localRow, remoteRow, mergedRow }: Record<'localRow' | 'remoteRow' | 'mergedRow', Row>,
): TextConflict[] {
  return Object.entries(textBases)
    .filter(([field, baseTimestamp]) => getTimestamp(remoteRow, field) > baseTimestamp)
    .flatMap(([field]) =>
      [localRow, remoteRow].map((row) => ({ field, text: getFieldText(row, field) })),
    )
    .filter((conflict) => isTextMissing(mergedRow, conflict));
}

/** The texts of `row` that differ from those of its earlier version `baseRow`. */
export function listChangedTexts(table: TableName, row: Row, baseRow: Row): TextConflict[] {
  return listMultilineFields(table)
    .map((field) => ({ field, text: getFieldText(row, field) }))
    .filter(({ field, text }) => text !== getFieldText(baseRow, field));
}

function splitLines(text: string | null): string[] {
  return text ? text.split('\n') : [];
}

/** Looks for whole lines, in their order, since "2 units" is a substring of "12 units". */
export function isTextMissing(row: Row, { field, text }: TextConflict): boolean {
  const lines = splitLines(text);
  let foundCount = 0;
  for (const line of splitLines(getFieldText(row, field))) {
    if (line === lines[foundCount]) foundCount += 1;
  }
  return foundCount < lines.length;
}

/** The value of a field after the user keeps `keptText` as well. A common start is not repeated. */
export function appendKeptText(currentText: string | null, keptText: string): string {
  const [lines, keptLines] = [splitLines(currentText), splitLines(keptText)];
  const startIndex = keptLines.findIndex((line, index) => line !== lines[index]);
  return lines.concat(startIndex === -1 ? [] : keptLines.slice(startIndex)).join('\n');
}
