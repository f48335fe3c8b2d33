import { formatList } from '../formatting/text';
import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { suggestColumnMapping } from './column-mapping';
import { CSV_HEADERS, type ImportTableName, REQUIRED_CSV_FIELDS } from './columns';
import { type CsvAmbiguity, toCsvError } from './errors';
import type { CsvParseOptions, ParsedCsv } from './import-types';
import type { CsvSheet } from './read-sheet';
import { ROW_READER_FACTORIES } from './readers/row-readers';

/** Validates every row. The result is incomplete for as long as an error has a `question`. */
export function* parseCsvRows<Table extends ImportTableName>(
  sheet: CsvSheet,
  options: CsvParseOptions<Table>,
): IncrementalTask<ParsedCsv<Table>> {
  const { table, mapping = suggestColumnMapping(sheet.headers, table) } = options;
  const result: ParsedCsv<Table> = { table, rows: [], lineNumbers: [], errors: [] };

  const missingFields = REQUIRED_CSV_FIELDS[table].filter((field) => mapping[field] === undefined);
  if (missingFields.length > 0) {
    const names = formatList(missingFields.map((field) => CSV_HEADERS[field]));
    const message = `No column was found for ${names}. Choose one, or add it to the file.`;
    return { ...result, errors: [{ lineNumber: null, message, question: 'mapping' }] };
  }

  const readRow = ROW_READER_FACTORIES[table]({ ...options, sheet, mapping });
  const raisedQuestions = new Set<CsvAmbiguity | undefined>();
  yield* visitIncrementally(sheet.rows, ({ lineNumber, cells, syntaxError }) => {
    if (syntaxError) {
      result.errors.push({ lineNumber, message: syntaxError });
      return;
    }
    try {
      result.rows.push(readRow(cells));
      result.lineNumbers.push(lineNumber);
    } catch (thrown) {
      const error = toCsvError(thrown, lineNumber);
      if (!raisedQuestions.has(error.question)) result.errors.push(error);
      if (error.question) raisedQuestions.add(error.question);
    }
  });
  return result;
}
