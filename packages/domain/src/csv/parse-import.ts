import { runToCompletion } from '../utilities/incremental-task';
import type { ImportTableName } from './columns';
import { decodeCsv } from './decode';
import { toCsvError } from './errors';
import type { CsvParseOptions, ParsedCsv } from './import-types';
import { parseCsvRows } from './parse-rows';
import { readCsvSheet } from './read-sheet';

/** Runs every step of reading a file. A refused file yields no rows and one error. */
export function parseCsvImport<Table extends ImportTableName>(
  bytes: Uint8Array,
  options: CsvParseOptions<Table> & { encoding?: string },
): Pick<ParsedCsv<Table>, 'rows' | 'errors'> {
  try {
    const { text } = decodeCsv(bytes, options.encoding);
    const sheet = runToCompletion(readCsvSheet(text));
    const { rows, errors } = runToCompletion(parseCsvRows(sheet, options));
    return { rows, errors };
  } catch (error) {
    return { rows: [], errors: [toCsvError(error, null)] };
  }
}
