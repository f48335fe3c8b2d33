import type { PlainMessageKey } from '../../messages/message-types';
import type { ColumnName } from '../../tables/column-definition';
import {
  getTableDefinition,
  isRecordTable,
  TABLE_NAMES,
  type TableName,
} from '../../tables/tables';
import type { IncrementalTask } from '../../utilities/incremental-task';
import { memoizeByValue } from '../../utilities/memoize';
import { findNotesField, listImportColumns, listRequiredColumns } from '../columns';
import type { Sheet } from '../files/sheet';
import { containsStem, normalizeTerm, type Vocabulary } from '../vocabulary';
import { isBorrowedHeader, listUnmappedIndexes, suggestColumnMapping } from './column-mapping';

// A table scores 1 for each mapped column, plus the score of its strongest evidence.
const DISTINCTIVE_COLUMNS_SCORE = 1.25;
const KEYWORD_SCORE = 2.5;
const TITLE_SCORE = 4;
/** Beside a pet and a date, one of these makes a row a record. */
const CONTENT_COLUMNS: ColumnName[] = ['type', 'details', 'cost'];

/** The columns that no other table has, apart from the tables whose rows are part of its rows. */
const listDistinctiveColumns = memoizeByValue((table: TableName) => {
  const otherColumns = TABLE_NAMES.filter(
    (other) => other !== table && getTableDefinition(other).parent?.table !== table,
  ).flatMap(listImportColumns);
  const commonColumns = [...otherColumns, findNotesField(table)?.column];
  return listImportColumns(table).filter((column) => !commonColumns.includes(column));
});

export function isNamedAfterTable(sheet: Sheet, table: TableName, vocabulary: Vocabulary): boolean {
  return vocabulary.getTerms(`tables.${table}.title`).has(normalizeTerm(sheet.name ?? ''));
}

interface Candidate {
  table: TableName;
  score: number;
  /** Whether anything in the sheet speaks for this table, beyond columns that many tables have. */
  hasEvidence: boolean;
}

function evaluateTable(
  sheet: Sheet,
  table: TableName,
  fileName: string,
  vocabulary: Vocabulary,
): Candidate {
  const mapping = suggestColumnMapping(sheet, table, vocabulary);
  const countMapped = (columns: readonly ColumnName[]): number =>
    columns.filter((column) => column in mapping).length;
  const requiredColumns = listRequiredColumns(table);
  if (countMapped(requiredColumns) < requiredColumns.length) {
    return { table, score: 0, hasEvidence: false };
  }

  const mappedCount = Object.keys(mapping).length;
  const hasTitle = isNamedAfterTable(sheet, table, vocabulary);
  // A table needs no keywords.
  const keywordsKey = `columns.tables.${table}` as PlainMessageKey;
  const hintText = [sheet.name ?? '', fileName, ...sheet.headers].join(' ');
  const hasKeyword = containsStem(hintText, keywordsKey, vocabulary);
  const distinctiveColumns = listDistinctiveColumns(table);
  // One column such as "Name" or "Status" is in all kinds of sheets.
  const isIndependent = isRecordTable(table) && !getTableDefinition(table).parent;
  const ownColumns = distinctiveColumns.filter(
    (column) => !isBorrowedHeader(sheet.headers[mapping[column] ?? -1] ?? '', column, vocabulary),
  );
  const hasOwnColumns = countMapped(ownColumns) >= (isIndependent ? 1 : 2);
  const isPlainRecord =
    distinctiveColumns.length === 0 &&
    countMapped(CONTENT_COLUMNS) > 0 &&
    mappedCount > listUnmappedIndexes(sheet, mapping).length;
  const evidenceScore = Math.max(
    hasOwnColumns ? DISTINCTIVE_COLUMNS_SCORE : 0,
    hasKeyword ? KEYWORD_SCORE : 0,
    hasTitle ? TITLE_SCORE : 0,
  );
  return {
    table,
    score: mappedCount + evidenceScore,
    hasEvidence: evidenceScore > 0 || isPlainRecord,
  };
}

/** The table that fits `sheet` best, or `null` if the user must say which one it is. */
export function* suggestTable(
  sheet: Sheet,
  fileName: string,
  vocabulary: Vocabulary,
): IncrementalTask<TableName | null> {
  const candidates: Candidate[] = [];
  for (const table of TABLE_NAMES) {
    yield 0;
    candidates.push(evaluateTable(sheet, table, fileName, vocabulary));
  }
  const maxScore = Math.max(...candidates.map(({ score }) => score));
  const [best, rival] = candidates.filter(
    ({ score, hasEvidence }) => hasEvidence && score === maxScore,
  );
  return best && !rival ? best.table : null;
}
