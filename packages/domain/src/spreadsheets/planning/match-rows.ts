import { getFirstLine } from '../../formatting/text';
import {
  getFieldValue,
  getTableDefinition,
  isRecordTable,
  type Row,
  type TableName,
} from '../../tables/tables';
import {
  type IncrementalTask,
  nestTask,
  visitIncrementally,
} from '../../utilities/incremental-task';
import { isReferenceField, isRequiredField, listSheetFields } from '../columns';
import type { ParsedSheet } from '../import-types';
import { getNameKey } from '../name-key';
import {
  createRowComparer,
  type FieldDifference,
  type FileRow,
  listStatedFields,
  serializeValues,
} from './compare-rows';
import type { PlanOptions } from './import-plan';
import { deriveImportedId } from './row-directory';

/** Keeps the time linear if thousands of rows share one identity. */
const MAX_COMPARISON_COUNT = 10;

export interface RowMatch {
  savedRow: Row;
  differences: FieldDifference[];
}

/** A record is identified by its pet, type or treatment, its time and its title. */
function createIdentityGetter(table: TableName): (row: object) => string {
  const { titleField } = getTableDefinition(table);
  const definition = isRecordTable(table) ? getTableDefinition(table) : undefined;
  const fields = listSheetFields(table).filter(isReferenceField).filter(isRequiredField);
  return (row) => {
    const title = titleField && getFirstLine(getFieldValue(row, titleField) as string | null);
    const time = definition?.getIdentifyingTime?.(row as Row) ?? definition?.getTime(row as Row);
    const ids = fields.map(({ name }) => getFieldValue(row, name));
    return [...ids, time, title && getNameKey(title)].join('/');
  };
}

function listSavedRows(table: TableName, { pets }: PlanOptions): Row[] {
  return pets.flatMap((records): readonly Row[] =>
    isRecordTable(table) ? records[table] : [records.pet],
  );
}

/**
 * Pairs the rows of a file with saved rows: by id, then by all stated values, then by identity.
 * Each saved row matches once, so two equal purchases on one day both import, and both are skipped
 * the next time.
 */
export function* matchRows(
  sheet: ParsedSheet,
  fileRows: readonly FileRow[],
  options: PlanOptions,
): IncrementalTask<Map<FileRow, RowMatch>> {
  const compareRows = createRowComparer(sheet, options);
  const getIdentity = createIdentityGetter(sheet.table);
  const statedFields = listStatedFields(sheet);
  const freeRows = new Set(listSavedRows(sheet.table, options));
  const matches = new Map<FileRow, RowMatch>();

  function* matchByKey(
    getSavedKey: (row: object) => string,
    getFileKey = getSavedKey,
  ): IncrementalTask<void> {
    if (freeRows.size === 0 || matches.size === fileRows.length) return;
    const groups = new Map<string, Row[]>();
    const grouping = visitIncrementally([...freeRows], (row) => {
      const key = getSavedKey(row);
      if (!groups.get(key)?.push(row)) groups.set(key, [row]);
    });
    const matching = visitIncrementally(fileRows, (fileRow) => {
      const group = matches.has(fileRow) ? [] : (groups.get(getFileKey(fileRow.fields)) ?? []);
      const [match] = group
        .slice(-MAX_COMPARISON_COUNT)
        .map((savedRow) => ({ savedRow, differences: compareRows(fileRow, savedRow) }))
        .sort((first, second) => first.differences.length - second.differences.length);
      if (!match) return;
      matches.set(fileRow, match);
      freeRows.delete(match.savedRow);
      group.splice(group.lastIndexOf(match.savedRow), 1);
    });
    yield* nestTask(grouping, 0, 2);
    yield* nestTask(matching, 1, 2);
  }

  const getId = (row: object): string => String(getFieldValue(row, 'id'));
  const getScope = (row: object): string => ('petId' in row ? String(row.petId) : '');
  const getIdKey = (row: object): string => getScope(row) + getId(row);
  const getContent = (row: object): string =>
    getIdentity(row) + serializeValues(statedFields.map(({ name }) => getFieldValue(row, name)));
  const passes = [
    ...(fileRows.some(({ fields }) => fields.id)
      ? [
          matchByKey(getIdKey),
          matchByKey(
            getIdKey,
            (row) => getScope(row) + deriveImportedId(getId(row), getScope(row)),
          ),
        ]
      : []),
    matchByKey(getContent),
    matchByKey(getIdentity),
  ];
  for (const [index, pass] of passes.entries()) yield* nestTask(pass, index, passes.length);
  return matches;
}
