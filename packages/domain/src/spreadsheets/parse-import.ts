import { formatEnglishMessage } from '../messages/catalogs';
import { runToCompletion } from '../utilities/incremental-task';
import { isReferenceField, listSheetFields } from './columns';
import { formatImportIssue, type ImportIssue, InputError } from './errors';
import { readSpreadsheet, type Spreadsheet } from './files/read-spreadsheet';
import type { Sheet } from './files/sheet';
import type { ParsedRow, ParsedSheet, ParseOptions, Reference } from './import-types';
import { classifySheet } from './parsing/classify-sheet';
import { parseRows } from './parsing/parse-rows';
import { suggestTable } from './parsing/suggest-table';
import { loadVocabulary, type Vocabulary } from './vocabulary';

interface ImportOptions extends ParseOptions {
  /** The WHATWG name of a CSV file's encoding. */
  encoding?: string;
  /** The sheet of a workbook. The default is the first that holds `table`, or else the first. */
  sheetName?: string;
  /** A column that holds these names is the pet column, whatever its header. */
  petNames?: readonly string[];
}

interface ImportResult {
  /** Valid rows under the model's field names, with labels such as `pet` in place of ids. */
  rows: Record<string, unknown>[];
  /** `message` is in English. */
  errors: (Omit<ImportIssue, 'reason' | 'header'> & { message: string })[];
}

function selectSheet(
  { sheets }: Spreadsheet,
  { table, sheetName }: ImportOptions,
  vocabulary: Vocabulary,
): Sheet {
  const sheet = sheets.find((candidate) =>
    sheetName === undefined
      ? sheets.length > 1 && runToCompletion(suggestTable(candidate, '', vocabulary)) === table
      : candidate.name === sheetName,
  );
  if (!sheet && sheetName !== undefined) {
    throw new RangeError(`sheetName must name a sheet that has rows, received "${sheetName}"`);
  }
  return sheet ?? sheets[0];
}

function toResultRow(
  { values, nextDue }: ParsedRow,
  { table, mapping }: ParsedSheet,
): Record<string, unknown> {
  const entries = listSheetFields(table).flatMap((field): [string, unknown][] => {
    const { name, column, format } = field;
    const value = values[name];
    if (isReferenceField(field)) return [[column, (value as Reference | null)?.label ?? null]];
    const isRare = format === 'id' || format === 'reimbursement';
    return isRare && value === null && mapping[column] === undefined ? [] : [[name, value]];
  });
  return { ...Object.fromEntries(entries), ...(nextDue && { nextDue }) };
}

function toResultError(issue: ImportIssue): ImportResult['errors'][number] {
  const { lineNumber, question, isRowKept } = issue;
  const message = formatImportIssue(issue, formatEnglishMessage);
  return { lineNumber, message, ...(question && { question }), ...(isRowKept && { isRowKept }) };
}

/** Reads one table from a CSV file or an .xlsx workbook. A refused file has no rows and one error. */
export async function parseSpreadsheetImport(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportResult> {
  const vocabulary = await loadVocabulary();
  const context = { ...options, vocabulary, formatMessage: formatEnglishMessage };
  try {
    const spreadsheet = await readSpreadsheet(bytes, context, () => Promise.resolve());
    const { sheet, mapping } = runToCompletion(
      classifySheet(selectSheet(spreadsheet, options, vocabulary), context),
    );
    const parsed = runToCompletion(
      parseRows(sheet, { ...context, mapping: options.mapping ?? mapping }),
    );
    return {
      rows: parsed.rows.map((row) => toResultRow(row, parsed)),
      errors: parsed.issues.map(toResultError),
    };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { rows: [], errors: [toResultError({ lineNumber: null, reason: error.reason })] };
  }
}
